import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { type IKeyboardState, useKeyboardState } from 'react-native-keyboard-controller';

import { mockReplica } from '@/testing/apiMock';
import { buildCartLine, buildItem } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/interactions';
import { POTATO } from '@/testing/pantryFixtures';
import { getQueuedOperations, renderTab } from '@/testing/renderApp';

function mockKeyboardVisibility(isVisible: boolean) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((select) => select?.({ isVisible } as IKeyboardState));
}

async function submitEntry(text: string) {
  await renderTab('Cart');
  await fillField('Add an item', text);
  await pressButton('Add to cart');
}

beforeEach(() => {
  mockKeyboardVisibility(false);
  mockReplica({ pantryItems: [POTATO, buildItem()], cartLines: [buildCartLine()] });
});

test('"2 kg aloo" adds two kilograms of the potato item', async () => {
  await submitEntry('2 kg aloo');

  expect(await getQueuedOperations()).toMatchObject([
    { payload: { itemId: 'potato', name: 'Potato', quantity: 2, unit: 'kg', source: 'manual' } },
  ]);
});

test('a chip completes a partial name and keeps the typed amount', async () => {
  await renderTab('Cart');
  await fillField('Add an item', '500 g pot');

  await pressButton('Potato');

  expect(await getQueuedOperations()).toMatchObject([
    { payload: { itemId: 'potato', quantity: 500, unit: 'g' } },
  ]);
});

test('an item that is in the cart is not added again', async () => {
  await submitEntry('eggs');

  expect(screen.getByText('Already in your cart')).toBeOnTheScreen();
  expect(await getQueuedOperations()).toEqual([]);
});

test('a typed amount replaces that of the existing line', async () => {
  await submitEntry('30 eggs');

  expect(await getQueuedOperations()).toMatchObject([
    { type: 'update_cart_line', payload: { id: 'eggs-line', quantity: 30 } },
  ]);
});

test.each([
  ['0 kg aloo', /Enter a quantity above 0/],
  ['-2 kg aloo', /Enter a quantity above 0/],
  ['1/0 kg aloo', /Enter a quantity above 0/],
  ['100000 kg aloo', /up to 99,999/],
  ['2 kg', /Add what to buy/],
])('"%s" is refused and kept', async (text, expectedMessage) => {
  await submitEntry(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue(text);
});

test('with the keyboard open, no banner, summary or footer displaces the field', async () => {
  mockKeyboardVisibility(true);
  await renderTab('Cart');

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByLabelText('Add an item')).toBeOnTheScreen();
  expect(screen.queryByText(/You're offline|item to buy|Order on/)).not.toBeOnTheScreen();
});
