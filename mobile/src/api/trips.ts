import { useQuery } from '@tanstack/react-query';

import { listTripSummaries } from './generated';
import { LEDGER_QUERY_KEY } from './queryKeys';
import { PERSISTED_QUERY_OPTIONS } from './queryPersister';

/** Each trip's total and balance. The trips themselves are in the replica. */
export function useTripSummariesQuery() {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [LEDGER_QUERY_KEY, 'tripSummaries'],
    queryFn: async ({ signal }) => (await listTripSummaries({ signal })).data,
  });
}
