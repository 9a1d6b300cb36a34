import { formatMoney, parseMoney, removeStaleGrouping } from './money';

test.each([
  [0, '₹0.00'],
  [33, '₹0.33'],
  [101_200, '₹1,012.00'],
  [100_000_000, '₹10,00,000.00'],
  [-3500, '−₹35.00'],
])('formatMoney formats %i paise as %s', (amountPaise, expected) => {
  expect(formatMoney(amountPaise)).toBe(expected);
});

test.each([
  ['1,00,000.50', 10_000_050],
  ['₹ 1,250', 125_000],
  ['Rs. 40/-', 4000],
  ['19.9', 1990],
  ['.5', 50],
])('parseMoney reads %s as %i paise', (text, expected) => {
  expect(parseMoney(text)).toBe(expected);
});

test.each(['', '.', 'abc', '-5', '1.234', '1,5', '1e3'])('parseMoney refuses "%s"', (text) => {
  expect(parseMoney(text)).toBeNull();
});

test.each([
  ['2,340', '2,34', '234'],
  ['2,340', '2,3400', '23400'],
  ['2,340', '2,340.5', '2,340.5'],
  ['1', '1,5', '1,5'],
  ['1,', '1,5', '1,5'],
])(
  'removeStaleGrouping turns the edit of %s to %s into %s',
  (previousText, editedText, expected) => {
    expect(removeStaleGrouping(previousText, editedText)).toBe(expected);
  },
);
