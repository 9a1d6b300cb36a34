import { buildItem } from '@/testing/fixtures';

import { groupItemsByCategory, listRunningLowItems } from './pantrySections';

test('sections follow the display order of categories', () => {
  const items = [buildItem({ category: 'other' }), buildItem({ category: 'staples' })];

  expect(groupItemsByCategory(items)).toMatchObject([
    { category: 'staples' },
    { category: 'other' },
  ]);
});

test('a section is sorted by name, ignoring case', () => {
  const items = [buildItem({ name: 'Milk' }), buildItem({ name: 'curd' })];

  expect(groupItemsByCategory(items)).toMatchObject([
    { items: [{ name: 'curd' }, { name: 'Milk' }] },
  ]);
});

test('low items are listed by days left, then those due to be bought, then finished ones', () => {
  const items = [
    buildItem({ id: 'finished', quantity: 0 }),
    buildItem({ id: 'due', nextPurchaseDate: '2027-01-19', purchaseIntervalDays: 12 }),
    buildItem({ id: 'three-days', dailyRate: 2 }),
    buildItem({ id: 'one-day', dailyRate: 6 }),
    buildItem({ id: 'six-days', dailyRate: 1 }),
  ];

  const lowItems = listRunningLowItems(items, '2027-01-18');

  expect(lowItems.map(({ id }) => id)).toEqual(['one-day', 'three-days', 'due', 'finished']);
});
