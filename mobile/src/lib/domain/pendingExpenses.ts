import type { ExpenseFilter } from '@/api/expenses';
import type {
  CreateExpenseRequest,
  Expense,
  ExpenseRow,
  QueuedExpenseRequest,
} from '@/api/generated';
import type { OperationDraft, Rejection } from '@/sync/outbox';
import type { StoredOutbox } from '@/sync/syncStorage';

import { createSplitDraft, previewSplit } from './splitDraft';

/** `isPending` marks an expense that is still in the outbox. */
export type ListedExpense = ExpenseRow & { isPending?: boolean };

/** The fields that a saved and a pending expense both have. */
export type ExpenseContent = Omit<Expense, 'createdAt' | 'history' | 'origin' | 'version'>;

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

/** An expense that only this phone is known to have: queued, or rejected by the server. */
export interface UnsyncedExpense {
  operationId: string;
  expense: QueuedExpenseRequest;
  rejection: Rejection | undefined;
}

export function listUnsyncedExpenses({ outbox, rejections }: StoredOutbox): UnsyncedExpense[] {
  return [...outbox, ...rejections.map(({ entry }) => entry)]
    .filter((entry) => entry.type === 'create_expense')
    .map(({ id, payload }) => ({
      operationId: id,
      expense: payload,
      rejection: rejections.find(({ entry }) => entry.id === id),
    }));
}

/** Returns `request` as the server will save it for the participant `creatorId`. */
export function previewExpense(
  request: CreateExpenseRequest,
  creatorId: string,
  isMoneyShared: boolean,
): ExpenseContent {
  return {
    ...request,
    tripId: request.tripId ?? null,
    store: request.store ?? '',
    createdById: creatorId,
    deletedAt: null,
    isMoneyShared,
    shares: previewSplit(request.amountPaise, createSplitDraft([], request)).shares,
    lines: request.lines?.map((line) => ({ ...line, itemId: line.itemId ?? null })) ?? [],
  };
}

/** Returns the row of an expense that the participant `creatorId` has queued. */
export function buildPendingRow(
  expense: CreateExpenseRequest,
  creatorId: string,
  isMoneyShared: boolean,
): ListedExpense {
  const { shares, lines, ...row } = previewExpense(expense, creatorId, isMoneyShared);
  return {
    ...row,
    mySharePaise: shares.find((share) => share.participantId === creatorId)?.amountPaise ?? 0,
    isPending: true,
  };
}
