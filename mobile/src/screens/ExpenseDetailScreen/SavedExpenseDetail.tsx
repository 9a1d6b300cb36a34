import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Shared/Button';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Header } from '@/components/Shared/Header';
import { IconButton } from '@/components/Shared/IconButton';
import { QueryBoundary } from '@/components/Shared/QueryBoundary';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { useRefreshHousehold } from '@/sync/hooks';

import { EditButton } from './EditButton';
import { ExpenseSections } from './ExpenseSections';
import { HistorySection } from './HistorySection';
import { useExpenseDetailController } from './useExpenseDetailController';

export function SavedExpenseDetail({ expenseId }: { expenseId: string }) {
  const { t } = useTranslation();
  const refreshHousehold = useRefreshHousehold();
  const { query, isDeleted, isDeletable, ...controller } = useExpenseDetailController(expenseId);
  const title = query.data?.title ?? t('expenses.detail.title');

  if (isDeleted) {
    return (
      <Screen header={<Header title={title} />}>
        <ScrollBody>
          <EmptyState
            illustration="noResults"
            title={t('expenses.detail.deleted')}
            hint={t('expenses.deleted.permission')}
          >
            {isDeletable && (
              <Button
                label={t('expenses.deleted.restore')}
                isBusy={controller.isRestoring}
                onPress={controller.restoreExpense}
              />
            )}
          </EmptyState>
        </ScrollBody>
      </Screen>
    );
  }

  const deleteButton = isDeletable && (
    <IconButton
      icon="trash-outline"
      label={t('expenses.delete.label')}
      onPress={controller.deletion.open}
    />
  );
  const editButton = query.data && <EditButton expenseId={expenseId} />;

  return (
    <Screen header={<Header title={title} actions={deleteButton} />} footer={editButton}>
      <ScrollBody onRefresh={refreshHousehold}>
        <QueryBoundary query={query}>
          {(expense) => (
            <>
              <ExpenseSections expense={expense} />
              <HistorySection expense={expense} />
            </>
          )}
        </QueryBoundary>
      </ScrollBody>
      <ConfirmSheet
        icon="trash-outline"
        title={t('expenses.delete.title')}
        message={t(
          query.data?.lines.length ? 'expenses.delete.billMessage' : 'expenses.delete.message',
        )}
        confirmLabel={t('expenses.delete.confirm')}
        {...controller.deletion.sheetProps}
      />
    </Screen>
  );
}
