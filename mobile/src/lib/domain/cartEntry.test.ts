import { parseCartEntry } from './cartEntry';

test.each([
  ['2 kg aloo', 'aloo', 2, 'kg'],
  ['  2KG   Aloo ', 'Aloo', 2, 'kg'],
  ['dahi 500 g', 'dahi', 500, 'g'],
  ['Toor dal - 1,000gms.', 'Toor dal', 1000, 'g'],
  ['Milk, 2 L', 'Milk', 2, 'l'],
  ['1.5 litres of milk', 'milk', 1.5, 'l'],
  ['1/2 kg tomato', 'tomato', 0.5, 'kg'],
  ['1 1/2 kg onion', 'onion', 1.5, 'kg'],
  ['aadha kilo pyaz', 'pyaz', 0.5, 'kg'],
  ['२ किलो आलू', 'आलू', 2, 'kg'],
  ['half dozen bananas', 'bananas', 6, 'pc'],
  ['2 packets maggi', 'maggi', 2, 'pc'],
  ['2 lemons', 'lemons', 2, 'pc'],
  ['eggs x12', 'eggs', 12, 'pc'],
  ['Parle G 3', 'Parle G', 3, 'pc'],
  ['7 Up 750 ml', '7 Up', 750, 'ml'],
])('"%s" is %s, %d %s', (text, name, quantity, unit) => {
  expect(parseCartEntry(text)).toEqual({ name, amount: { quantity, unit } });
});

test.each(['Parle-G', 'Maggi 2 minute noodles', '50-50 biscuits', 'vitamin B12'])(
  '"%s" has no amount',
  (text) => {
    expect(parseCartEntry(text)).toEqual({ name: text, amount: null });
  },
);

test('an amount alone has no name', () => {
  expect(parseCartEntry('2 kg').name).toBe('');
});

test('a decimal comma is malformed rather than read as a group separator', () => {
  expect(parseCartEntry('1,5 kg aloo').amount?.quantity).toBeNaN();
});
