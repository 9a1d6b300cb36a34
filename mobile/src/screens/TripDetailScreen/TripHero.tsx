import { StyleSheet, View } from 'react-native';

import type { Trip } from '@/api/generated';
import type { ExpenseListState } from '@/components/Expenses/useExpenseList';
import { Hero, MoneyFigure } from '@/components/Shared/Hero';
import { Pulse, SkeletonBlock } from '@/components/Shared/Skeleton';
import { describeTrip } from '@/components/Trips/describeTrip';
import { TripCoverImage } from '@/components/Trips/TripCoverImage';
import { SPACING } from '@/lib/theme';

export function TripHero({ trip, list }: { trip: Trip; list: ExpenseListState }) {
  return (
    <Hero caption={describeTrip(trip)}>
      <View style={styles.cover}>
        <TripCoverImage cover={trip.cover} size={112} />
      </View>
      {list.query.isLoading && (
        <Pulse>
          <SkeletonBlock width={240} height={56} />
        </Pulse>
      )}
      {list.query.data && <MoneyFigure amountPaise={list.totalPaise} />}
    </Hero>
  );
}

// The artwork has a transparent margin of its own.
const styles = StyleSheet.create({ cover: { marginTop: -SPACING.sm, marginBottom: -SPACING.xs } });
