import { useQuery } from '@tanstack/react-query';

import { getBalances, type LedgerBalances, listTripSummaries } from './generated';
import { LEDGER_QUERY_KEY } from './queryKeys';
import { PERSISTED_QUERY_OPTIONS } from './queryPersister';

/** The balances and payment plan of the trip `tripId`, or of the household. */
export function useBalancesQuery(tripId?: string) {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [LEDGER_QUERY_KEY, 'balances', { tripId }],
    queryFn: async ({ signal }) => (await getBalances({ query: { tripId }, signal })).data,
  });
}

/** `tripId` is undefined for the household. */
export type Ledger = LedgerBalances & { tripId: string | undefined };

async function fetchOpenLedgers(signal: AbortSignal): Promise<Ledger[]> {
  const { data: summaries } = await listTripSummaries({ signal });
  const tripIds = summaries.filter(({ isSettled }) => !isSettled).map(({ tripId }) => tripId);
  return Promise.all(
    [undefined, ...tripIds].map(async (tripId) => {
      const { data } = await getBalances({ query: { tripId }, signal });
      return { ...data, tripId };
    }),
  );
}

/** The household's ledger, then that of each trip in which someone has a balance. */
export function useOpenLedgersQuery() {
  return useQuery({
    queryKey: [LEDGER_QUERY_KEY, 'openLedgers'],
    queryFn: ({ signal }) => fetchOpenLedgers(signal),
    // A statement that is shared before leaving must not come from an earlier visit.
    gcTime: 0,
  });
}
