import type { StackScreenProps } from '@/navigation/types';

import { EditExpenseLoader } from './EditExpenseForm';
import { NewExpenseForm } from './NewExpenseForm';

export function ExpenseFormScreen({ route }: StackScreenProps<'ExpenseForm'>) {
  const { expenseId, tripId, rejectedOperationId } = route.params ?? {};

  return expenseId ? (
    <EditExpenseLoader expenseId={expenseId} />
  ) : (
    <NewExpenseForm tripId={tripId} rejectedOperationId={rejectedOperationId} />
  );
}
