import type { LedgerBalances, Payment, Trip, TripSummary } from '@/api/generated';

import { apiMock, mockReplica } from './apiMock';
import { buildParticipant, PARTICIPANTS } from './fixtures';

export const GUEST = buildParticipant('kabir', 'Kabir', { userId: null, status: 'guest' });

/** By default an ended trip of Ananya, Rohan and the guest Kabir. */
export function buildTrip(fields: Partial<Trip> = {}): Trip {
  return {
    id: 'goa',
    name: 'Goa',
    cover: 'beach',
    startDate: '2025-12-24',
    endDate: '2025-12-28',
    participantIds: ['ananya', 'rohan', GUEST.id],
    isDeleted: false,
    ...fields,
  };
}

export function buildTripSummary(fields: Partial<TripSummary> = {}): TripSummary {
  return {
    tripId: 'goa',
    totalPaise: 0,
    expenseCount: 0,
    myBalancePaise: 0,
    isSettled: true,
    ...fields,
  };
}

export function mockTrips(trips = [buildTrip()], summaries = [buildTripSummary()]) {
  mockReplica({ trips, participants: [...PARTICIPANTS, GUEST] });
  apiMock.onGet('/trips/summaries').reply(200, summaries);
}

/** Sets the plan of the ledgers that `url` matches to `payments`, with the balances they clear. */
export function mockPaymentPlan(payments: Payment[], url: string | RegExp = /^\/balances/) {
  const amountById: Record<string, number> = {};
  for (const { fromId, toId, amountPaise } of payments) {
    amountById[fromId] = (amountById[fromId] ?? 0) - amountPaise;
    amountById[toId] = (amountById[toId] ?? 0) + amountPaise;
  }
  const ledger: LedgerBalances = {
    payments,
    balances: Object.entries(amountById).map(([participantId, amountPaise]) => ({
      participantId,
      amountPaise,
    })),
  };
  apiMock.onGet(url).reply(200, ledger);
}

/** Meera owes Rohan ₹651.94 at home. On the trip Goa she is owed ₹100 by Ananya, the user. */
export function mockOpenLedgers() {
  mockTrips([buildTrip()], [buildTripSummary({ isSettled: false })]);
  mockPaymentPlan([{ fromId: 'meera', toId: 'rohan', amountPaise: 65_194 }], '/balances');
  mockPaymentPlan(
    [
      { fromId: 'ananya', toId: 'meera', amountPaise: 10_000 },
      { fromId: GUEST.id, toId: 'rohan', amountPaise: 5000 },
    ],
    '/balances?tripId=goa',
  );
}
