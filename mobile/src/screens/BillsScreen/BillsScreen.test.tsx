import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import dayjs from 'dayjs';

import type { Balance, ExpenseRow } from '@/api/generated';
import { formatIsoMonth, getDateInTimeZone } from '@/lib/format/date';
import { apiMock, mockReplica } from '@/testing/apiMock';
import {
  buildExpensePage,
  buildExpenseRow,
  buildRecurringExpense,
} from '@/testing/expenseFixtures';
import { HOUSEHOLD } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { renderTab } from '@/testing/renderApp';

const LIST_URL = /^\/expenses\?/;

function mockExpenses(...rows: ExpenseRow[]) {
  apiMock.onGet(LIST_URL).reply(200, buildExpensePage(rows));
}

function mockBalances(...balances: Balance[]) {
  apiMock.onGet('/balances').reply(200, { balances, payments: [] });
}

beforeEach(() => {
  apiMock.onGet(/^\/expenses\/deleted/).reply(200, buildExpensePage([]));
  mockBalances();
});

test("the month's total is the server's, not the sum of the loaded rows", async () => {
  apiMock
    .onGet(LIST_URL)
    .reply(200, buildExpensePage([buildExpenseRow()], { count: 10, totalPaise: 5_216_782 }));

  await renderTab('Bills');

  expect(await screen.findByText('₹52,167.82')).toBeOnTheScreen();
  expect(screen.getByText('spent across 10 bills')).toBeOnTheScreen();
});

test.each([
  [{ payerId: 'ananya' }, /You paid.*you lent ₹1,560.00/],
  [{ payerId: 'rohan' }, /Rohan paid.*your share ₹780.00/],
  [{ payerId: 'rohan', mySharePaise: 0 }, /not shared with you/],
  [{ isMoneyShared: true }, /₹2,340.00$/],
])('the row of %j reads %s', async (fields, expected) => {
  mockExpenses(buildExpenseRow(fields));

  await renderTab('Bills');

  expect(await screen.findByRole('button', { name: /Electricity/ })).toHaveTextContent(expected);
});

test.each([
  [-423_194, 'You owe'],
  [423_194, 'You are owed'],
])(
  'a balance of %i paise reads "%s", also in a month without bills',
  async (amountPaise, expected) => {
    mockExpenses();
    mockBalances({ participantId: 'ananya', amountPaise });

    await renderTab('Bills');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.getByText('₹4,231.94')).toBeOnTheScreen();
  },
);

test('a household with shared money and no debts has no balances card', async () => {
  mockReplica({ household: { ...HOUSEHOLD, isMoneyShared: true } });
  mockExpenses(buildExpenseRow());

  await renderTab('Bills');
  await screen.findByText('Electricity');

  expect(screen.queryByRole('button', { name: 'Settle Up' })).toBeNull();
});

test("the month switcher lists the previous month's expenses", async () => {
  const today = getDateInTimeZone(new Date(), HOUSEHOLD.timeZone);
  const previousMonth = formatIsoMonth(dayjs(today).subtract(1, 'month'));
  apiMock
    .onGet(new RegExp(`month=${previousMonth}`))
    .reply(200, buildExpensePage([buildExpenseRow()]));
  mockExpenses();
  await renderTab('Bills');
  await screen.findByText(/^No bills in/);

  await pressButton('Previous month');

  expect(await screen.findByText('Electricity')).toBeOnTheScreen();
});

test('reaching the end of the list loads the next page', async () => {
  apiMock.onGet(/page=1/).reply(200, buildExpensePage([buildExpenseRow()], { next: 'page-2' }));
  apiMock
    .onGet(/page=2/)
    .reply(200, buildExpensePage([buildExpenseRow({ id: 'maid', title: 'Maid' })]));

  await renderTab('Bills');

  expect(await screen.findByText('Maid')).toBeOnTheScreen();
});

test('Retry loads a list that failed', async () => {
  apiMock.onGet(LIST_URL).reply(500);
  await renderTab('Bills');
  await screen.findByText("Couldn't load your bills");
  mockExpenses(buildExpenseRow());

  await pressButton('Retry');

  expect(await screen.findByText('Electricity')).toBeOnTheScreen();
});

test('an expense added offline is listed as pending and counted in the total', async () => {
  mockExpenses(buildExpenseRow({ amountPaise: 100_000 }));
  await renderTab('Bills');
  await screen.findByText('Electricity');
  act(() => onlineManager.setOnline(false));

  await pressButton('Add a bill');
  await userEvent.type(screen.getByLabelText('Amount'), '180');
  await userEvent.type(screen.getByLabelText('Title'), 'Auto');
  await pressButton('Save');

  expect(await screen.findByText(/· Pending$/)).toBeOnTheScreen();
  expect(screen.getByText('₹1,180.00')).toBeOnTheScreen();
});

test('the month sheet jumps to a month of another year', async () => {
  mockExpenses();
  await renderTab('Bills');

  await pressButton(/^Choose a month/);
  await pressButton('Previous year');
  await userEvent.press(screen.getByRole('radio', { name: 'Mar' }));

  const previousYear = dayjs(getDateInTimeZone(new Date(), HOUSEHOLD.timeZone)).year() - 1;
  expect(await screen.findByText(`March ${previousYear}`)).toBeOnTheScreen();
});

test('an empty month leads to the month of the latest bill', async () => {
  apiMock
    .onGet(/q=|month=2020-03/)
    .reply(200, buildExpensePage([buildExpenseRow({ date: '2020-03-14' })]));
  mockExpenses();
  await renderTab('Bills');

  await pressButton(/See the latest bills/);

  expect(await screen.findByText('Electricity')).toBeOnTheScreen();
});

test('a household without any bills is offered the Splitwise import', async () => {
  mockExpenses();
  await renderTab('Bills');

  await pressButton(/Import from Splitwise/);

  expect(await screen.findByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
});

test('a recurring bill that a departure paused can be opened from its banner', async () => {
  const recurring = buildRecurringExpense({ isPaused: true, formerParticipantIds: ['meera'] });
  apiMock.onGet('/recurring-expenses').reply(200, { results: [recurring] });
  mockExpenses();
  await renderTab('Bills');

  await pressButton(/Rent is paused/);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Rent');
});
