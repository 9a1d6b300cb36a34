import sumBy from 'lodash/sumBy';

import type { Expense, ExpensePage, ExpenseRow, Share } from '@/api/generated';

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
