import { randomUUID } from 'expo-crypto';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillLineRequest, CreateExpenseRequest } from '@/api/generated';
import { useIsMoneyShared, useLedgerPeople, useTrip } from '@/components/Expenses/ledgerHooks';
import { buildRequestFields } from '@/components/Expenses/TermsForm/terms';
import { useSaveExpense } from '@/components/Expenses/useSaveExpense';
import { useShowSnackbar } from '@/context/SnackbarContext';
import type { UnsyncedExpense } from '@/lib/domain/pendingExpenses';
import { formatIsoMonth, formatMonth } from '@/lib/format/date';
import { showServerError } from '@/lib/forms/serverErrors';
import { useToday } from '@/lib/hooks/useToday';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { useExpenseForm } from './useExpenseForm';

export interface NewExpenseParams {
  tripId?: string;
  /** The expense to correct. Without it the form is blank. */
  unsynced?: UnsyncedExpense;
}

function removePantryFields(line: BillLineRequest): BillLineRequest {
  return pick(line, 'name', 'quantity', 'unit', 'pricePaise');
}

export function useNewExpenseController({ tripId, unsynced }: NewExpenseParams) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showSnackbar = useShowSnackbar();
  const today = useToday();
  const [expenseId] = useState(() => unsynced?.expense.id ?? randomUUID());
  const [addsToPantry, setAddsToPantry] = useState(true);
  const trip = useTrip(tripId ?? unsynced?.expense.tripId);
  const people = useLedgerPeople(trip?.id);
  const isMoneyShared = useIsMoneyShared(trip?.id);
  const { form, discardGuard, closeForm } = useExpenseForm(people, unsynced?.expense);

  function handleSaved({ date }: CreateExpenseRequest): void {
    closeForm();
    // Bills lists one month, so an expense of another month would seem to be lost.
    if (!trip && !unsynced && formatIsoMonth(date) !== formatIsoMonth(today)) {
      showSnackbar({ message: t('expenses.outcomes.savedInMonth', { month: formatMonth(date) }) });
    }
  }

  const { saveExpense, isSaving, duplicateWarning } = useSaveExpense({
    replacedId: unsynced?.operationId,
    onSaved: handleSaved,
    onError: (error) => showServerError(form, error),
  });

  const submitForm = form.handleSubmit((values) => {
    const isQueued = unsynced !== undefined && !unsynced.rejection;
    const lines = unsynced?.expense.lines;
    saveExpense({
      ...unsynced?.expense,
      ...buildRequestFields(values),
      id: expenseId,
      ...(isQueued && { isCorrection: true }),
      tripId: tripId ?? trip?.id,
      lines: addsToPantry ? lines : lines?.map(removePantryFields),
    });
  });

  return {
    form,
    discardGuard,
    trip,
    people,
    isMoneyShared,
    addsToPantry,
    setAddsToPantry,
    submitForm,
    isSaving,
    duplicateWarning,
    openScanBill: () => navigation.replace('ScanBill', { tripId }),
  };
}
