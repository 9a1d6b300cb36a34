import { buildItem } from '@/testing/fixtures';

import { getUseStep } from './stockAmounts';

test.each([
  [12, 'pc', 1],
  [5, 'kg', 0.25],
  [1, 'l', 0.1],
  [100, 'g', 10],
  [2, 'g', 1],
] as const)('an item bought as %d %s has a step of %d', (usualPurchaseQuantity, unit, expected) => {
  expect(getUseStep(buildItem({ usualPurchaseQuantity, unit }))).toBe(expected);
});

test('the usual use replaces the default step', () => {
  expect(getUseStep(buildItem({ usualUseQuantity: 2 }))).toBe(2);
});
