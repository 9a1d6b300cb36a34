import sortBy from 'lodash/sortBy';

import type { PantryItem } from '@/api/generated';
import { MAX_QUANTITY } from '@/lib/constants/limits';

import { MS_PER_DAY } from './forecast';
import { roundQuantity } from './quantity';

const CHECK_ITEM_COUNT = 5;

export type StockLevel = 'finished' | 'some' | 'plenty';

function isCheckDue({ quantity, stockCheckRequestedAt, lastCountedAt }: PantryItem): boolean {
  if (quantity === 0 || !stockCheckRequestedAt) {
    return false;
  }
  return !lastCountedAt || Date.parse(lastCountedAt) < Date.parse(stockCheckRequestedAt);
}

/** Returns the items of this week's stock check that nobody has counted yet. */
export function listDueCheckItems(items: PantryItem[]): PantryItem[] {
  return sortBy(items.filter(isCheckDue), 'name');
}

/** Returns items for an unscheduled check: those in stock whose last event is oldest. */
export function listStalestItems(items: PantryItem[], nowMs: number): PantryItem[] {
  const candidates = items.filter(
    ({ quantity, lastCountedAt }) =>
      quantity > 0 && (!lastCountedAt || nowMs - Date.parse(lastCountedAt) > MS_PER_DAY),
  );
  return sortBy(candidates, 'lastStockEventAt').slice(0, CHECK_ITEM_COUNT);
}

/** Returns the quantity that each answer records. */
export function getLevelQuantities(item: PantryItem): Record<StockLevel, number> {
  // Without logged use, `quantity` is the sum of many purchases, and half of it would be too much.
  const half = Math.min(item.quantity, item.usualPurchaseQuantity ?? MAX_QUANTITY) / 2;
  const some = item.unit === 'pc' && half >= 1 ? Math.floor(half) : roundQuantity(half);
  return { finished: 0, some, plenty: Math.min(item.quantity, MAX_QUANTITY) };
}
