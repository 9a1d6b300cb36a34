// Each function changes the collections of `draft`, a shallow copy, and never a row in place.
import type { CreateCartLineRequest, UpdateCartLineRequest } from '@/api/generated';
import type { Replica, ReplicaCartLine } from '@/sync/replica';

import { addStock, createItem, createStockEvent } from './items';

function findOpenLine(
  draft: Replica,
  itemId: string | null | undefined,
): ReplicaCartLine | undefined {
  if (!itemId) {
    return undefined;
  }
  return Object.values(draft.cartLines).find(
    (line) => line.itemId === itemId && line.status === 'open',
  );
}

/** Returns the line `lineId`, or the line of `itemId` that the server merged it into. */
export function findLine(
  draft: Replica,
  lineId: string,
  itemId: string | null | undefined,
): ReplicaCartLine | undefined {
  return draft.cartLines[lineId] ?? findOpenLine(draft, itemId);
}

export function createCartLine(
  draft: Replica,
  { itemId = null, ...fields }: CreateCartLineRequest,
  occurredAt: string,
): void {
  if (findLine(draft, fields.id, itemId)) {
    return;
  }
  const item = itemId ? draft.pantryItems[itemId] : undefined;
  draft.cartLines[fields.id] = {
    ...fields,
    itemId,
    addedBy: '',
    boughtAt: null,
    boughtBy: null,
    category: item?.category ?? 'other',
    createdAt: occurredAt,
    imageKey: item?.imageKey ?? '',
    imageUrl: item?.imageUrl ?? '',
    isDeleted: false,
    isPending: true,
    status: 'open',
  };
  if (itemId) {
    delete draft.suggestions[itemId];
  }
}

export function updateCartLine(
  draft: Replica,
  line: ReplicaCartLine,
  { id, ...fields }: UpdateCartLineRequest,
  occurredAt: string,
): void {
  const isBought = (fields.status ?? line.status) === 'bought';
  const boughtAt = isBought ? (line.boughtAt ?? occurredAt) : null;
  const updatedLine = { ...line, ...fields, boughtAt, isPending: true };
  draft.cartLines[line.id] = updatedLine;

  if (line.itemId && isBought) {
    addStock(draft, line.itemId, updatedLine.quantity, updatedLine.unit);
  }
  if (line.itemId && line.status === 'bought') {
    addStock(draft, line.itemId, -line.quantity, line.unit);
  }
}

export function stockCartLine(
  draft: Replica,
  line: ReplicaCartLine,
  itemId: string,
  occurredAt: string,
): void {
  if (line.itemId) {
    return;
  }
  const { name, category, quantity, unit } = line;
  if (draft.pantryItems[itemId]) {
    addStock(draft, itemId, quantity, unit);
  } else {
    createItem(draft, { id: itemId, name, category, quantity, unit }, occurredAt, line.imageUrl);
  }
  draft.cartLines[line.id] = { ...line, itemId, isPending: true };
}

export function finishOldStock(
  draft: Replica,
  { itemId, quantity, unit }: ReplicaCartLine,
  eventId: string,
  occurredAt: string,
): void {
  if (itemId) {
    createStockEvent(
      draft,
      { id: eventId, itemId, kind: 'correction', countedQuantity: quantity, unit },
      occurredAt,
    );
  }
}
