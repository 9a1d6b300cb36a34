import { useTranslation } from 'react-i18next';

import type { MonthTotal } from '@/api/generated';
import { Hero, MoneyFigure } from '@/components/Shared/Hero';
import { getSpendingChange } from '@/lib/domain/insights';
import { formatMonthName } from '@/lib/format/date';
import { formatMoney } from '@/lib/format/money';

import { ChangeText } from './ChangeText';

export function SpendingHero({
  totalPaise,
  previous,
}: {
  totalPaise: number;
  previous: MonthTotal;
}) {
  const { t } = useTranslation();
  const change = getSpendingChange({ totalPaise, previousTotalPaise: previous.totalPaise });
  const difference = formatMoney(Math.abs(totalPaise - previous.totalPaise));
  const caption = (
    <>
      {'percent' in change && (
        <ChangeText direction={change.direction} variant="body" text={`${difference} `} />
      )}
      {t(`insights.monthChange.${change.direction}`, { month: formatMonthName(previous.month) })}
    </>
  );

  return (
    <Hero caption={caption}>
      <MoneyFigure amountPaise={totalPaise} />
    </Hero>
  );
}
