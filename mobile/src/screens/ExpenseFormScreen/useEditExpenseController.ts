import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';

import { hasErrorCode, UserFacingError } from '@/api/errors';
import { getExpenseQueryKey } from '@/api/expenses';
import {
  type Expense,
  getExpense,
  updateExpense,
  type UpdateExpenseRequest,
} from '@/api/generated';
import { useLedgerPeople } from '@/components/Expenses/ledgerHooks';
import { buildRequestFields } from '@/components/Expenses/TermsForm/terms';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { showServerError } from '@/lib/forms/serverErrors';
import { playHaptic } from '@/lib/haptics';
import { useSheet } from '@/lib/hooks/useSheet';
import { useHouseholdMutation } from '@/sync/hooks';

import { useExpenseForm } from './useExpenseForm';

/** Resolves to the server's current expense: the saved edit, or the edit that it conflicts with. */
async function sendEdit(expenseId: string, body: UpdateExpenseRequest) {
  const path = { id: expenseId };
  try {
    return { hasConflict: false, expense: (await updateExpense({ path, body })).data };
  } catch (error) {
    if (hasErrorCode(error, 'edit_conflict')) {
      return { hasConflict: true, expense: (await getExpense({ path })).data };
    }
    if (hasErrorCode(error, 'not_found')) {
      throw new UserFacingError(t('expenses.detail.deleted'));
    }
    throw error;
  }
}

export function useEditExpenseController(loadedExpense: Expense) {
  const queryClient = useQueryClient();
  const showSnackbar = useShowSnackbar();
  // A refetch must not advance the version that is sent, or a newer edit would be overwritten.
  const [original] = useState(loadedExpense);
  const people = useLedgerPeople(original.tripId);
  const { form, discardGuard, closeForm } = useExpenseForm(people, original);
  const conflictSheet = useSheet<Expense>();
  const mutation = useHouseholdMutation((body: UpdateExpenseRequest) =>
    sendEdit(original.id, body),
  );

  function saveEdit(body: UpdateExpenseRequest): void {
    mutation.mutate(body, {
      onSuccess({ hasConflict, expense }) {
        queryClient.setQueryData(getExpenseQueryKey(expense.id), expense);
        playHaptic(hasConflict ? 'warning' : 'success');
        if (hasConflict) {
          conflictSheet.open(expense);
        } else {
          showSnackbar({ message: t('expenses.outcomes.saved') });
          closeForm();
        }
      },
      onError: (error) => showServerError(form, error),
    });
  }

  function submitOverVersion(version: number): void {
    conflictSheet.close();
    void form.handleSubmit((values) => saveEdit({ ...buildRequestFields(values), version }))();
  }

  return {
    form,
    discardGuard,
    original,
    people,
    conflictSheet,
    submitOverVersion,
    isSaving: mutation.isPending,
  };
}
