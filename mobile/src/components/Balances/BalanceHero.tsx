import { Hero, MoneyFigure } from '@/components/Shared/Hero';

import { describeOwnBalance } from './describeBalance';

/** The current user's balance as a screen's figure. A positive `amountPaise` is owed to them. */
export function BalanceHero({ amountPaise, caption }: { amountPaise: number; caption: string }) {
  return (
    <Hero label={describeOwnBalance(amountPaise)} caption={caption}>
      <MoneyFigure amountPaise={Math.abs(amountPaise)} />
    </Hero>
  );
}
