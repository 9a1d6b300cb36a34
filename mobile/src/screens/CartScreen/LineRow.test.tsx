import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { CartLine, PantryItem } from '@/api/generated';
import { mockReplica } from '@/testing/apiMock';
import { buildCartLine } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/interactions';
import { POTATO } from '@/testing/pantryFixtures';
import { getQueuedOperations, renderTab } from '@/testing/renderApp';

const TICK = { type: 'update_cart_line', payload: { id: 'line', status: 'bought' } };
const UNTICK = { type: 'update_cart_line', payload: { id: 'line', status: 'open' } };

async function renderLine(
  lineFields: Partial<CartLine> = {},
  itemFields: Partial<PantryItem> = {},
) {
  const line = buildCartLine({
    id: 'line',
    itemId: 'potato',
    name: 'Potato',
    quantity: 2,
    unit: 'kg',
  });
  mockReplica({
    pantryItems: [{ ...POTATO, ...itemFields }],
    cartLines: [{ ...line, ...lineFields }],
  });
  await renderTab('Cart');
}

async function toggleLine() {
  await userEvent.press(screen.getByRole('checkbox'));
}

async function closeSheetWith(buttonName: string) {
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryAllByLabelText('Quantity').length).toBe(0));
}

describe('ticking', () => {
  test('marks the line bought', async () => {
    await renderLine();

    await toggleLine();

    expect(await screen.findByText('2 kg added to pantry')).toBeOnTheScreen();
  });

  test('is reverted by Undo', async () => {
    await renderLine();
    await toggleLine();

    await pressButton('Undo');

    expect(await getQueuedOperations()).toMatchObject([TICK, UNTICK]);
  });

  test('pieces of a weighed item saves their size first', async () => {
    await renderLine({ unit: 'pc' });
    await toggleLine();

    await fillField('Size of one piece', '150');
    await closeSheetWith('Save');

    expect(await getQueuedOperations()).toMatchObject([
      { type: 'update_item', payload: { id: 'potato', packSize: { quantity: 150, unit: 'g' } } },
      TICK,
    ]);
  });

  test('pieces of a known size asks nothing', async () => {
    await renderLine({ unit: 'pc' }, { packSize: { quantity: 150, unit: 'g' } });

    await toggleLine();

    expect(await getQueuedOperations()).toMatchObject([TICK]);
  });

  test('a volume of a weighed item is refused with the reason', async () => {
    await renderLine({ unit: 'ml' });
    await toggleLine();

    await pressButton('Save');

    expect(screen.getByText(/can't be converted to ml/)).toBeOnTheScreen();
    expect(await getQueuedOperations()).toEqual([]);
  });
});

describe('a bought line', () => {
  test('is reopened by unticking', async () => {
    await renderLine({ status: 'bought' });

    await toggleLine();

    expect(await getQueuedOperations()).toMatchObject([UNTICK]);
  });

  test('is removed by Clear', async () => {
    await renderLine({ status: 'bought' });

    await pressButton('Clear bought items');

    expect(await screen.findByText(/Suggestions appear here/)).toBeOnTheScreen();
  });

  test('without an item can be stocked as a new one', async () => {
    await renderLine({ status: 'bought', itemId: null, name: 'Kokum' });

    await pressButton('Add Kokum to pantry');

    expect(await screen.findByText('2 kg added to pantry')).toBeOnTheScreen();
  });

  test('without an item is stocked into an item that has its name', async () => {
    await renderLine({ status: 'bought', itemId: null, name: 'Aloo' });

    await pressButton('Add Aloo to pantry');

    expect(await getQueuedOperations()).toMatchObject([
      { type: 'stock_cart_line', payload: { itemId: 'potato' } },
    ]);
  });
});

describe('editing', () => {
  beforeEach(async () => {
    await renderLine();
    await pressButton(/^Potato/);
  });

  test('sends only the changed amount', async () => {
    await fillField('Quantity', '5');

    await closeSheetWith('Save');

    const payloads = (await getQueuedOperations()).map(({ payload }) => payload);
    expect(payloads).toEqual([{ id: 'line', quantity: 5, unit: 'kg' }]);
  });

  test('refuses a quantity of zero', async () => {
    await fillField('Quantity', '0');

    await pressButton('Save');

    expect(await screen.findByText(/Enter a quantity above 0/)).toBeOnTheScreen();
  });

  test('asks before discarding typed text', async () => {
    await fillField('Name', 'Baby potato');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('Undo after Remove adds the line again', async () => {
    await closeSheetWith('Remove');

    await pressButton('Undo');

    expect(await getQueuedOperations()).toMatchObject([
      { type: 'delete_cart_line', payload: { id: 'line' } },
      { type: 'create_cart_line', payload: { itemId: 'potato', quantity: 2, unit: 'kg' } },
    ]);
  });
});
