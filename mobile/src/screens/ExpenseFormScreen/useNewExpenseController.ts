import { randomUUID } from 'expo-crypto';
import pick from 'lodash/pick';
import { useState } from 'react';

import type { BillLineRequest } from '@/api/generated';
import { useIsMoneyShared, useLedgerPeople, useTrip } from '@/components/Expenses/ledgerHooks';
import { buildRequestFields } from '@/components/Expenses/TermsForm/terms';
import { useSaveExpense } from '@/components/Expenses/useSaveExpense';
import { showServerError } from '@/lib/forms/serverErrors';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { useSyncEngine } from '@/sync/hooks';
import type { Rejection } from '@/sync/outbox';

import { useExpenseForm } from './useExpenseForm';

export interface NewExpenseParams {
  tripId?: string;
  rejectedOperationId?: string;
}

function findRejectedExpense(rejections: Rejection[], operationId: string | undefined) {
  const rejection = rejections.find(({ entry }) => entry.id === operationId);
  return rejection?.entry.type === 'create_expense'
    ? { expense: rejection.entry.payload, reason: rejection.error?.message }
    : undefined;
}

function removePantryFields(line: BillLineRequest): BillLineRequest {
  return pick(line, 'name', 'quantity', 'unit', 'pricePaise');
}

export function useNewExpenseController({ tripId, rejectedOperationId }: NewExpenseParams) {
  const navigation = useStackNavigation();
  const { getState, discardRejection } = useSyncEngine();
  // Read once, because saving removes the rejection while the screen is still visible.
  const [rejected] = useState(() =>
    findRejectedExpense(getState().rejections, rejectedOperationId),
  );
  const [expenseId] = useState(() => rejected?.expense.id ?? randomUUID());
  const [addsToPantry, setAddsToPantry] = useState(true);
  const trip = useTrip(tripId ?? rejected?.expense.tripId);
  const people = useLedgerPeople(trip?.id);
  const isMoneyShared = useIsMoneyShared(trip?.id);
  const { form, discardGuard, closeForm } = useExpenseForm(people, rejected?.expense);

  const { saveExpense, isSaving, duplicateWarning } = useSaveExpense({
    onSaved() {
      if (rejectedOperationId) {
        void discardRejection(rejectedOperationId);
      }
      closeForm();
    },
    onError: (error) => showServerError(form, error),
  });

  const submitForm = form.handleSubmit((values) => {
    const lines = rejected?.expense.lines;
    saveExpense({
      ...rejected?.expense,
      ...buildRequestFields(values),
      id: expenseId,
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
    rejected,
    addsToPantry,
    setAddsToPantry,
    submitForm,
    isSaving,
    duplicateWarning,
    openScanBill: () => navigation.replace('ScanBill', { tripId }),
  };
}
