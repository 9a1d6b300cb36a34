import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList, type PagedListProps } from '@/components/Shared/PagedList';
import type { ListedExpense } from '@/lib/domain/pendingExpenses';
import { usePeople } from '@/lib/hooks/usePeople';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { ExpenseListRow } from './ExpenseListRow';
import type { ExpenseListState } from './useExpenseList';

interface ExpenseListProps extends Pick<
  PagedListProps<ListedExpense>,
  'header' | 'emptyState' | 'footer'
> {
  list: ExpenseListState;
}

/** The body of a Screen that lists expenses. A row opens Expense Detail. */
export function ExpenseList({ list, ...props }: ExpenseListProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { getPerson } = usePeople();
  const openExpense = useCallback(
    (expenseId: string) => navigation.navigate('ExpenseDetail', { expenseId }),
    [navigation],
  );

  return (
    <PagedList
      errorTitle={t('expenses.list.loadFailed')}
      query={list.query}
      rows={list.rows}
      renderRow={(expense) => (
        <ExpenseListRow
          expense={expense}
          payer={getPerson(expense.payerId)}

          onOpen={openExpense}
        />
      )}
      {...props}
    />
  );
}
