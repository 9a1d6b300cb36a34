import { randomUUID } from 'expo-crypto';

import type { CreateStockEventRequest, PantryItem } from '@/api/generated';
import { roundQuantity } from '@/lib/domain/quantity';
import type { OperationDraft } from '@/sync/outbox';

export interface StockChange {
  operation: OperationDraft;
  undoOperation: OperationDraft;
  quantityAfter: number;
}

/** `fields` has a signed `delta` or a `countedQuantity`, in the unit of `item`. */
export function buildStockChange(
  item: PantryItem,
  fields: Pick<CreateStockEventRequest, 'kind' | 'delta' | 'countedQuantity'>,
): StockChange {
  const id = randomUUID();
  const quantityAfter =
    fields.countedQuantity ?? roundQuantity(item.quantity + (fields.delta ?? 0));
  return {
    quantityAfter,
    operation: {
      type: 'create_stock_event',
      payload: { id, itemId: item.id, unit: item.unit, ...fields },
    },
    undoOperation: {
      type: 'void_stock_event',
      payload: { id },
      reversal: { itemId: item.id, delta: roundQuantity(item.quantity - quantityAfter) },
    },
  };
}
