import { buildItem } from '@/testing/fixtures';
import { buildStockEvent } from '@/testing/pantryFixtures';

import { buildStockSeries } from './stockSeries';

const NOW_MS = Date.parse('2027-01-18');

function buildPurchase(at: string, quantityAfter = 12) {
  return buildStockEvent({ kind: 'purchase', at, quantityAfter });
}

test('a purchase is a step up from the previous quantity', () => {
  const events = [
    buildPurchase('2027-01-10'),
    buildStockEvent({ at: '2027-01-08', quantityAfter: 2 }),
  ];

  const { history } = buildStockSeries(buildItem(), events, NOW_MS);

  expect(history.map((point) => point.quantity)).toEqual([2, 2, 12, 6]);
});

test('the history starts at the purchase before the last', () => {
  const events = ['2027-01-10', '2026-12-10', '2026-11-10'].map((at) => buildPurchase(at));

  const { history } = buildStockSeries(buildItem(), events, NOW_MS);

  expect(history[0]?.timeMs).toBe(Date.parse('2026-12-10'));
});

test('the projection reaches zero on the run-out day', () => {
  const { projection } = buildStockSeries(buildItem({ dailyRate: 2 }), [], NOW_MS);

  expect(projection).toEqual({ timeMs: Date.parse('2027-01-21'), quantity: 0 });
});

test('a distant run-out day is projected for 60 days', () => {
  const { projection } = buildStockSeries(buildItem({ quantity: 120, dailyRate: 1 }), [], NOW_MS);

  expect(projection).toEqual({ timeMs: Date.parse('2027-03-19'), quantity: 60 });
});

test('a learning item has no projection', () => {
  expect(buildStockSeries(buildItem(), [], NOW_MS).projection).toBeNull();
});
