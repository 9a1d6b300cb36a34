import { formatFraction, formatIngredientAmount } from './nutrition';

test.each([
  [0.03, '⅛'],
  [0.33, '⅓'],
  [1.5, '1½'],
  [1.98, '2'],
  [3, '3'],
])('formatFraction(%d) is %s', (amount, expected) => {
  expect(formatFraction(amount)).toBe(expected);
});

test.each([
  [0.5, 'cup', 60, '½ cup · 60 g'],
  [1.5, 'cup', 370.8, '1½ cups · 371 g'],
  [1, 'pinch', 0.05, '1 pinch · 0.05 g'],
  [2, 'tsp', 9.2, '2 tsp · 9.2 g'],
  [1500, null, 1500, '1.5 kg'],
] as const)('%d %s of %d g is formatted as %s', (amount, measure, grams, expected) => {
  expect(formatIngredientAmount({ amount, measure, grams, note: '' })).toBe(expected);
});
