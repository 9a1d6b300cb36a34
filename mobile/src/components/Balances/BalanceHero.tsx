import { useTranslation } from 'react-i18next';

import { Hero, MoneyFigure } from '@/components/Shared/Hero';

export function getOwnBalanceKey(amountPaise: number) {
  if (amountPaise === 0) {
    return 'expenses.balances.youAreSettled';
  }
  return amountPaise > 0 ? 'expenses.balances.youAreOwed' : 'expenses.balances.youOwe';
}

/** The current user's balance as a screen's figure. A positive `amountPaise` is owed to them. */
export function BalanceHero({ amountPaise, caption }: { amountPaise: number; caption: string }) {
  const { t } = useTranslation();

  return (
    <Hero label={t(getOwnBalanceKey(amountPaise))} caption={caption}>
      <MoneyFigure amountPaise={Math.abs(amountPaise)} />
    </Hero>
  );
}
