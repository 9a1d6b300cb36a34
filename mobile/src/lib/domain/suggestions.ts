import sortBy from 'lodash/sortBy';

import type { PantryItem, Suggestion } from '@/api/generated';

import type { NewCartLine } from './cart';
import { getDaysLeft } from './forecast';

export interface SuggestedItem {
  suggestion: Suggestion;
  item: PantryItem;
}

/** A weekly item is due within the week as soon as it is bought. */
function isRepeatOfToday({ suggestion, item }: SuggestedItem, today: string): boolean {
  return suggestion.reason === 'purchase_due' && item.lastPurchaseDate === today;
}

/** Returns the suggestions to show, most urgent first. */
export function listSuggestedItems(
  suggestions: Suggestion[],
  itemById: Record<string, PantryItem>,
  today: string,
): SuggestedItem[] {
  const suggestedItems = suggestions.flatMap((suggestion) => {
    const item = itemById[suggestion.itemId];
    return item && !isRepeatOfToday({ suggestion, item }, today) ? [{ suggestion, item }] : [];
  });
  return sortBy(suggestedItems, [
    ({ suggestion }) => suggestion.reason === 'purchase_due',
    ({ item }) => getDaysLeft(item) ?? 0,
    ({ item }) => item.nextPurchaseDate,
    ({ item }) => item.name,
  ]);
}

export function buildSuggestedLine({ item, suggestion }: SuggestedItem): NewCartLine {
  const { quantity, unit } = suggestion;
  return { itemId: item.id, name: item.name, quantity, unit, source: 'forecast' };
}
