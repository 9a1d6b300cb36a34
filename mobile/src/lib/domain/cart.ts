import dayjs from 'dayjs';
import sum from 'lodash/sum';

import type { CartLine, CreateCartLineRequest, PantryItem } from '@/api/generated';

import { type Amount, type CartEntry, parseCartEntry } from './cartEntry';
import { isLow } from './forecast';
import { findItemByName, normalizeName } from './itemSearch';
import { convertWithPackSize, roundQuantity } from './quantity';
import { getUsualPurchaseQuantity } from './stockAmounts';

export type NewCartLine = Omit<CreateCartLineRequest, 'id'>;

export interface LinkedCartEntry extends CartEntry {
  item: PantryItem | undefined;
}

export interface CartEstimate {
  totalPaise: number;
  pricedLineCount: number;
}

/** Returns a line for the usual purchase of `item`. */
export function buildItemLine(item: PantryItem): NewCartLine {
  return {
    itemId: item.id,
    name: item.name,
    quantity: getUsualPurchaseQuantity(item),
    unit: item.unit,
    source: isLow(item) ? 'low' : 'manual',
  };
}

/** Parses `text` and finds its item. A number in an item's own name, as in 5 Star, is no amount. */
export function linkCartEntry(text: string, items: PantryItem[]): LinkedCartEntry {
  const entry = findItemByName(items, text) ? { name: text, amount: null } : parseCartEntry(text);
  return { ...entry, item: findItemByName(items, entry.name) };
}

export function buildEntryLine({ name, amount, item }: LinkedCartEntry): NewCartLine {
  const defaults = item ? buildItemLine(item) : { name, quantity: 1, unit: 'pc' as const };
  return { ...defaults, ...amount, source: 'manual' };
}

/** Returns the open line that `newLine` would duplicate: of the same item, or else the same name. */
export function findDuplicateLine(
  lines: CartLine[],
  newLine: Pick<NewCartLine, 'itemId' | 'name'>,
): CartLine | undefined {
  const openLines = lines.filter((line) => line.status === 'open');
  return newLine.itemId
    ? openLines.find((line) => line.itemId === newLine.itemId)
    : openLines.find((line) => normalizeName(line.name) === normalizeName(newLine.name));
}

/** Returns null when the units do not convert, in which case the server rejects a purchase. */
export function convertToItemUnit({ quantity, unit }: Amount, item: PantryItem): number | null {
  return convertWithPackSize(quantity, unit, item.unit, item.packSize);
}

/** Returns the stock before the bought `line`, if its item has no logged use and no later event. */
export function findUnloggedStock(
  line: CartLine,
  itemById: Record<string, PantryItem>,
): { line: CartLine; item: PantryItem; quantity: number } | null {
  const item = line.itemId ? itemById[line.itemId] : undefined;
  if (
    !item ||
    item.usualUseQuantity !== null ||
    dayjs(item.lastStockEventAt).isAfter(line.boughtAt)
  ) {
    return null;
  }
  const boughtQuantity = convertToItemUnit(line, item) ?? item.quantity;
  const quantity = roundQuantity(item.quantity - boughtQuantity);
  return quantity > 0 ? { line, item, quantity } : null;
}

function estimateLinePaise(line: CartLine, item: PantryItem | undefined): number | null {
  if (!item?.lastPricePaise || !item.lastPriceQuantity) {
    return null;
  }
  const quantity = convertToItemUnit(line, item);
  return quantity === null
    ? null
    : Math.round((item.lastPricePaise * quantity) / item.lastPriceQuantity);
}

/** Totals the lines whose item has a last price. */
export function estimateCart(
  lines: CartLine[],
  itemById: Record<string, PantryItem>,
): CartEstimate {
  const prices = lines
    .map((line) => estimateLinePaise(line, line.itemId ? itemById[line.itemId] : undefined))
    .filter((pricePaise) => pricePaise !== null);
  return { totalPaise: sum(prices), pricedLineCount: prices.length };
}
