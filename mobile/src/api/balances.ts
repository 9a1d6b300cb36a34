import { useQuery } from '@tanstack/react-query';

import { getBalances } from './generated';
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
