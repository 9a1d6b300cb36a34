import { buildItem } from '@/testing/fixtures';

import { getBestBeforeWarningDays, getDaysLeft, getDaysLeftTone, isLow } from './forecast';

const TODAY = '2027-01-18';

test.each([
  { quantity: 10, dailyRate: 1, expected: 10 },
  { quantity: 5, dailyRate: 2, expected: 2 },
  { quantity: 0.3, dailyRate: 0.1, expected: 3 },
  { quantity: 5, dailyRate: null, expected: null },
])('$quantity at $dailyRate a day lasts $expected days', ({ expected, ...fields }) => {
  expect(getDaysLeft(buildItem(fields))).toBe(expected);
});

test.each([
  [3, 'danger'],
  [4, 'warning'],
  [7, 'warning'],
  [8, 'neutral'],
])('%i days left has the tone %s', (daysLeft, expected) => {
  expect(getDaysLeftTone(daysLeft)).toBe(expected);
});

test.each([
  [{ quantity: 2, lowThreshold: 2 }, true],
  [{ quantity: 3, lowThreshold: 2 }, false],
  [{ quantity: 3, dailyRate: 1 }, true],
  [{ quantity: 4, dailyRate: 1 }, false],
])('isLow of %j is %s', (fields, expected) => {
  expect(isLow(buildItem(fields))).toBe(expected);
});

test.each([
  [{ bestBeforeDate: '2027-01-22' }, null],
  [{ bestBeforeDate: '2027-01-21' }, 3],
  [{ bestBeforeDate: '2027-01-17' }, -1],
  [{ bestBeforeDate: '2027-01-17', quantity: 0 }, null],
])('the best-before warning of %j is %s', (fields, expected) => {
  expect(getBestBeforeWarningDays(buildItem(fields), TODAY)).toBe(expected);
});
