import { screen } from '@testing-library/react-native';

import type { RecurringExpense } from '@/api/generated';
import { apiMock } from '@/testing/apiMock';
import { buildRecurringExpense } from '@/testing/expenseFixtures';
import { pressButton } from '@/testing/interactions';
import { renderScreen } from '@/testing/renderApp';

async function renderRecurringExpenses(...results: RecurringExpense[]) {
  apiMock
    .onGet('/recurring-expenses')
    .reply(200, { results, monthlyTotalPaise: 3_417_882, myMonthlySharePaise: 1_139_294 });
  await renderScreen('RecurringExpenses');
}

test("the monthly cost and the user's share head the list", async () => {
  await renderRecurringExpenses(buildRecurringExpense());

  expect(await screen.findByText('₹34,178.82')).toBeOnTheScreen();
  expect(screen.getByText('Your share is ₹11,392.94')).toBeOnTheScreen();
});

test('a row shows its next date', async () => {
  await renderRecurringExpenses(buildRecurringExpense({ nextDate: '2027-02-28' }));

  expect(await screen.findByText(/^next on 28 Feb/)).toBeOnTheScreen();
});

test('a bill that a departure paused names who left', async () => {
  await renderRecurringExpenses(
    buildRecurringExpense({ isPaused: true, formerParticipantIds: ['meera'] }),
  );

  expect(await screen.findByText('Paused because Meera left')).toBeOnTheScreen();
});

test('a row opens its form', async () => {
  await renderRecurringExpenses(buildRecurringExpense());

  await pressButton(/Rent/);

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('30,000');
});

test('the empty state opens a blank form', async () => {
  await renderRecurringExpenses();

  await pressButton('Add a recurring bill');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('');
});
