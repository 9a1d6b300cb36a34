import { screen, userEvent } from '@testing-library/react-native';

import { mockReplica } from '@/testing/apiMock';
import { buildCartLine, buildItem } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/interactions';
import { getDateAfterDays, POTATO } from '@/testing/pantryFixtures';
import { getQueuedOperations, renderTab } from '@/testing/renderApp';

test('an empty pantry asks for a bill', async () => {
  await renderTab('Pantry');

  expect(screen.getByText('Your pantry is empty — scan a bill to start')).toBeOnTheScreen();
});

test.each([
  ['its days left', { dailyRate: 1 }, /6 days/],
  ['that it is learning', {}, /learning/],
  ['that it is finished', { quantity: 0 }, /Finished/],
  ['that it is at its low threshold', { lowThreshold: 6 }, /Low/],
  [
    'that a purchase is due',
    { nextPurchaseDate: getDateAfterDays(1), purchaseIntervalDays: 9 },
    /Buy soon/,
  ],
  ['a near best-before date', { bestBeforeDate: getDateAfterDays(2) }, /Use by/],
  ['a past best-before date', { bestBeforeDate: getDateAfterDays(-1) }, /Past its date/],
])("an item's row shows %s", async (_description, fields, expectedText) => {
  mockReplica({ pantryItems: [buildItem(fields)] });

  await renderTab('Pantry');

  // A low item's card in the strip precedes its row.
  const row = screen.getAllByRole('button', { name: 'Eggs' }).at(-1);
  expect(row).toHaveTextContent(expectedText);
});

test('a use takes at most what is in stock', async () => {
  mockReplica({ pantryItems: [{ ...POTATO, quantity: 0.1 }] });
  await renderTab('Pantry');

  await pressButton('Use 100 g of Potato');

  expect(await getQueuedOperations()).toMatchObject([{ payload: { delta: -0.1, unit: 'kg' } }]);
});

test('"Add all to cart" adds the low items that are not in the cart', async () => {
  mockReplica({
    pantryItems: [buildItem({ lowThreshold: 6 }), { ...POTATO, dailyRate: 1 }],
    cartLines: [buildCartLine()],
  });
  await renderTab('Pantry');

  await pressButton('Add all to cart');

  expect(await getQueuedOperations()).toMatchObject([
    { type: 'create_cart_line', payload: { itemId: 'potato', quantity: 3, source: 'low' } },
  ]);
});

describe('with eggs and potatoes', () => {
  beforeEach(async () => {
    mockReplica({ pantryItems: [buildItem(), POTATO] });
    await renderTab('Pantry');
  });

  test('a chip leaves only its category', async () => {
    await userEvent.press(screen.getByRole('radio', { name: 'Produce' }));

    expect(screen.getByRole('heading', { name: 'Produce' })).toBeOnTheScreen();
    expect(screen.queryByText('Eggs')).not.toBeOnTheScreen();
  });

  test('a search finds an item by its alias', async () => {
    await fillField('Search the pantry', 'aloo');

    expect(screen.getByText('Potato')).toBeOnTheScreen();
    expect(screen.queryByText('Eggs')).not.toBeOnTheScreen();
  });

  test('a search without results can be added to the cart', async () => {
    await fillField('Search the pantry', 'kokum');

    await pressButton('Add to cart');

    expect(await getQueuedOperations()).toMatchObject([{ payload: { name: 'kokum' } }]);
  });

  test('a search without results prefills Add Item', async () => {
    await fillField('Search the pantry', 'kokum');

    await pressButton('Add kokum to pantry');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('kokum');
  });

  test('a use shows at once, marked as pending', async () => {
    await pressButton('Use 1 pc of Eggs');

    expect(await screen.findByText('5 pc')).toBeOnTheScreen();
    expect(screen.getByLabelText('Waiting to sync')).toBeOnTheScreen();
  });

  test('Undo voids the use', async () => {
    await pressButton('Use 1 pc of Eggs');

    await pressButton('Undo');

    const [use, undo] = await getQueuedOperations();
    expect(undo).toMatchObject({ type: 'void_stock_event', reversal: { delta: 1 } });
    expect(use).toMatchObject({ payload: undo?.payload });
  });

  test('the "+" sheet opens Add Item', async () => {
    await pressButton('Add to pantry');

    await pressButton(/Add Manually/);

    expect(await screen.findByRole('heading', { name: 'Add Item' })).toBeOnTheScreen();
  });
});
