import { useWatch } from 'react-hook-form';

import { previewSplit } from '@/lib/domain/splitDraft';
import { parseMoney } from '@/lib/format/money';

import type { TermsValues } from './terms';

/** Watches the surrounding form, and previews its split. An invalid amount counts as zero. */
export function useTermsPreview() {
  const [amountText, split, payerId] = useWatch<TermsValues, ['amountPaise', 'split', 'payerId']>({
    name: ['amountPaise', 'split', 'payerId'],
  });
  const amountPaise = parseMoney(amountText) ?? 0;
  return { amountPaise, split, payerId, preview: previewSplit(amountPaise, split) };
}
