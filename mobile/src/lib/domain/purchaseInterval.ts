// Rules for items whose use nobody logs, so that only their purchases are known.
import type { PantryItem } from '@/api/generated';
import { formatIsoDate } from '@/lib/format/date';

import { getDaysUntil, LOW_DAYS } from './forecast';

/** Assumed for an item that has been bought once. */
const DEFAULT_INTERVAL_DAYS = 10;
const MIN_UNLOGGED_DAYS = 7;

/**
 * True when an item without a rate of logged use is about to be bought again.
 * An item that is overdue by more than one interval is assumed to be no longer bought.
 */
export function isPurchaseDue(item: PantryItem, today: string): boolean {
  const { dailyRate, usualUseQuantity, nextPurchaseDate, purchaseIntervalDays } = item;
  // Stock checks alone give a rate too, but the quantity does not fall between them.
  const hasLoggedRate = dailyRate !== null && usualUseQuantity !== null;
  if (hasLoggedRate || !nextPurchaseDate || !purchaseIntervalDays) {
    return false;
  }
  const dayCount = getDaysUntil(nextPurchaseDate, today);
  return (
    dayCount <= Math.min(LOW_DAYS, purchaseIntervalDays / 2) && dayCount >= -purchaseIntervalDays
  );
}

/** True when buying `item` again on `purchaseDate` implies that its recorded stock has run out. */
export function isProbablyFinished(item: PantryItem, purchaseDate: string): boolean {
  const { lastPurchaseDate, lastStockEventAt, purchaseIntervalDays, usualUseQuantity } = item;
  if (!lastPurchaseDate || !lastStockEventAt) {
    return false;
  }
  const minDayCount = (purchaseIntervalDays ?? DEFAULT_INTERVAL_DAYS) / 2;
  if (usualUseQuantity === null) {
    return getDaysUntil(purchaseDate, lastPurchaseDate) >= minDayCount;
  }
  // The recorded stock is right for as long as someone logs use.
  const unloggedDayCount = getDaysUntil(purchaseDate, formatIsoDate(lastStockEventAt));
  return unloggedDayCount >= Math.max(minDayCount, MIN_UNLOGGED_DAYS);
}
