import dayjs from 'dayjs';

import type { StockEvent, Suggestion } from '@/api/generated';
import { formatIsoDate, getDateInTimeZone } from '@/lib/format/date';

import { buildItem, HOUSEHOLD } from './fixtures';

export const POTATO = buildItem({
  id: 'potato',
  name: 'Potato',
  aliases: ['aloo', 'आलू'],
  category: 'produce',
  quantity: 2,
  unit: 'kg',
  usualPurchaseQuantity: 3,
});

/** Returns the ISO date that is `dayCount` days after the household's today. */
export function getDateAfterDays(dayCount: number): string {
  const today = getDateInTimeZone(new Date(), HOUSEHOLD.timeZone);
  return formatIsoDate(dayjs(today).add(dayCount, 'day'));
}

export function buildSuggestion(fields: Partial<Suggestion> = {}): Suggestion {
  return {
    id: fields.itemId ?? 'eggs',
    itemId: 'eggs',
    reason: 'low',
    daysLeft: null,
    purchaseIntervalDays: null,
    quantity: 12,
    unit: 'pc',
    isDeleted: false,
    ...fields,
  };
}

export function buildStockEvent(fields: Partial<StockEvent> = {}): StockEvent {
  return {
    id: 'event',
    itemId: 'eggs',
    participantId: 'rohan',
    kind: 'use',
    source: 'manual',
    delta: -2,
    countedQuantity: null,
    quantityAfter: 6,
    at: '2020-01-05T12:00:00Z',
    ...fields,
  };
}
