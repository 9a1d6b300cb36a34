import { useTranslation } from 'react-i18next';

import { useIsMoneyShared } from '@/components/Expenses/ledgerHooks';
import { Banner } from '@/components/Shared/Banner';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { Header } from '@/components/Shared/Header';
import { IconButton } from '@/components/Shared/IconButton';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { previewExpense, type UnsyncedExpense } from '@/lib/domain/pendingExpenses';
import { usePeople } from '@/lib/hooks/usePeople';
import { useSheet } from '@/lib/hooks/useSheet';

import { EditButton } from './EditButton';
import { ExpenseSections } from './ExpenseSections';

interface UnsyncedExpenseDetailProps {
  unsynced: UnsyncedExpense;
  onDiscard: (unsynced: UnsyncedExpense) => void;
}

export function UnsyncedExpenseDetail({ unsynced, onDiscard }: UnsyncedExpenseDetailProps) {
  const { t } = useTranslation();
  const { expense, rejection } = unsynced;
  const { currentPerson } = usePeople();
  const isMoneyShared = useIsMoneyShared(expense.tripId);
  const discardSheet = useSheet();

  function confirmDiscard(): void {
    discardSheet.close();
    onDiscard(unsynced);
  }

  const discardButton = (
    <IconButton
      icon="trash-outline"
      label={t('expenses.pending.discard')}
      onPress={discardSheet.open}
    />
  );

  return (
    <Screen
      header={<Header title={expense.title} actions={discardButton} />}
      footer={<EditButton expenseId={expense.id} />}
    >
      <ScrollBody>
        {rejection ? (
          <Banner
            tone="danger"
            title={t('expenses.rejected.title')}
            message={rejection.error?.message}
          />
        ) : (
          <Banner
            tone="warning"
            icon="time-outline"
            title={t('expenses.pending.title')}
            message={t('expenses.pending.message')}
          />
        )}
        <ExpenseSections expense={previewExpense(expense, currentPerson.id, isMoneyShared)} />
      </ScrollBody>
      <ConfirmSheet
        icon="trash-outline"
        title={t('expenses.pending.discardTitle')}
        message={t('expenses.pending.discardMessage')}
        confirmLabel={t('sync.discard')}
        isOpen={discardSheet.isOpen}
        onConfirm={confirmDiscard}
        onClose={discardSheet.close}
      />
    </Screen>
  );
}
