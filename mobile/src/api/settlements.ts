import { useInfiniteQuery } from '@tanstack/react-query';

import { listSettlements } from './generated';
import { PAGINATION_OPTIONS } from './pagination';
import { LEDGER_QUERY_KEY } from './queryKeys';
import { PERSISTED_QUERY_OPTIONS } from './queryPersister';

/** The recorded payments of the trip `tripId`, or of the household, newest first. */
export function useSettlementsQuery(tripId?: string) {
  return useInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [LEDGER_QUERY_KEY, 'settlements', { tripId }],
    queryFn: async ({ pageParam, signal }) =>
      (await listSettlements({ query: { tripId, page: pageParam }, signal })).data,
    ...PAGINATION_OPTIONS,
  });
}
