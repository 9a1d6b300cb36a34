import { randomUUID } from 'expo-crypto';
import pick from 'lodash/pick';
import { useState } from 'react';

import type { BillLineRequest } from '@/api/generated';
import { useIsMoneyShared, useLedgerPeople, useTrip } from '@/components/Expenses/ledgerHooks';
import { buildRequestFields } from '@/components/Expenses/TermsForm/terms';
import { useSaveExpense } from '@/components/Expenses/useSaveExpense';
import type { UnsyncedExpense } from '@/lib/domain/pendingExpenses';
import { showServerError } from '@/lib/forms/serverErrors';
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
  const navigation = useStackNavigation();
  const [expenseId] = useState(() => unsynced?.expense.id ?? randomUUID());
  const [addsToPantry, setAddsToPantry] = useState(true);
  const trip = useTrip(tripId ?? unsynced?.expense.tripId);
  const people = useLedgerPeople(trip?.id);
  const isMoneyShared = useIsMoneyShared(trip?.id);
  const { form, discardGuard, closeForm } = useExpenseForm(people, unsynced?.expense);

  const { saveExpense, isSaving, duplicateWarning } = useSaveExpense({
    replacedId: unsynced?.operationId,
    onSaved: closeForm,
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
