import { randomUUID } from 'expo-crypto';

import type { CartLine, PantryItem, UpdateCartLineRequest } from '@/api/generated';
import type { OperationDraft } from '@/sync/outbox';

export function buildLineUpdate(
  { id }: CartLine,
  fields: Omit<UpdateCartLineRequest, 'id'>,
): OperationDraft {
  return { type: 'update_cart_line', payload: { id, ...fields } };
}

export function buildLineDeletion({ id }: CartLine): OperationDraft {
  return { type: 'delete_cart_line', payload: { id } };
}

/** A deleted line stays deleted on the server, so its copy has a new id. */
export function buildLineCopy({ itemId, name, quantity, unit, source }: CartLine): OperationDraft {
  return {
    type: 'create_cart_line',
    payload: { id: randomUUID(), itemId, name, quantity, unit, source },
  };
}

/** Without `item`, the line becomes a new item. */
export function buildLineStocking({ id }: CartLine, item: PantryItem | undefined): OperationDraft {
  return { type: 'stock_cart_line', payload: { id, itemId: item?.id ?? randomUUID() } };
}
