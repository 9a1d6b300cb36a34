import { t } from 'i18next';

import type { PantryItem } from '@/api/generated';
import {
  DAYS_PER_YEAR,
  getBestBeforeWarningDays,
  getDaysLeft,
  isLow,
  isRunningOut,
} from '@/lib/domain/forecast';
import { isPurchaseDue } from '@/lib/domain/purchaseInterval';
import { formatShortDate } from '@/lib/format/date';
import type { ColorName } from '@/lib/theme';

export interface StockNote {
  text: string;
  color: ColorName;
}

export function describeDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) {
    return t('pantry.stock.underOneDay');
  }
  return daysLeft > DAYS_PER_YEAR
    ? t('pantry.stock.overOneYear')
    : t('pantry.stock.days', { count: daysLeft });
}

/** Says why `item`, which is low or due to be bought, needs restocking. */
export function describeShortage(item: PantryItem): StockNote {
  if (item.quantity === 0) {
    return { text: t('pantry.stock.finished'), color: 'danger' };
  }
  if (isRunningOut(item)) {
    return { text: describeDaysLeft(getDaysLeft(item) ?? 0), color: 'danger' };
  }
  return isLow(item)
    ? { text: t('pantry.stock.low'), color: 'danger' }
    : { text: t('pantry.stock.purchaseDue'), color: 'warning' };
}

export function describeBestBefore(item: PantryItem, today: string): StockNote | null {
  const dayCount = getBestBeforeWarningDays(item, today);
  if (dayCount === null) {
    return null;
  }
  if (dayCount < 0) {
    return { text: t('pantry.bestBefore.past'), color: 'danger' };
  }
  const text =
    dayCount === 0
      ? t('pantry.bestBefore.today')
      : t('pantry.bestBefore.soon', { date: formatShortDate(item.bestBeforeDate) });
  return { text, color: 'warning' };
}

/** Returns the most urgent warning about `item` that its StockBadge does not show. */
export function describeWarning(item: PantryItem, today: string): StockNote | null {
  const isShownByBadge = item.quantity === 0 || isRunningOut(item);
  const hasShortageNote = !isShownByBadge && (isLow(item) || isPurchaseDue(item, today));
  return describeBestBefore(item, today) ?? (hasShortageNote ? describeShortage(item) : null);
}
