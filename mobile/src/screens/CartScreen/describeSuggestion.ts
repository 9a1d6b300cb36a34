import { t } from 'i18next';

import type { StockNote } from '@/components/Pantry/describeStock';
import { getDaysLeft, getDaysLeftTone } from '@/lib/domain/forecast';
import type { SuggestedItem } from '@/lib/domain/suggestions';
import { TONES } from '@/lib/theme';

export function describeSuggestion({ suggestion, item }: SuggestedItem): StockNote {
  const daysLeft = getDaysLeft(item);
  if (item.quantity === 0) {
    return { text: t('pantry.stock.finished'), color: 'danger' };
  }
  if (suggestion.reason === 'runs_out' && daysLeft !== null) {
    const text =
      daysLeft === 0
        ? t('cart.suggestions.runsOutToday')
        : t('cart.suggestions.runsOut', { count: daysLeft });
    return { text, color: TONES[getDaysLeftTone(daysLeft)].text };
  }
  if (suggestion.reason === 'purchase_due' && suggestion.purchaseIntervalDays) {
    const text = t('cart.suggestions.purchaseDue', { count: suggestion.purchaseIntervalDays });
    return { text, color: 'secondary' };
  }
  return { text: t('pantry.low.title'), color: 'danger' };
}
