import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, UserFacingError } from '@/api/errors';
import { getExpenseQueryKey } from '@/api/expenses';
import { restoreExpense as requestRestore } from '@/api/generated';
import { useShowError, useShowSnackbar } from '@/context/SnackbarContext';
import { playHaptic } from '@/lib/haptics';
import { useHouseholdMutation } from '@/sync/hooks';

/** `restoreExpense` reports its outcome in a snackbar, also after its screen has closed. */
export function useRestoreExpense() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showSnackbar = useShowSnackbar();
  const showError = useShowError();
  const mutation = useHouseholdMutation(async (expenseId: string) => {
    const { data: expense } = await requestRestore({ path: { id: expenseId } });
    queryClient.setQueryData(getExpenseQueryKey(expenseId), expense);
  });

  async function restoreExpense(expenseId: string): Promise<void> {
    try {
      await mutation.mutateAsync(expenseId);
      playHaptic('success');
      showSnackbar({ message: t('expenses.outcomes.restored') });
    } catch (error) {
      const hasLeftTrip = hasErrorCode(error, 'participant_left_trip');
      showError(hasLeftTrip ? new UserFacingError(t('expenses.deleted.personLeftTrip')) : error);
    }
  }

  return { restoreExpense, restoringId: mutation.isPending ? mutation.variables : undefined };
}
