import groupBy from 'lodash/groupBy';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Frequency, type RecurringOverview } from '@/api/generated';
import { useIsMoneyShared } from '@/components/Expenses/ledgerHooks';
import { RecurringCard } from '@/components/Expenses/RecurringCard';
import { Hero, MoneyFigure } from '@/components/Shared/Hero';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { formatMoney } from '@/lib/format/money';

const SECTION_NAMES = [...Object.values(Frequency), 'paused'] as const;

/** The monthly cost, then one card for each frequency and one for paused bills. */
export function RecurringSections({ overview }: { overview: RecurringOverview }) {
  const { t } = useTranslation();
  const isMoneyShared = useIsMoneyShared();
  const rowsBySection = groupBy(overview.results, ({ isPaused, frequency }) =>
    isPaused ? 'paused' : frequency,
  );
  const isAverage = overview.results.some(
    ({ isPaused, frequency }) => !isPaused && frequency !== 'monthly',
  );
  const ownShare = t('recurring.yourShare', { amount: formatMoney(overview.myMonthlySharePaise) });

  return (
    <>
      <Hero
        label={t(isAverage ? 'recurring.monthlyAverage' : 'recurring.monthlyTotal')}
        caption={!isMoneyShared && ownShare}
      >
        <MoneyFigure amountPaise={overview.monthlyTotalPaise} />
      </Hero>
      {SECTION_NAMES.map((sectionName) => {
        const rows = rowsBySection[sectionName];
        return (
          rows && (
            <Fragment key={sectionName}>
              <SectionHeader title={t(`recurring.schedules.${sectionName}`)} detail={rows.length} />
              <RecurringCard recurringExpenses={rows} />
            </Fragment>
          )
        );
      })}
    </>
  );
}
