import { t } from 'i18next';

import type { SplitMode } from '@/api/generated';
import type { SplitPreview } from '@/lib/domain/splitDraft';
import { formatMoney } from '@/lib/format/money';

/** Says why a split cannot be saved, or returns undefined when it can. */
export function describeSplitProblem(
  mode: SplitMode,
  { problem, remaining }: SplitPreview,
): string | undefined {
  if (problem === null) {
    return undefined;
  }
  if (problem !== 'totalMismatch') {
    return t(`expenses.split.${problem}`);
  }
  if (mode === 'percent') {
    return t('expenses.split.percentMismatch');
  }
  const amount = formatMoney(Math.abs(remaining));
  return t(remaining > 0 ? 'expenses.split.amountLeft' : 'expenses.split.amountOver', { amount });
}
