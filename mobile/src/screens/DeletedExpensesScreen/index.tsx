import { useTranslation } from 'react-i18next';

import { useDeletedExpensesQuery } from '@/api/expenses';
import type { ExpenseRow } from '@/api/generated';
import { flattenPages } from '@/api/pagination';
import { ExpenseTypeTile } from '@/components/Expenses/expenseTypes';
import { useCanDelete } from '@/components/Expenses/ledgerHooks';
import { useRestoreExpense } from '@/components/Expenses/useRestoreExpense';
import { Button } from '@/components/Shared/Button';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Footnote } from '@/components/Shared/Footnote';
import { Header } from '@/components/Shared/Header';
import { PagedList } from '@/components/Shared/PagedList';
import { Row } from '@/components/Shared/Row';
import { Screen } from '@/components/Shared/Screen';
import { formatCompactDate } from '@/lib/format/date';
import { formatMoney } from '@/lib/format/money';
import type { StackScreenProps } from '@/navigation/types';

export function DeletedExpensesScreen({ route }: StackScreenProps<'DeletedExpenses'>) {
  const { t } = useTranslation();
  const query = useDeletedExpensesQuery(route.params?.tripId);
  const canDelete = useCanDelete();
  const { restoreExpense, restoringId } = useRestoreExpense();
  const rows = flattenPages(query.data?.pages);

  function renderRow(expense: ExpenseRow) {
    const restoreButton = (
      <Button
        size="pill"
        variant="neutral"
        label={t('expenses.deleted.restore')}
        accessibilityLabel={t('expenses.deleted.restoreNamed', { title: expense.title })}
        isBusy={restoringId === expense.id}
        onPress={() => restoreExpense(expense.id)}
      />
    );
    return (
      <Row
        title={expense.title}
        subtitle={`${formatCompactDate(expense.date)} · ${formatMoney(expense.amountPaise)}`}
        leading={<ExpenseTypeTile type={expense.type} />}
        trailingControl={canDelete(expense) && restoreButton}
      />
    );
  }

  return (
    <Screen header={<Header title={t('expenses.deleted.title')} />}>
      <PagedList
        errorTitle={t('expenses.list.loadFailed')}
        query={query}
        rows={rows}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            illustration="emptyBills"
            title={t('expenses.deleted.emptyTitle')}
            hint={t('expenses.deleted.emptyHint')}
          />
        }
        footer={rows.length > 0 && <Footnote text={t('expenses.deleted.permission')} />}
      />
    </Screen>
  );
}
