import { useQuery } from '@tanstack/react-query';

import { listGuests } from './generated';
import { LEDGER_QUERY_KEY } from './queryKeys';
import { PERSISTED_QUERY_OPTIONS } from './queryPersister';

/** The guests who are on a trip or in a record, with their balances over all ledgers. */
export function useGuestsQuery() {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [LEDGER_QUERY_KEY, 'guests'],
    queryFn: async ({ signal }) => (await listGuests({ signal })).data,
  });
}
