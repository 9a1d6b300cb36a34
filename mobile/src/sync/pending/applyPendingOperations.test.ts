import type { SyncChanges } from '@/api/generated';
import { createEntry, type OperationDraft } from '@/sync/outbox';
import { mergeChanges } from '@/sync/replica';
import { buildCartLine, buildChanges, buildItem } from '@/testing/fixtures';
import { buildStatusOperation, buildUseOperation } from '@/testing/operations';

import { applyPendingOperations } from '.';

const SIX_EGGS = { pantryItems: [buildItem()] };
const TWELVE_EGGS_IN_CART = { ...SIX_EGGS, cartLines: [buildCartLine()] };
const ADD_EGGS_TO_CART: OperationDraft = {
  type: 'create_cart_line',
  payload: {
    id: 'new-line',
    itemId: 'eggs',
    name: 'Eggs',
    quantity: 6,
    unit: 'pc',
    source: 'forecast',
  },
};

function applyDrafts(rows: Partial<SyncChanges>, ...drafts: OperationDraft[]) {
  const replica = mergeChanges(null, buildChanges(rows));
  return applyPendingOperations(
    replica,
    drafts.map((draft) => createEntry(replica, draft)),
  );
}

test('0.3 kg with 0.1 used three times is exactly 0', () => {
  const use = buildUseOperation(0.1, 'kg');

  const replica = applyDrafts(
    { pantryItems: [buildItem({ quantity: 0.3, unit: 'kg' })] },
    use,
    use,
    use,
  );

  expect(replica.pantryItems.eggs.quantity).toBe(0);
});

test('a new item shows the image of its catalog product', () => {
  const replica = applyDrafts(
    {},
    {
      type: 'create_item',
      payload: { id: 'ghee', name: 'Ghee', category: 'dairy', quantity: 1, unit: 'l' },
      imageUrl: '/images/products/ghee.webp',
    },
  );

  expect(replica.pantryItems.ghee.imageUrl).toBe('/images/products/ghee.webp');
});

test('a use never takes the quantity below zero', () => {
  expect(applyDrafts(SIX_EGGS, buildUseOperation(10)).pantryItems.eggs.quantity).toBe(0);
});

test('a voided event is reversed', () => {
  const replica = applyDrafts(SIX_EGGS, buildUseOperation(2), {
    type: 'void_stock_event',
    payload: { id: 'event' },
    reversal: { itemId: 'eggs', delta: 2 },
  });

  expect(replica.pantryItems.eggs.quantity).toBe(6);
});

test('a counted quantity replaces the recorded one', () => {
  const replica = applyDrafts(SIX_EGGS, {
    type: 'create_stock_event',
    payload: { id: 'event', itemId: 'eggs', kind: 'correction', countedQuantity: 9 },
  });

  expect(replica.pantryItems.eggs.quantity).toBe(9);
});

test('ticking a line twice adds its quantity once', () => {
  const tick = buildStatusOperation('eggs-line', 'bought');

  expect(applyDrafts(TWELVE_EGGS_IN_CART, tick, tick).pantryItems.eggs.quantity).toBe(18);
});

test('unticking a line takes its quantity back', () => {
  const replica = applyDrafts(
    TWELVE_EGGS_IN_CART,
    buildStatusOperation('eggs-line', 'bought'),
    buildStatusOperation('eggs-line', 'open'),
  );

  expect(replica.pantryItems.eggs.quantity).toBe(6);
});

test('two 500 g packs add 1 to an item kept in kg', () => {
  const item = buildItem({ quantity: 0, unit: 'kg', packSize: { quantity: 500, unit: 'g' } });

  const replica = applyDrafts(
    { pantryItems: [item], cartLines: [buildCartLine({ quantity: 2 })] },
    buildStatusOperation('eggs-line', 'bought'),
  );

  expect(replica.pantryItems.eggs.quantity).toBe(1);
});

test('an item gets no second open line', () => {
  expect(Object.keys(applyDrafts(TWELVE_EGGS_IN_CART, ADD_EGGS_TO_CART).cartLines)).toEqual([
    'eggs-line',
  ]);
});

test('a tick reaches the line that the server merged its line into', () => {
  const tick = createEntry(
    applyDrafts(SIX_EGGS, ADD_EGGS_TO_CART),
    buildStatusOperation('new-line', 'bought'),
  );

  const replica = applyPendingOperations(applyDrafts(TWELVE_EGGS_IN_CART), [tick]);

  expect(replica.cartLines['eggs-line'].status).toBe('bought');
});

test('changing the unit converts the quantity and the rate', () => {
  const item = buildItem({ quantity: 1.5, unit: 'kg', dailyRate: 0.25 });

  const replica = applyDrafts(
    { pantryItems: [item] },
    { type: 'update_item', payload: { id: 'eggs', unit: 'g' } },
  );

  expect(replica.pantryItems.eggs).toMatchObject({ quantity: 1500, dailyRate: 250 });
});

test("a deleted item's line stays in the cart without an item", () => {
  const replica = applyDrafts(TWELVE_EGGS_IN_CART, {
    type: 'delete_item',
    payload: { id: 'eggs' },
  });

  expect(replica.cartLines['eggs-line'].itemId).toBeNull();
});

test('an item that no operation names keeps its identity', () => {
  const milk = buildItem({ id: 'milk' });

  const replica = applyDrafts({ pantryItems: [buildItem(), milk] }, buildUseOperation());

  expect(replica.pantryItems.milk).toBe(milk);
});
