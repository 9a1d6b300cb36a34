import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import type { PantryItem } from '@/api/generated';

/** Returns the items whose name, brand or aliases contain every word of `text`, names first. */
export function searchItems<Item extends PantryItem>(items: Item[], text: string): Item[] {
  const words = text.trim().toLowerCase().split(/\s+/).map(removePluralSuffix);
  const matches = items.filter((item) => {
    const itemText = [item.name, item.brand, ...item.aliases].join(' ').toLowerCase();
    return words.every((word) => itemText.includes(word));
  });
  return sortBy(matches, (item) => !words.every((word) => item.name.toLowerCase().includes(word)));
}

/** Reduces eggs, tomatoes and chillies to their singulars. Words under four letters are kept. */
function removePluralSuffix(text: string): string {
  return text.length < 4 ? text : text.replace(/([oi])es$|s$/, '$1');
}

/** Returns a key that is equal for names that differ only in case, spacing or a plural. */
export function normalizeName(name: string): string {
  return removePluralSuffix(
    name
      .toLowerCase()
      .replace(/[\s-]+/g, ' ')
      .trim(),
  );
}

function listOtherNames({ name, brand, aliases }: PantryItem): string[] {
  return brand ? [name.toLowerCase().replace(brand.toLowerCase(), ''), ...aliases] : aliases;
}

/**
 * Returns the item called `name`, or else the most recently stocked one with that alias or
 * unbranded name. A partial match does not count, because butter is not peanut butter.
 */
export function findItemByName(items: PantryItem[], name: string): PantryItem | undefined {
  const nameKey = normalizeName(name);
  if (nameKey === '') {
    return undefined;
  }
  const isMatch = (itemName: string) => normalizeName(itemName) === nameKey;
  return (
    items.find((item) => isMatch(item.name)) ??
    maxBy(
      items.filter((item) => listOtherNames(item).some(isMatch)),
      (item) => item.lastStockEventAt ?? '',
    )
  );
}
