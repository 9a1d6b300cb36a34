import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useSyncState } from '@/sync/hooks';

import { listItemPrices, listStockEvents, type PantryItem, type Unit } from './generated';
import { flattenPages, PAGINATION_OPTIONS } from './pagination';
import { LEDGER_QUERY_KEY, PANTRY_QUERY_KEY } from './queryKeys';

/** The item's unit on the server. It is undefined while the item's creation is in the outbox. */
function useConfirmedUnit(itemId: string): Unit | undefined {
  return useSyncState((state) => state.confirmedReplica?.pantryItems[itemId]?.unit);
}

/** Its data is the events of every loaded page, newest first. */
export function useStockEventsQuery({ id: itemId, unit }: PantryItem) {
  return useInfiniteQuery({
    queryKey: [PANTRY_QUERY_KEY, 'stockEvents', itemId, unit],
    queryFn: async ({ pageParam, signal }) =>
      (await listStockEvents({ query: { itemId, page: pageParam }, signal })).data,
    ...PAGINATION_OPTIONS,
    select: ({ pages }) => flattenPages(pages),
    // Events are in the server's unit, which differs from `unit` while an edit is pending.
    enabled: unit === useConfirmedUnit(itemId),
  });
}

/** Its data is newest first. */
export function useItemPricesQuery(itemId: string) {
  const unit = useConfirmedUnit(itemId);

  return useQuery({
    // The server converts prices to the item's unit, so they are stale once `unit` changes.
    queryKey: [LEDGER_QUERY_KEY, 'itemPrices', itemId, unit],
    queryFn: async ({ signal }) => (await listItemPrices({ path: { itemId }, signal })).data,
    enabled: unit !== undefined,
  });
}
