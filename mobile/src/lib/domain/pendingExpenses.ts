import type { ExpenseFilter } from '@/api/expenses';
import type { CreateExpenseRequest, ExpenseRow } from '@/api/generated';
import type { OperationDraft } from '@/sync/outbox';

import { createSplitDraft, previewSplit } from './splitDraft';

/** `isPending` marks an expense that is still in the outbox. */
export type ListedExpense = ExpenseRow & { isPending?: boolean };

/** Whether the server will list `expense` under `filter` once it has synced. */
export function matchesFilter(
  expense: CreateExpenseRequest,
  { tripId, month = '', q = '' }: ExpenseFilter,
): boolean {
  const lineNames = expense.lines?.map((line) => line.name) ?? [];
  const searchText = [expense.title, expense.store, ...lineNames].join(' ').toLowerCase();
  const searchWords = q.toLowerCase().split(/\s+/);
  return (
    (expense.tripId ?? undefined) === tripId &&
    expense.date.startsWith(month) &&
    searchWords.every((word) => searchText.includes(word))
  );
}

export function selectQueuedExpenses(
  outbox: OperationDraft[],
  filter: ExpenseFilter,
): CreateExpenseRequest[] {
  return outbox
    .flatMap((entry) => (entry.type === 'create_expense' ? [entry.payload] : []))
    .filter((expense) => matchesFilter(expense, filter));
}

/** Returns the row of an expense that the participant `creatorId` has queued. */
export function buildPendingRow(
  expense: CreateExpenseRequest,
  creatorId: string,
  isMoneyShared: boolean,
): ListedExpense {
  const { shares } = previewSplit(expense.amountPaise, createSplitDraft([], expense));
  return {
    ...expense,
    tripId: expense.tripId ?? null,
    store: expense.store ?? '',
    createdById: creatorId,
    deletedAt: null,
    isMoneyShared,
    mySharePaise: shares.find((share) => share.participantId === creatorId)?.amountPaise ?? 0,
    isPending: true,
  };
}
