import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { Category, type PantryItem } from '@/api/generated';

import { getDaysLeft, isLow } from './forecast';
import { isPurchaseDue } from './purchaseInterval';

export interface PantrySection<Item> {
  category: Category;
  items: Item[];
}

/** Returns the categories that have items, in display order, each sorted by name. */
export function groupItemsByCategory<Item extends PantryItem>(
  items: Item[],
): PantrySection<Item>[] {
  const itemsByCategory = groupBy(items, (item) => item.category);
  return Object.values(Category)
    .filter((category) => category in itemsByCategory)
    .map((category) => ({
      category,
      items: sortBy(itemsByCategory[category], (item) => item.name.toLowerCase()),
    }));
}

/** Returns the items that are low or due to be bought: by days left, with finished ones last. */
export function listRunningLowItems(items: PantryItem[], today: string): PantryItem[] {
  return sortBy(
    items.filter((item) => isLow(item) || isPurchaseDue(item, today)),
    [(item) => item.quantity === 0, (item) => getDaysLeft(item) ?? Infinity, 'name'],
  );
}
