import { formatQuantity, parseQuantity } from './quantity';

test.each([
  [0.8, 'kg', '800 g'],
  [1500, 'g', '1.5 kg'],
  [0, 'l', '0 L'],
  [6, 'pc', '6 pc'],
  [123_456.125, 'kg', '1,23,456.125 kg'],
] as const)('formatQuantity formats %d %s as %s', (quantity, unit, expected) => {
  expect(formatQuantity(quantity, unit)).toBe(expected);
});

test('parseQuantity reads three decimal places', () => {
  expect(parseQuantity('0.125')).toBe(0.125);
});

test('parseQuantity refuses a fourth decimal place', () => {
  expect(parseQuantity('0.1255')).toBeNull();
});
