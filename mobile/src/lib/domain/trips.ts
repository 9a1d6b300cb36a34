import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import type { Trip, TripSummary } from '@/api/generated';

export interface ListedTrip extends Trip {
  /** Undefined until the server has reported on the trip. */
  summary: TripSummary | undefined;
}

export interface TripGroups {
  /** Current and upcoming trips, soonest first; then ended ones not known to be settled. */
  openTrips: ListedTrip[];
  /** Ended and settled trips, latest first. */
  closedTrips: ListedTrip[];
}

export function groupTrips(trips: Trip[], summaries: TripSummary[], today: string): TripGroups {
  const summaryByTripId = keyBy(summaries, 'tripId');
  const listedTrips = sortBy(trips, ['startDate', 'id']).map((trip) => ({
    ...trip,
    summary: summaryByTripId[trip.id],
  }));
  const [endedTrips, activeTrips] = partition(listedTrips, (trip) => trip.endDate < today);
  const [closedTrips, unsettledTrips] = partition(
    endedTrips.reverse(),
    (trip) => trip.summary?.isSettled,
  );
  return { openTrips: [...activeTrips, ...unsettledTrips], closedTrips };
}
