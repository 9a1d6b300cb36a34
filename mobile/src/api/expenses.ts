import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';

import {
  type ExpensePage,
  type ExpenseRow,
  getExpense,
  listDeletedExpenses,
  listExpenses,
  type ListExpensesData,
} from './generated';
import { LEDGER_QUERY_KEY } from './queryKeys';
import { PERSISTED_QUERY_OPTIONS } from './queryPersister';

export type ExpenseFilter = Omit<NonNullable<ListExpensesData['query']>, 'page'>;

const PAGINATION_OPTIONS = {
  initialPageParam: 1,
  getNextPageParam: (lastPage: ExpensePage, pages: ExpensePage[]) =>
    lastPage.next === null ? null : pages.length + 1,
};

/** An expense added between two requests shifts the pages, which repeats a row. */
export function flattenPages(pages: ExpensePage[] = []): ExpenseRow[] {
  const rows = pages.flatMap((page) => page.results);
  return uniqBy(rows, 'id');
}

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
