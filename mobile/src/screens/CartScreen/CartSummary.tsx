import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/Shared/AppText';
import { Figure, Hero, MoneyFigure } from '@/components/Shared/Hero';
import type { CartEstimate } from '@/lib/domain/cart';

import { useStyles } from './styles';

interface CartSummaryProps extends CartEstimate {
  lineCount: number;
}

export function CartSummary({ lineCount, pricedLineCount, totalPaise }: CartSummaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (lineCount === 0) {
    return (
      <Hero caption={t('cart.summary.emptyHint')}>
        <AppText variant="display" align="center" style={styles.emptySummary}>
          {t('cart.emptyTitle')}
        </AppText>
      </Hero>
    );
  }
  if (pricedLineCount === 0) {
    return (
      <Hero caption={t('cart.summary.unpriced')}>
        <Figure
          value={String(lineCount)}
          suffix={` ${t('cart.summary.lineCount', { count: lineCount })}`}
        />
      </Hero>
    );
  }
  const caption =
    pricedLineCount === lineCount
      ? t('cart.summary.allPriced', { count: lineCount })
      : t('cart.summary.partlyPriced', { pricedLineCount, lineCount });
  return (
    <Hero caption={caption}>
      <MoneyFigure amountPaise={totalPaise} />
    </Hero>
  );
}
