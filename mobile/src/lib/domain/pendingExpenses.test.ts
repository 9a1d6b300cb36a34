import { buildExpense } from '@/testing/expenseFixtures';

import { buildPendingRow, matchesFilter } from './pendingExpenses';

const BILL = buildExpense({
  title: 'Weekly shop',
  store: 'DMart',
  date: '2027-02-01',
  lines: [{ name: 'Toor dal', quantity: 1, unit: 'kg', pricePaise: 16_800, itemId: null }],
});

test.each([{ month: '2027-02' }, { q: 'dal  DMART' }, { q: '' }])(
  'a queued bill matches %j',
  (filter) => {
    expect(matchesFilter(BILL, filter)).toBe(true);
  },
);

test.each([{ month: '2027-01' }, { q: 'dal rice' }, { tripId: 'goa' }])(
  'a queued bill does not match %j',
  (filter) => {
    expect(matchesFilter(BILL, filter)).toBe(false);
  },
);

test("a queued trip expense is not in the household's list", () => {
  expect(matchesFilter({ ...BILL, tripId: 'goa' }, {})).toBe(false);
});

test("a pending row has its creator's share", () => {
  const row = buildPendingRow(buildExpense({ amountPaise: 10_000 }), 'ananya', false);

  expect(row.mySharePaise).toBe(3334);
});
