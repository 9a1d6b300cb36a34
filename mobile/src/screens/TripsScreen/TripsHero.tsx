import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BalanceHero } from '@/components/Balances/BalanceHero';
import { Banner } from '@/components/Shared/Banner';
import { Hero, MoneyFigure } from '@/components/Shared/Hero';

import { useStyles } from './styles';
import type { TripsController } from './useTripsController';

/** The user's net balance across trips, or what the trips cost when that balance is zero. */
export function TripsHero({ query }: { query: TripsController['summariesQuery'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const summaries = query.data;

  if (!summaries) {
    return query.isError ? (
      <View style={styles.banner}>
        <Banner
          tone="danger"
          title={t('expenses.balances.loadFailed')}
          message={t('common.tapToRetry')}
          onPress={query.refetch}
        />
      </View>
    ) : null;
  }

  const balancePaise = sumBy(summaries, 'myBalancePaise');
  if (balancePaise !== 0) {
    const count = summaries.filter((summary) => summary.myBalancePaise !== 0).length;
    return <BalanceHero amountPaise={balancePaise} caption={t('trips.acrossTrips', { count })} />;
  }
  return (
    <Hero
      label={t('trips.totalSpent')}
      caption={t('trips.acrossTrips', { count: summaries.length })}
    >
      <MoneyFigure amountPaise={sumBy(summaries, 'totalPaise')} />
    </Hero>
  );
}
