import { buildItem } from '@/testing/fixtures';
import { POTATO } from '@/testing/pantryFixtures';

import { findItemByName, searchItems } from './itemSearch';

const ITEMS = [
  POTATO,
  buildItem(),
  buildItem({ id: 'bhujia', name: 'Aloo bhujia', brand: 'Haldiram' }),
  buildItem({ id: 'atta', name: 'Aashirvaad atta', brand: 'Aashirvaad' }),
  buildItem({ id: 'peanut-butter', name: 'Peanut butter' }),
];

test.each([
  ['POT', ['potato']],
  ['potatoes', ['potato']],
  ['आलू', ['potato']],
  ['aloo', ['bhujia', 'potato']],
  [' bhujia  haldi ', ['bhujia']],
  ['.*', []],
])('searching for "%s" finds %j', (text, expectedIds) => {
  expect(searchItems(ITEMS, text).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  ['aloo', 'potato'],
  ['Potatoes', 'potato'],
  ['egg', 'eggs'],
  ['atta', 'atta'],
  ['butter', undefined],
  ['', undefined],
])('the name "%s" identifies %s', (name, expectedId) => {
  expect(findItemByName(ITEMS, name)?.id).toBe(expectedId);
});

test('a shared alias identifies the most recently stocked item', () => {
  const items = [
    { ...POTATO, id: 'old', lastStockEventAt: '2026-11-01T00:00:00Z' },
    { ...POTATO, id: 'recent', lastStockEventAt: '2027-01-01T00:00:00Z' },
  ];

  expect(findItemByName(items, 'aloo')?.id).toBe('recent');
});
