import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { useExpenseQuery } from '@/api/expenses';
import { deleteExpense } from '@/api/generated';
import { useCanDelete } from '@/components/Expenses/ledgerHooks';
import { useDeleteSheet } from '@/components/Expenses/useDeleteSheet';
import { useRestoreExpense } from '@/components/Expenses/useRestoreExpense';
import { useShowSnackbar } from '@/context/SnackbarContext';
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

  const deleteSheet = useDeleteSheet({
    sendRequest: () => deleteExpense({ path: { id: expenseId } }),
    onDeleted: handleDeleted,
  });

  return {
    query,
    isDeleted: hasErrorCode(query.error, 'not_found'),
    isDeletable: query.data !== undefined && canDelete(query.data),
    deleteSheet,
    isRestoring: restoringId !== undefined,
    restoreExpense: () => restoreExpense(expenseId),
    openExpenseForm: () => navigation.push('ExpenseForm', { expenseId }),
  };
}
