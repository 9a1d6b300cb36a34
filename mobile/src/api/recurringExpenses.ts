import { useQuery } from '@tanstack/react-query';

import { listRecurringExpenses } from './generated';
import { LEDGER_QUERY_KEY } from './queryKeys';
import { PERSISTED_QUERY_OPTIONS } from './queryPersister';

export function useRecurringExpensesQuery() {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [LEDGER_QUERY_KEY, 'recurringExpenses'],
    queryFn: async ({ signal }) => (await listRecurringExpenses({ signal })).data,
  });
}
