import { screen, userEvent } from '@testing-library/react-native';

import { apiMock } from '@/testing/apiMock';
import { buildExpensePage, buildExpenseRow } from '@/testing/expenseFixtures';
import { renderScreen } from '@/testing/renderApp';

beforeEach(() => {
  apiMock
    .onGet('/expenses?q=bescom&page=1')
    .reply(200, buildExpensePage([buildExpenseRow({ date: '2020-03-14' })]));
  apiMock.onGet(/^\/expenses/).reply(200, buildExpensePage([]));
});

test('a search finds a bill of an earlier year, and shows that year', async () => {
  await renderScreen('ExpenseSearch');

  await userEvent.type(screen.getByLabelText('Search bills'), 'bescom ');

  expect(await screen.findByText('14 Mar 2020 · You paid')).toBeOnTheScreen();
});

test('a search without results names the text', async () => {
  await renderScreen('ExpenseSearch');

  await userEvent.type(screen.getByLabelText('Search bills'), 'kokum');

  expect(await screen.findByText('No bills match “kokum”')).toBeOnTheScreen();
});
