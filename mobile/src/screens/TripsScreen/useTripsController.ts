import { useTripSummariesQuery } from '@/api/trips';
import { groupTrips } from '@/lib/domain/trips';
import { useToday } from '@/lib/hooks/useToday';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { useRefreshHousehold, useReplica } from '@/sync/hooks';

export function useTripsController() {
  const navigation = useStackNavigation();
  const today = useToday();
  const trips = Object.values(useReplica((replica) => replica.trips));
  const summariesQuery = useTripSummariesQuery();

  return {
    ...groupTrips(trips, summariesQuery.data ?? [], today),
    today,
    hasTrips: trips.length > 0,
    summariesQuery,
    refreshHousehold: useRefreshHousehold(),
    openTrip: (tripId: string) => navigation.navigate('TripDetail', { tripId }),
    openTripForm: () => navigation.navigate('TripForm'),
  };
}

export type TripsController = ReturnType<typeof useTripsController>;
