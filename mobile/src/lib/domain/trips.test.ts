import { buildTrip, buildTripSummary } from '@/testing/ledgerFixtures';

import { groupTrips } from './trips';

test('a settled trip stays open through its last day', () => {
  const { openTrips } = groupTrips([buildTrip()], [buildTripSummary()], '2025-12-28');

  expect(openTrips).toHaveLength(1);
});

test('a settled trip closes after its last day', () => {
  const { closedTrips } = groupTrips([buildTrip()], [buildTripSummary()], '2025-12-29');

  expect(closedTrips).toHaveLength(1);
});

test('an ended trip stays open until it is settled', () => {
  const summaries = [buildTripSummary({ isSettled: false })];

  expect(groupTrips([buildTrip()], summaries, '2026-06-01').openTrips).toHaveLength(1);
});

test('open trips are the upcoming ones soonest first, then the ended ones latest first', () => {
  const dates = ['2026-01-01', '2026-09-01', '2026-03-01', '2026-07-01'];
  const trips = dates.map((date) => buildTrip({ id: date, startDate: date, endDate: date }));

  const { openTrips } = groupTrips(trips, [], '2026-06-01');

  expect(openTrips.map((trip) => trip.startDate)).toEqual([
    '2026-07-01',
    '2026-09-01',
    '2026-03-01',
    '2026-01-01',
  ]);
});
