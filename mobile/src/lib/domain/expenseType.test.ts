import { inferExpenseType } from './expenseType';

test.each([
  ['March RENT', 'rent'],
  ['Scooter rent', 'transport'],
  ['Swiggy Instamart', 'groceries'],
  ['Dinner, with dessert', 'food_out'],
  ['बिजली का बिल', 'utilities'],
  ['Gift for parents', 'other'],
  ['', 'other'],
])('the title "%s" suggests %s', (title, expected) => {
  expect(inferExpenseType(title)).toBe(expected);
});
