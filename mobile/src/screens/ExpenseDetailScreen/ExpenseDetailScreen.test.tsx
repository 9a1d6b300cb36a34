import { screen } from '@testing-library/react-native';

import type { Expense, ExpenseField } from '@/api/generated';
import { apiMock, mockReplica } from '@/testing/apiMock';
import { buildEditEntry, buildExpense, buildShares } from '@/testing/expenseFixtures';
import { HOUSEHOLD } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/renderApp';

const EXPENSE_URL = '/expenses/electricity';

async function renderExpense(fields: Partial<Expense> = {}) {
  apiMock.onGet(EXPENSE_URL).reply(200, buildExpense(fields));
  await renderScreen('ExpenseDetail', { expenseId: 'electricity' });
  await screen.findByText('Shares');
}

async function confirmDeletion() {
  await pressButton('Delete expense');
  await pressButton('Delete');
}

test('a percent share shows its percent and its amount', async () => {
  await renderExpense({
    splitMode: 'percent',
    shares: [
      { participantId: 'ananya', amountPaise: 78_156, basisPoints: 3340 },
      { participantId: 'rohan', amountPaise: 155_844, basisPoints: 6660 },
    ],
  });

  expect(screen.getByText('33.4%')).toBeOnTheScreen();
  expect(screen.getByText('₹781.56')).toBeOnTheScreen();
});

test('an expense from shared money shows no debts', async () => {
  await renderExpense({ isMoneyShared: true });

  expect(screen.getByText('Paid from shared money')).toBeOnTheScreen();
  expect(screen.queryByText('₹780.00')).toBeNull();
});

test('the difference between the total and the lines is "Fees and discounts"', async () => {
  await renderExpense({
    amountPaise: 101_200,
    lines: [{ name: 'Ghee', quantity: 2, unit: 'l', pricePaise: 104_700, itemId: null }],
  });

  expect(screen.getByText('Fees and discounts')).toBeOnTheScreen();
  expect(screen.getByText('−₹35.00')).toBeOnTheScreen();
});

test.each<[ExpenseField, Partial<Expense>, RegExp]>([
  ['amount', { amountPaise: 250_000 }, /Amount: ₹2,340.00 to ₹2,500.00/],
  ['payer', { payerId: 'meera' }, /Paid by: Ananya to Meera/],
  ['split', { splitMode: 'exact' }, /Split: Equal to Exact/],
  ['split', { shares: buildShares({ ananya: 234_000 }) }, /Meera: ₹780.00 to ₹0.00/],
])('the history describes a change of %s (%#)', async (field, changes, expected) => {
  await renderExpense({ history: [buildEditEntry(field, changes)] });

  expect(screen.getByText('Rohan changed it')).toBeOnTheScreen();
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  { role: 'the owner', ownerId: 'user-ananya', createdById: 'meera', buttonCount: 1 },
  { role: 'its creator', ownerId: 'user-rohan', createdById: 'ananya', buttonCount: 1 },
  { role: 'another member', ownerId: 'user-rohan', createdById: 'meera', buttonCount: 0 },
])('$role sees $buttonCount delete button', async ({ ownerId, createdById, buttonCount }) => {
  mockReplica({ household: { ...HOUSEHOLD, ownerId } });

  await renderExpense({ createdById });

  expect(screen.queryAllByRole('button', { name: 'Delete expense' })).toHaveLength(buttonCount);
});

test('Undo restores a deleted expense', async () => {
  apiMock.onDelete(EXPENSE_URL).reply(204);
  apiMock.onPost(`${EXPENSE_URL}/restore`).reply(200, buildExpense());
  await renderExpense();
  await confirmDeletion();

  await pressButton('Undo');

  expect(await screen.findByText('Expense restored')).toBeOnTheScreen();
});

test('a failed deletion says why', async () => {
  apiMock.onDelete(EXPENSE_URL).networkError();
  await renderExpense();

  await confirmDeletion();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('an expense that no longer exists is shown as deleted', async () => {
  apiMock.onGet(EXPENSE_URL).reply(404, { code: 'not_found', message: '' });

  await renderScreen('ExpenseDetail', { expenseId: 'electricity' });

  expect(await screen.findByText('This expense was deleted')).toBeOnTheScreen();
});
