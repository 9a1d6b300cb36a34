import { screen } from '@testing-library/react-native';

import type { PantryItem } from '@/api/generated';
import { formatWeekdayDate } from '@/lib/format/date';
import { apiMock, mockReplica } from '@/testing/apiMock';
import { buildItem } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/interactions';
import { buildStockEvent, getDateAfterDays } from '@/testing/pantryFixtures';
import { getQueuedOperations, renderScreen } from '@/testing/renderApp';

const HISTORY_URL = /^\/stock-events/;

async function renderItem(fields: Partial<PantryItem> = {}) {
  mockReplica({ pantryItems: [buildItem(fields)] });
  await renderScreen('ItemDetail', { itemId: 'eggs' });
}

beforeEach(() => {
  apiMock.onGet(HISTORY_URL).reply(200, { results: [buildStockEvent()], next: null });
  apiMock.onGet('/prices/eggs').reply(200, []);
});

test('the forecast gives the run-out date at the daily rate', async () => {
  await renderItem({ quantity: 10, dailyRate: 1 });

  expect(screen.getByText(formatWeekdayDate(getDateAfterDays(10)))).toBeOnTheScreen();
  expect(screen.getByText('1 pc a day')).toBeOnTheScreen();
});

test('a run-out date more than a year away is not named', async () => {
  await renderItem({ quantity: 400, dailyRate: 1 });

  expect(screen.getByText('In over a year')).toBeOnTheScreen();
});

test('on bills alone the forecast gives the next purchase', async () => {
  await renderItem({ nextPurchaseDate: getDateAfterDays(5), purchaseIntervalDays: 12 });

  expect(screen.getByText(formatWeekdayDate(getDateAfterDays(5)))).toBeOnTheScreen();
  expect(screen.getByText('Every 12 days')).toBeOnTheScreen();
});

test('the chart has a text alternative', async () => {
  const results = [buildStockEvent(), buildStockEvent({ id: 'earlier-event' })];
  apiMock.onGet(HISTORY_URL).reply(200, { results, next: null });

  await renderItem();

  expect(await screen.findByRole('img', { name: /6 pc is left today/ })).toBeOnTheScreen();
});

test.each([
  [{}, 'Rohan used 2 pc'],
  [{ source: 'recipe' }, 'Rohan cooked with 2 pc'],
  [{ countedQuantity: 6 }, 'Rohan checked the stock'],
  [{ kind: 'correction' }, 'Rohan corrected the amount'],
  [{ kind: 'correction', source: 'bill' }, 'Old stock finished'],
  [{ kind: 'purchase', source: 'bill', delta: 6, participantId: 'ananya' }, 'You bought 6 pc'],
] as const)('the event %j reads "%s"', async (fields, expectedText) => {
  apiMock.onGet(HISTORY_URL).reply(200, { results: [buildStockEvent(fields)], next: null });

  await renderItem();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a failed history loads on retry', async () => {
  apiMock.onGet(HISTORY_URL).reply(500);
  await renderItem();
  await screen.findByText("Couldn't load the history");
  apiMock.onGet(HISTORY_URL).reply(200, { results: [buildStockEvent()], next: null });

  await pressButton(/Couldn't load the history/);

  expect(await screen.findByText('Rohan used 2 pc')).toBeOnTheScreen();
});

test('an unreachable history says that it needs a connection', async () => {
  apiMock.onGet(HISTORY_URL).networkError();

  await renderItem();

  expect(await screen.findByText('The history will load when you reconnect')).toBeOnTheScreen();
});

test('the price history names the lowest price', async () => {
  apiMock.onGet('/prices/eggs').reply(200, [
    { expenseId: 'second', store: 'Blinkit', date: '2027-01-03', unit: 'pc', unitPricePaise: 900 },
    { expenseId: 'first', store: 'DMart', date: '2026-12-14', unit: 'pc', unitPricePaise: 750 },
  ]);

  await renderItem();

  expect(await screen.findByText('Lowest ₹7.50')).toBeOnTheScreen();
});

test.each([
  ['Use', { kind: 'use', delta: -4 }],
  ['Add', { kind: 'purchase', delta: 4 }],
])('%s records the chosen amount', async (buttonName, payload) => {
  await renderItem();
  await pressButton('Amount: 1 pc');
  await fillField('Amount in pc', '4');
  await pressButton('Save');

  await pressButton(buttonName);

  expect(await getQueuedOperations()).toMatchObject([{ payload }]);
});

test.each([
  [6, 'low'],
  [0, 'manual'],
])('with a low threshold of %i, "Add to cart" has the source %s', async (lowThreshold, source) => {
  await renderItem({ lowThreshold });

  await pressButton('Add to cart');

  expect(await getQueuedOperations()).toMatchObject([{ payload: { itemId: 'eggs', source } }]);
});

test('an item in the cart links to Cart', async () => {
  await renderItem();
  await pressButton('Add to cart');

  await pressButton('In your cart · View');

  expect(await screen.findByRole('checkbox', { name: 'Bought Eggs' })).toBeOnTheScreen();
});

test('Edit opens the item form', async () => {
  await renderItem();

  await pressButton('Edit item');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Eggs');
});

test('a confirmed deletion returns to a pantry without the item', async () => {
  await renderItem();
  await pressButton('Delete item');

  await pressButton('Delete');

  expect(await screen.findByText(/Your pantry is empty/)).toBeOnTheScreen();
});

test('an item that another member deleted says so', async () => {
  await renderItem({ isDeleted: true });

  expect(screen.getByText('This item has been deleted')).toBeOnTheScreen();
});
