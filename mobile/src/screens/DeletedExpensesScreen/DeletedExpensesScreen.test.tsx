import { screen } from '@testing-library/react-native';

import type { ExpenseRow } from '@/api/generated';
import { apiMock, mockReplica } from '@/testing/apiMock';
import { buildExpense, buildExpensePage, buildExpenseRow } from '@/testing/expenseFixtures';
import { HOUSEHOLD } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/renderApp';

function mockDeletedExpenses(...rows: ExpenseRow[]) {
  apiMock.onGet(/^\/expenses\/deleted/).reply(200, buildExpensePage(rows));
}

test('a restored expense leaves the list', async () => {
  mockDeletedExpenses(buildExpenseRow());
  apiMock.onPost('/expenses/electricity/restore').reply(() => {
    mockDeletedExpenses();
    mockReplica({ cursor: 2, ledgerVersion: 2 });
    return [200, buildExpense()];
  });
  await renderScreen('DeletedExpenses');

  await pressButton('Restore Electricity');

  expect(await screen.findByText('Nothing deleted')).toBeOnTheScreen();
});

test('a failed restore says why', async () => {
  mockDeletedExpenses(buildExpenseRow());
  apiMock.onPost('/expenses/electricity/restore').networkError();
  await renderScreen('DeletedExpenses');

  await pressButton('Restore Electricity');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test("a member cannot restore someone else's expense", async () => {
  mockReplica({ household: { ...HOUSEHOLD, ownerId: 'user-rohan' } });
  mockDeletedExpenses(buildExpenseRow({ createdById: 'meera' }));

  await renderScreen('DeletedExpenses');
  await screen.findByText('Electricity');

  expect(screen.queryByRole('button', { name: 'Restore Electricity' })).toBeNull();
});
