import { buildItem } from '@/testing/fixtures';

import { getLevelQuantities, listDueCheckItems, listStalestItems } from './stockCheck';

test('a requested item is due until it is counted or finished', () => {
  const stockCheckRequestedAt = '2027-01-18T03:30:00Z';
  const items = [
    buildItem({ id: 'due', stockCheckRequestedAt, lastCountedAt: '2027-01-17T00:00:00Z' }),
    buildItem({ id: 'counted', stockCheckRequestedAt, lastCountedAt: '2027-01-19T00:00:00Z' }),
    buildItem({ id: 'finished', stockCheckRequestedAt, quantity: 0 }),
    buildItem({ id: 'unrequested' }),
  ];

  expect(listDueCheckItems(items)).toMatchObject([{ id: 'due' }]);
});

test('an unscheduled check omits an item counted within a day', () => {
  const items = [buildItem({ lastCountedAt: '2027-01-18T01:00:00Z' }), buildItem({ id: 'stale' })];

  expect(listStalestItems(items, Date.parse('2027-01-18T12:00:00Z'))).toMatchObject([
    { id: 'stale' },
  ]);
});

test.each([
  [{ quantity: 2, unit: 'kg' }, 1],
  [{ quantity: 20, unit: 'kg', usualPurchaseQuantity: 5 }, 2.5],
  [{ quantity: 5, unit: 'pc' }, 2],
  [{ quantity: 1, unit: 'pc' }, 0.5],
] as const)('"Some" of %j is %d', (fields, expected) => {
  expect(getLevelQuantities(buildItem(fields)).some).toBe(expected);
});
