import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { useExpenseQuery } from '@/api/expenses';
import { deleteExpense } from '@/api/generated';
import { useCanDelete } from '@/components/Expenses/ledgerHooks';
import { useRestoreExpense } from '@/components/Expenses/useRestoreExpense';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { useConfirmation } from '@/lib/hooks/useConfirmation';
import { useStackNavigation } from '@/navigation/useStackNavigation';

export function useExpenseDetailController(expenseId: string) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showSnackbar = useShowSnackbar();
  const canDelete = useCanDelete();
  const query = useExpenseQuery(expenseId);
  const { restoreExpense, restoringId } = useRestoreExpense();

  function handleDeleted(): void {
    navigation.goBack();
    showSnackbar({
      message: t('expenses.outcomes.deleted'),
      action: { label: t('common.undo'), onPress: () => restoreExpense(expenseId) },
    });
  }

  const deletion = useConfirmation({
    sendRequest: () => deleteExpense({ path: { id: expenseId } }),
    onSuccess: handleDeleted,
  });

  return {
    query,
    isDeleted: hasErrorCode(query.error, 'not_found'),
    isDeletable: query.data !== undefined && canDelete(query.data),
    deletion,
    isRestoring: restoringId !== undefined,
    restoreExpense: () => restoreExpense(expenseId),
  };
}
