import sumBy from 'lodash/sumBy';

import type {
  Expense,
  ExpenseField,
  ExpenseHistoryEntry,
  ExpensePage,
  ExpenseRow,
  RecurringExpense,
  Share,
} from '@/api/generated';

/** Returns shares in the order of the keys of `amountByParticipantId`. */
export function buildShares(amountByParticipantId: Record<string, number>): Share[] {
  return Object.entries(amountByParticipantId).map(([participantId, amountPaise]) => ({
    participantId,
    amountPaise,
    basisPoints: null,
  }));
}

export function buildExpenseRow(fields: Partial<ExpenseRow> = {}): ExpenseRow {
  return {
    id: 'electricity',
    tripId: null,
    type: 'utilities',
    title: 'Electricity',
    store: '',
    amountPaise: 234_000,
    date: '2027-01-14',
    payerId: 'ananya',
    splitMode: 'equal',
    isMoneyShared: false,
    createdById: 'ananya',
    deletedAt: null,
    mySharePaise: 78_000,
    ...fields,
  };
}

export function buildExpense(fields: Partial<Expense> = {}): Expense {
  const { mySharePaise, ...row } = buildExpenseRow();
  return {
    ...row,
    createdAt: '2027-01-14T06:00:00Z',
    origin: 'manual',
    version: 1,
    shares: buildShares({ ananya: 78_000, rohan: 78_000, meera: 78_000 }),
    lines: [],
    history: [],
    ...fields,
  };
}

export function buildExpensePage(
  results: ExpenseRow[],
  fields: Partial<ExpensePage> = {},
): ExpensePage {
  return {
    results,
    next: null,
    count: results.length,
    totalPaise: sumBy(results, 'amountPaise'),
    ...fields,
  };
}

/** Returns the history entry of Rohan applying `changes` to the default expense. */
export function buildEditEntry(
  changedField: ExpenseField,
  changes: Partial<Expense>,
): ExpenseHistoryEntry {
  return {
    action: 'edited',
    actorId: 'rohan',
    at: '2027-01-15T06:00:00Z',
    changedFields: [changedField],
    before: buildExpense(),
    after: buildExpense(changes),
  };
}

export function buildRecurringExpense(fields: Partial<RecurringExpense> = {}): RecurringExpense {
  return {
    id: 'rent',
    type: 'rent',
    title: 'Rent',
    amountPaise: 3_000_000,
    payerId: 'rohan',
    splitMode: 'equal',
    shares: buildShares({ ananya: 1_000_000, rohan: 1_000_000, meera: 1_000_000 }),
    frequency: 'monthly',
    startDate: '2027-01-31',
    nextDate: '2027-02-28',
    isPaused: false,
    formerParticipantIds: [],
    createdById: 'rohan',
    ...fields,
  };
}
