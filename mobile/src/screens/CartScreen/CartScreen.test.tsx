import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { mockReplica } from '@/testing/apiMock';
import { buildCartLine, buildItem } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { buildSuggestion } from '@/testing/pantryFixtures';
import { getQueuedOperations, renderTab } from '@/testing/renderApp';

const FOIL_LINE = buildCartLine({ id: 'foil-line', name: 'Foil', itemId: null, quantity: 1 });

test('an empty cart has nothing to buy or order', async () => {
  await renderTab('Cart');

  expect(screen.getByText('Nothing to buy')).toBeOnTheScreen();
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

  test('"Add all" includes the collapsed ones', async () => {
    await pressButton('Add all');

    expect(await screen.findAllByRole('checkbox')).toHaveLength(5);
  });

  test('"Show more" lists the collapsed ones', async () => {
    await pressButton('Show 2 more');

    expect(screen.getAllByRole('button', { name: /^Dismiss/ })).toHaveLength(5);
  });

  test('a dismissal is queued', async () => {
    await pressButton('Dismiss Item 1');

    expect(await getQueuedOperations()).toMatchObject([
      { type: 'dismiss_suggestion', payload: { itemId: 'item-1' } },
    ]);
  });
});
