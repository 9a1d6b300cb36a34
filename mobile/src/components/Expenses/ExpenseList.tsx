import { useCallback } from 'react';

import type { ListedExpense } from '@/lib/domain/pendingExpenses';
import { usePeople } from '@/lib/hooks/usePeople';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { ExpenseListRow } from './ExpenseListRow';
import { PagedList, type PagedListProps } from './PagedList';
import type { ExpenseListState } from './useExpenseList';

interface ExpenseListProps extends Pick<
  PagedListProps<ListedExpense>,
  'header' | 'emptyState' | 'footer'
> {
  list: ExpenseListState;
}

/** The body of a Screen that lists expenses. A row opens Expense Detail. */
export function ExpenseList({ list, ...props }: ExpenseListProps) {
  const navigation = useStackNavigation();
  const { getPerson } = usePeople();
  const openExpense = useCallback(
    (expenseId: string) => navigation.navigate('ExpenseDetail', { expenseId }),
    [navigation],
  );

  return (
    <PagedList
      query={list.query}
      rows={list.rows}
      renderRow={(expense) => (
        <ExpenseListRow expense={expense} payer={getPerson(expense.payerId)} onOpen={openExpense} />
      )}
      {...props}
    />
  );
}
