import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { mockReplica } from '@/testing/apiMock';
import { buildCartLine, buildItem } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { buildSuggestion, getDateAfterDays } from '@/testing/pantryFixtures';
import { getQueuedOperations, renderTab } from '@/testing/renderApp';

const FOIL_LINE = buildCartLine({ id: 'foil-line', name: 'Foil', itemId: null, quantity: 1 });

test('an empty cart has nothing to buy or order', async () => {
  await renderTab('Cart');

  expect(screen.getByText('Nothing to buy')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Order on…' })).not.toBeOnTheScreen();
});

test('ordering is not offered offline', async () => {
  mockReplica({ cartLines: [FOIL_LINE] });
  await renderTab('Cart');

  await act(async () => onlineManager.setOnline(false));

  expect(screen.queryByRole('button', { name: 'Order on…' })).not.toBeOnTheScreen();
});

test('the estimate says how many lines it covers', async () => {
  mockReplica({
    pantryItems: [buildItem({ lastPricePaise: 4800, lastPriceQuantity: 6 })],
    cartLines: [buildCartLine(), FOIL_LINE],
  });

  await renderTab('Cart');

  expect(screen.getByText('₹96.00')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 items, at the prices you last paid')).toBeOnTheScreen();
});

test('sharing sends the open lines as text', async () => {
  mockReplica({ cartLines: [buildCartLine(), { ...FOIL_LINE, status: 'bought' }] });
  const { shareText } = await renderTab('Cart');

  await pressButton('Share the list');

  expect(shareText).toHaveBeenCalledWith('Shopping list\n• Eggs, 12 pc');
});

test.each([
  [{ reason: 'runs_out' }, 'Runs out in 6 days'],
  [{ reason: 'low' }, 'Running low'],
  [{ reason: 'purchase_due', purchaseIntervalDays: 12 }, 'You buy this about every 12 days'],
] as const)('the suggestion %j says "%s"', async (fields, expectedText) => {
  mockReplica({
    pantryItems: [buildItem({ dailyRate: 1 })],
    suggestions: [buildSuggestion(fields)],
  });

  await renderTab('Cart');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the lines to buy come before the suggestions', async () => {
  mockReplica({
    pantryItems: [buildItem()],
    cartLines: [FOIL_LINE],
    suggestions: [buildSuggestion()],
  });

  await renderTab('Cart');

  const [firstHeading] = screen.getAllByRole('heading', { name: /To buy|Suggestions/ });
  expect(firstHeading).toHaveTextContent('To buy');
});

test('a weekly item is not suggested again on the day of its purchase', async () => {
  mockReplica({
    pantryItems: [buildItem({ lastPurchaseDate: getDateAfterDays(0) })],
    suggestions: [buildSuggestion({ reason: 'purchase_due', purchaseIntervalDays: 7 })],
  });

  await renderTab('Cart');

  expect(screen.queryByText('Eggs')).not.toBeOnTheScreen();
});

describe('after 12 eggs are bought', () => {
  const cartLines = [buildCartLine({ status: 'bought', boughtAt: '2027-01-05T10:00:00Z' })];
  const eggs = buildItem({ quantity: 18, lastStockEventAt: '2027-01-05T10:00:00Z' });

  test('finishing the old stock names the bought line', async () => {
    mockReplica({ pantryItems: [eggs], cartLines });
    await renderTab('Cart');

    await pressButton(/^Old stock finished/);
    await pressButton('All finished');

    expect(await getQueuedOperations()).toMatchObject([
      { type: 'finish_old_stock', payload: { id: cartLines[0].id } },
    ]);
  });

  test('the question closes before the answer has synced', async () => {
    mockReplica({ pantryItems: [eggs], cartLines });
    await renderTab('Cart');

    await pressButton(/^Old stock finished/);
    await pressButton('All finished');

    expect(screen.queryByRole('button', { name: /^Old stock finished/ })).not.toBeOnTheScreen();
  });

  test.each([
    ['there was no old stock', { quantity: 12 }],
    ['their use is logged', { usualUseQuantity: 2 }],
    ['their stock has changed since', { lastStockEventAt: '2027-01-06T10:00:00Z' }],
  ])('nothing is asked when %s', async (_description, fields) => {
    mockReplica({ pantryItems: [{ ...eggs, ...fields }], cartLines });

    await renderTab('Cart');

    expect(screen.queryByText('Old stock finished?')).not.toBeOnTheScreen();
  });
});

describe('with five suggestions', () => {
  beforeEach(async () => {
    const pantryItems = times(5, (index) =>
      buildItem({ id: `item-${index}`, name: `Item ${index}` }),
    );
    mockReplica({
      pantryItems,
      suggestions: pantryItems.map(({ id }) => buildSuggestion({ itemId: id })),
    });
    await renderTab('Cart');
  });

  test('a tap adds the usual quantity as a forecast line', async () => {
    await pressButton(/^Add Item 0 to cart/);

    expect(await getQueuedOperations()).toMatchObject([
      { type: 'create_cart_line', payload: { itemId: 'item-0', quantity: 12, source: 'forecast' } },
    ]);
  });

  test('"Add all" adds a line for each', async () => {
    await pressButton('Add all');

    expect(await screen.findAllByRole('checkbox')).toHaveLength(5);
  });

  test('a dismissal is queued', async () => {
    await pressButton('Dismiss Item 1');

    expect(await getQueuedOperations()).toMatchObject([
      { type: 'dismiss_suggestion', payload: { itemId: 'item-1' } },
    ]);
  });
});
