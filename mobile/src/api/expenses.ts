import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { getExpense, listDeletedExpenses, listExpenses, type ListExpensesData } from './generated';
import { PAGINATION_OPTIONS } from './pagination';
import { LEDGER_QUERY_KEY } from './queryKeys';
import { PERSISTED_QUERY_OPTIONS } from './queryPersister';

export type ExpenseFilter = Omit<NonNullable<ListExpensesData['query']>, 'page'>;

export function useExpensesQuery(filter: ExpenseFilter) {
  return useInfiniteQuery({
    ...PAGINATION_OPTIONS,
    // Each search text is its own query, so searches would crowd the months out of storage.
    ...(filter.q === undefined && PERSISTED_QUERY_OPTIONS),
    queryKey: [LEDGER_QUERY_KEY, 'expenses', filter],
    queryFn: async ({ pageParam, signal }) =>
      (await listExpenses({ query: { ...filter, page: pageParam }, signal })).data,
  });
}

export function useDeletedExpensesQuery(tripId?: string) {
  return useInfiniteQuery({
    ...PAGINATION_OPTIONS,
    queryKey: [LEDGER_QUERY_KEY, 'deletedExpenses', { tripId }],
    queryFn: async ({ pageParam, signal }) =>
      (await listDeletedExpenses({ query: { tripId, page: pageParam }, signal })).data,
  });
}

export function getExpenseQueryKey(expenseId: string): string[] {
  return [LEDGER_QUERY_KEY, 'expense', expenseId];
}

export function useExpenseQuery(expenseId: string) {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: getExpenseQueryKey(expenseId),
    queryFn: async ({ signal }) => (await getExpense({ path: { id: expenseId }, signal })).data,
  });
}
