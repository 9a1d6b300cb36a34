import type { OutboxEntry } from '@/sync/outbox';
import type { Replica } from '@/sync/replica';

import {
  createCartLine,
  findLine,
  finishOldStock,
  stockCartLine,
  updateCartLine,
} from './cartLines';
import { addStock, createItem, createStockEvent, deleteItem, updateItem } from './items';

type CartLineEntry = Extract<
  OutboxEntry,
  { type: 'update_cart_line' | 'delete_cart_line' | 'stock_cart_line' | 'finish_old_stock' }
>;

function applyCartLineEntry(draft: Replica, entry: CartLineEntry): void {
  const line = findLine(draft, entry.payload.id, entry.subject.itemId);
  if (!line) {
    return;
  }
  if (entry.type === 'update_cart_line') {
    updateCartLine(draft, line, entry.payload, entry.occurredAt);
  } else if (entry.type === 'stock_cart_line') {
    stockCartLine(draft, line, entry.payload.itemId, entry.occurredAt);
  } else if (entry.type === 'finish_old_stock') {
    finishOldStock(draft, line, entry.payload.eventId, entry.occurredAt);
  } else {
    delete draft.cartLines[line.id];
  }
}

function applyEntry(draft: Replica, entry: OutboxEntry): void {
  switch (entry.type) {
    case 'create_item':
      return createItem(draft, entry.payload, entry.occurredAt, entry.imageUrl);
    case 'update_item':
      return updateItem(draft, entry.payload);
    case 'delete_item':
      return deleteItem(draft, entry.payload.id);
    case 'create_stock_event':
      return createStockEvent(draft, entry.payload, entry.occurredAt);
    case 'void_stock_event':
      return entry.reversal && addStock(draft, entry.reversal.itemId, entry.reversal.delta);
    case 'create_cart_line':
      return createCartLine(draft, entry.payload, entry.occurredAt);
    case 'dismiss_suggestion':
      delete draft.suggestions[entry.payload.itemId];
      return;
    case 'create_expense':
    case 'discard_expense':
      // Expenses are not in the replica. Bills lists the pending ones from the outbox.
      return;
    default:
      return applyCartLineEntry(draft, entry);
  }
}

/** Returns `replica` as it will be once the server has applied `outbox`. */
export function applyPendingOperations(replica: Replica, outbox: OutboxEntry[]): Replica {
  if (outbox.length === 0) {
    return replica;
  }
  const draft = {
    ...replica,
    pantryItems: { ...replica.pantryItems },
    cartLines: { ...replica.cartLines },
    suggestions: { ...replica.suggestions },
  };
  for (const entry of outbox) {
    applyEntry(draft, entry);
  }
  return draft;
}
