import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowError, useShowSnackbar } from '@/context/SnackbarContext';
import { listUnsyncedExpenses, type UnsyncedExpense } from '@/lib/domain/pendingExpenses';
import type { StackScreenProps } from '@/navigation/types';
import { useSyncEngine, useSyncState } from '@/sync/hooks';

import { SavedExpenseDetail } from './SavedExpenseDetail';
import { UnsyncedExpenseDetail } from './UnsyncedExpenseDetail';

export function ExpenseDetailScreen({ route, navigation }: StackScreenProps<'ExpenseDetail'>) {
  const { t } = useTranslation();
  const { expenseId } = route.params;
  const { enqueueOperations } = useSyncEngine();
  const showSnackbar = useShowSnackbar();
  const showError = useShowError();
  // A discarded expense stays visible during the screen's closing transition.
  const [discarded, setDiscarded] = useState<UnsyncedExpense>();
  const unsynced =
    useSyncState(listUnsyncedExpenses).find(({ expense }) => expense.id === expenseId) ?? discarded;

  function discardExpense(target: UnsyncedExpense): void {
    setDiscarded(target);
    navigation.goBack();
    enqueueOperations(
      [{ type: 'discard_expense', payload: { id: expenseId } }],
      target.operationId,
    ).then(() => showSnackbar({ message: t('expenses.outcomes.discarded') }), showError);
  }

  return unsynced ? (
    <UnsyncedExpenseDetail unsynced={unsynced} onDiscard={discardExpense} />
  ) : (
    <SavedExpenseDetail expenseId={expenseId} />
  );
}
