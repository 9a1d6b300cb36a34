import { getSpendingChange } from './insights';

test.each([
  [11_300, 10_000, { direction: 'more', percent: 13 }],
  [5000, 10_000, { direction: 'less', percent: 50 }],
  [0, 10_000, { direction: 'less', percent: 100 }],
  [10_001, 10_000, { direction: 'more', percent: 0 }],
  [10_000, 10_000, { direction: 'same' }],
  [10_000, 0, { direction: 'new' }],
])('%i paise after %i is %j', (totalPaise, previousTotalPaise, expected) => {
  expect(getSpendingChange({ totalPaise, previousTotalPaise })).toEqual(expected);
});
