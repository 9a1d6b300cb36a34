// Each function changes the collections of `draft`, a shallow copy, and never a row in place.
import type {
  CreateItemRequest,
  CreateStockEventRequest,
  Unit,
  UpdateItemRequest,
} from '@/api/generated';
import { convertWithPackSize, roundQuantity } from '@/lib/domain/quantity';
import type { Replica, ReplicaItem } from '@/sync/replica';

/** The fields of an item that has no history and that the server has not classified yet. */
export const NEW_ITEM_DEFAULTS = {
  aliases: [],
  barcodes: [],
  bestBeforeDate: null,
  brand: null,
  dailyRate: null,
  imageKey: '',
  imageUrl: '',
  isDeleted: false,
  lastCountedAt: null,
  lastPricePaise: null,
  lastPriceQuantity: null,
  lastStockEventAt: null,
  lowThreshold: 0,
  lastPurchaseDate: null,
  nextPurchaseDate: null,
  packSize: null,
  productId: null,
  purchaseIntervalDays: null,
  runOutDate: null,
  stockCheckRequestedAt: null,
  usualDurationDays: null,
  usualPurchaseQuantity: null,
  usualUseQuantity: null,
} satisfies Partial<ReplicaItem>;

function patchItem(draft: Replica, item: ReplicaItem, changes: Partial<ReplicaItem>): void {
  draft.pantryItems[item.id] = { ...item, ...changes, isPending: true };
}

export function createItem(
  draft: Replica,
  { barcode, ...fields }: CreateItemRequest,
  occurredAt: string,
  imageUrl = '',
): void {
  draft.pantryItems[fields.id] ??= {
    ...NEW_ITEM_DEFAULTS,
    ...fields,
    barcodes: barcode ? [barcode] : [],
    imageUrl,
    isPending: true,
    lastStockEventAt: occurredAt,
    updatedAt: occurredAt,
    usualPurchaseQuantity: fields.quantity,
  };
}

export function updateItem(
  draft: Replica,
  { id, barcode, lowThresholdUnit, ...fields }: UpdateItemRequest,
): void {
  const item = draft.pantryItems[id];
  if (!item) {
    return;
  }
  const { unit = item.unit, packSize = item.packSize } = fields;
  const convert = (quantity: number, fromUnit: Unit = item.unit) =>
    convertWithPackSize(quantity, fromUnit, unit, packSize);
  const quantity = convert(item.quantity);
  const lowThreshold =
    fields.lowThreshold === undefined
      ? convert(item.lowThreshold)
      : convert(fields.lowThreshold, lowThresholdUnit ?? unit);
  // The server rejects an edit whose units do not convert.
  if (quantity === null || lowThreshold === null) {
    return;
  }
  patchItem(draft, item, {
    ...fields,
    quantity,
    lowThreshold,
    barcodes: barcode ? [...item.barcodes, barcode] : item.barcodes,
    dailyRate: item.dailyRate && convert(item.dailyRate),
    lastPriceQuantity: item.lastPriceQuantity && convert(item.lastPriceQuantity),
    usualPurchaseQuantity: item.usualPurchaseQuantity && convert(item.usualPurchaseQuantity),
    usualUseQuantity: item.usualUseQuantity && convert(item.usualUseQuantity),
  });
}

export function deleteItem(draft: Replica, itemId: string): void {
  delete draft.pantryItems[itemId];
  delete draft.suggestions[itemId];
  for (const line of Object.values(draft.cartLines)) {
    if (line.itemId === itemId) {
      draft.cartLines[line.id] = { ...line, itemId: null };
    }
  }
}

/** Adds the signed `delta`, in `unit` or else the item's own, and stops at zero. */
export function addStock(draft: Replica, itemId: string, delta: number, unit?: Unit): void {
  const item = draft.pantryItems[itemId];
  if (item) {
    const itemDelta = convertWithPackSize(delta, unit ?? item.unit, item.unit, item.packSize) ?? 0;
    patchItem(draft, item, { quantity: Math.max(0, roundQuantity(item.quantity + itemDelta)) });
  }
}

export function createStockEvent(
  draft: Replica,
  { itemId, delta = 0, countedQuantity, unit }: CreateStockEventRequest,
  occurredAt: string,
): void {
  const item = draft.pantryItems[itemId];
  if (item && countedQuantity !== undefined) {
    const quantity = convertWithPackSize(
      countedQuantity,
      unit ?? item.unit,
      item.unit,
      item.packSize,
    );
    patchItem(draft, item, { quantity: quantity ?? item.quantity, lastCountedAt: occurredAt });
  } else {
    addStock(draft, itemId, delta, unit);
  }
}
