import { useState } from 'react';

import { listUnsyncedExpenses } from '@/lib/domain/pendingExpenses';
import type { StackScreenProps } from '@/navigation/types';
import { useSyncEngine } from '@/sync/hooks';

import { EditExpenseLoader } from './EditExpenseForm';
import { NewExpenseForm } from './NewExpenseForm';

export function ExpenseFormScreen({ route }: StackScreenProps<'ExpenseForm'>) {
  const { expenseId, tripId, rejectedOperationId } = route.params ?? {};

  const { getState } = useSyncEngine();
  // Read once, because saving or a sync removes the operation while the form is still visible.
  const [unsynced] = useState(() =>
    listUnsyncedExpenses(getState()).find(
      ({ operationId, expense }) => operationId === rejectedOperationId || expense.id === expenseId,
    ),
  );

  return expenseId && !unsynced ? (
    <EditExpenseLoader expenseId={expenseId} />
  ) : (
    <NewExpenseForm tripId={tripId} unsynced={unsynced} />
  );
}
