import differenceBy from 'lodash/differenceBy';
import sumBy from 'lodash/sumBy';
import { useMemo } from 'react';

import { type ExpenseFilter, useExpensesQuery } from '@/api/expenses';
import { flattenPages } from '@/api/pagination';
import {
  buildPendingRow,
  type ListedExpense,
  selectQueuedExpenses,
} from '@/lib/domain/pendingExpenses';
import { usePeople } from '@/lib/hooks/usePeople';
import { useSyncState } from '@/sync/hooks';

import { useIsMoneyShared } from './ledgerHooks';

export interface ExpenseListState {
  query: ReturnType<typeof useExpensesQuery>;
  rows: ListedExpense[];
  count: number;
  totalPaise: number;
}

/** The expenses that match `filter`: those in the outbox, then the server's, newest first. */
export function useExpenseList({ month, tripId, q }: ExpenseFilter): ExpenseListState {
  const query = useExpensesQuery({ month, tripId, q });
  const outbox = useSyncState((state) => state.outbox);
  const { currentPerson } = usePeople();
  const isMoneyShared = useIsMoneyShared(tripId);
  const pages = query.data?.pages;

  const summary = useMemo(() => {
    const savedRows = flattenPages(pages);
    const queuedRows = selectQueuedExpenses(outbox, { month, tripId, q }).map((expense) =>
      buildPendingRow(expense, currentPerson.id, isMoneyShared),
    );
    // After a lost response, an expense is both on the server and in the outbox.
    const pendingRows = differenceBy(queuedRows, savedRows, 'id').reverse();
    return {
      rows: [...pendingRows, ...savedRows],
      count: (pages?.[0]?.count ?? 0) + pendingRows.length,
      totalPaise: (pages?.[0]?.totalPaise ?? 0) + sumBy(pendingRows, 'amountPaise'),
    };
  }, [currentPerson.id, isMoneyShared, month, outbox, pages, q, tripId]);

  return { query, ...summary };
}
