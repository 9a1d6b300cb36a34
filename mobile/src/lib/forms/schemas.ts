// Schemas that convert a field's text to its value. Messages are translated at validation time.
import { t } from 'i18next';
import { z } from 'zod';

import { MAX_AMOUNT_PAISE, MAX_QUANTITY, MIN_AMOUNT_PAISE } from '@/lib/constants/limits';
import { groupDigits } from '@/lib/format/decimal';
import { formatMoney, parseMoney } from '@/lib/format/money';
import { parseQuantity } from '@/lib/format/quantity';

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1, { error: () => t('common.validation.required') })
    .max(maxLength, { error: () => t('common.validation.maxLength', { maxLength }) });
}

/** Converts rupees to paise. */
export function createMoneySchema(
  minPaise: number = MIN_AMOUNT_PAISE,
  maxPaise: number = MAX_AMOUNT_PAISE,
) {
  const error = (): string =>
    t('common.validation.amountRange', {
      minimum: formatMoney(minPaise),
      maximum: formatMoney(maxPaise),
    });
  return z
    .string()
    .transform(parseMoney)
    .pipe(z.number({ error }).min(minPaise, { error }).max(maxPaise, { error }));
}

export function createQuantitySchema({ allowsZero = false } = {}) {
  const messageKey = allowsZero ? 'quantityOrZeroRange' : 'quantityRange';
  const error = (): string =>
    t(`common.validation.${messageKey}`, { maximum: groupDigits(String(MAX_QUANTITY)) });
  const number = z.number({ error }).max(MAX_QUANTITY, { error });
  return z
    .string()
    .transform(parseQuantity)
    .pipe(allowsZero ? number : number.positive({ error }));
}
