import { buildItem } from '@/testing/fixtures';

import { isProbablyFinished, isPurchaseDue } from './purchaseInterval';

const TODAY = '2027-01-18';

test.each([
  ['2027-01-22', false],
  ['2027-01-21', true],
  ['2027-01-08', true],
  ['2027-01-07', false],
])('isPurchaseDue of a 10-day item that is due on %s is %s', (nextPurchaseDate, expected) => {
  const item = buildItem({ nextPurchaseDate, purchaseIntervalDays: 10 });

  expect(isPurchaseDue(item, TODAY)).toBe(expected);
});

test('a 2-day item is not due on the day of its purchase', () => {
  const item = buildItem({ nextPurchaseDate: '2027-01-20', purchaseIntervalDays: 2 });

  expect(isPurchaseDue(item, TODAY)).toBe(false);
});

test.each([
  ['logged use', 1, false],
  ['stock checks', null, true],
])('isPurchaseDue with a daily rate from %s', (_source, usualUseQuantity, expected) => {
  const fields = { nextPurchaseDate: TODAY, purchaseIntervalDays: 10, dailyRate: 0.1 };

  expect(isPurchaseDue(buildItem({ ...fields, usualUseQuantity }), TODAY)).toBe(expected);
});

test.each([
  ['half of its interval has passed', { lastPurchaseDate: '2027-01-08' }, true],
  ['less than half of its interval has passed', { lastPurchaseDate: '2027-01-09' }, false],
  ['a use was logged yesterday', { usualUseQuantity: 1 }, false],
  [
    'no use has been logged for 10 days',
    { usualUseQuantity: 1, lastStockEventAt: '2027-01-08T12:00:00' },
    true,
  ],
])('isProbablyFinished of a 20-day item when %s', (_description, fields, expected) => {
  const item = buildItem({
    purchaseIntervalDays: 20,
    lastPurchaseDate: '2026-12-29',
    lastStockEventAt: '2027-01-17T12:00:00',
    ...fields,
  });

  expect(isProbablyFinished(item, TODAY)).toBe(expected);
});

test.each([
  ['2027-01-13', true],
  ['2027-01-14', false],
])('isProbablyFinished of an item that was bought once, on %s, is %s', (date, expected) => {
  const item = buildItem({ lastPurchaseDate: date, lastStockEventAt: `${date}T12:00:00` });

  expect(isProbablyFinished(item, TODAY)).toBe(expected);
});
