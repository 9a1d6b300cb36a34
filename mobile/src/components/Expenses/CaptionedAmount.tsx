import { AppText } from '@/components/Shared/AppText';
import { formatMoney } from '@/lib/format/money';
import type { ColorName } from '@/lib/theme';

export interface AmountCaption {
  text: string;
  color?: ColorName;
}

interface CaptionedAmountProps {
  amountPaise: number;
  caption?: AmountCaption;
}

/** The trailing content of a Row about money. */
export function CaptionedAmount({ amountPaise, caption }: CaptionedAmountProps) {
  return (
    <>
      <AppText variant="amount">{formatMoney(amountPaise)}</AppText>
      {caption && (
        <AppText variant="caption" color={caption.color ?? 'secondary'} align="right">
          {caption.text}
        </AppText>
      )}
    </>
  );
}
