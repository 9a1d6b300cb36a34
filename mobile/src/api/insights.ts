import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useIsOnline } from '@/lib/hooks/useDeviceState';

import { getInsights, type GetInsightsData } from './generated';
import { LEDGER_QUERY_KEY } from './queryKeys';
import { PERSISTED_QUERY_OPTIONS } from './queryPersister';

export type InsightsFilter = Required<NonNullable<GetInsightsData['query']>>;

/** While a new `filter` loads, the previous result is returned as placeholder data. */
export function useInsightsQuery(filter: InsightsFilter) {
  const isOnline = useIsOnline();

  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [LEDGER_QUERY_KEY, 'insights', filter],
    queryFn: async ({ signal }) => (await getInsights({ query: filter, signal })).data,
    // Offline, the placeholder would stay on screen under the name of another month.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}
