import { useTranslation } from 'react-i18next';

import { CardSegment } from '@/components/Shared/Card';
import { ListBody } from '@/components/Shared/Screen';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { Skeleton, SkeletonBlock, SkeletonHero } from '@/components/Shared/Skeleton';
import { SyncBanner } from '@/components/Sync/SyncBanner';
import type { ListedTrip } from '@/lib/domain/trips';
import { RADIUS } from '@/lib/theme';

import { ClosedTripRow } from './ClosedTripRow';
import { TRIP_CARD_HEIGHT } from './styles';
import { TripCard } from './TripCard';
import { TripsHero } from './TripsHero';
import type { TripsController } from './useTripsController';

const SKELETON = (
  <Skeleton>
    <SkeletonHero />
    <SkeletonBlock height={TRIP_CARD_HEIGHT} borderRadius={RADIUS.card} />
    <SkeletonBlock height={TRIP_CARD_HEIGHT} borderRadius={RADIUS.card} />
  </Skeleton>
);

/** Open trips as cards, then closed trips as the rows of one card. */
export function TripList({ controller }: { controller: TripsController }) {
  const { t } = useTranslation();
  const { openTrips, closedTrips, summariesQuery, openTrip } = controller;

  function renderTrip({ item: trip, index }: { item: ListedTrip; index: number }) {
    const rowIndex = index - openTrips.length;
    if (rowIndex < 0) {
      return (
        <TripCard trip={trip} today={controller.today} isFirst={index === 0} onOpen={openTrip} />
      );
    }
    return (
      <>
        {rowIndex === 0 && <SectionHeader title={t('trips.earlier')} />}
        <CardSegment
          isFirst={rowIndex === 0}
          isLast={rowIndex === closedTrips.length - 1}
          dividerInset={76}
        >
          <ClosedTripRow trip={trip} onOpen={openTrip} />
        </CardSegment>
      </>
    );
  }

  return (
    <ListBody
      data={summariesQuery.isLoading ? [] : [...openTrips, ...closedTrips]}
      keyExtractor={(trip) => trip.id}
      getItemType={(_trip, index) => (index < openTrips.length ? 'card' : 'row')}
      renderItem={renderTrip}
      ListHeaderComponent={
        <>
          <SyncBanner />
          <TripsHero query={summariesQuery} />
        </>
      }
      ListEmptyComponent={SKELETON}
      onRefresh={controller.refreshHousehold}
    />
  );
}
