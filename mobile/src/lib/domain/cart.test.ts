import { buildCartLine, buildItem } from '@/testing/fixtures';
import { POTATO } from '@/testing/pantryFixtures';

import { buildEntryLine, estimateCart, linkCartEntry } from './cart';

const ITEM_BY_ID = { potato: { ...POTATO, lastPricePaise: 9000, lastPriceQuantity: 3 } };

test('an entry without an amount gets the usual purchase of its item', () => {
  const line = buildEntryLine(linkCartEntry('aloo', [POTATO]));

  expect(line).toMatchObject({ itemId: 'potato', quantity: 3, unit: 'kg' });
});

test('an unknown name becomes one piece without an item', () => {
  const line = buildEntryLine(linkCartEntry('candles', [POTATO]));

  expect(line).toEqual({ name: 'candles', quantity: 1, unit: 'pc', source: 'manual' });
});

test("a number in an item's own name is not an amount", () => {
  const item = buildItem({ name: '5 Star' });

  expect(linkCartEntry('5 star', [item])).toMatchObject({ item, amount: null });
});

test("the estimate converts a line to the unit of its item's last price", () => {
  const lines = [buildCartLine({ itemId: 'potato', quantity: 500, unit: 'g' })];

  expect(estimateCart(lines, ITEM_BY_ID)).toEqual({ totalPaise: 1500, pricedLineCount: 1 });
});

test('the estimate omits lines without an item or a convertible unit', () => {
  const lines = [buildCartLine({ itemId: null }), buildCartLine({ itemId: 'potato', unit: 'pc' })];

  expect(estimateCart(lines, ITEM_BY_ID)).toEqual({ totalPaise: 0, pricedLineCount: 0 });
});
