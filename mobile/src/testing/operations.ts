import { randomUUID } from 'expo-crypto';

import type { CartLineStatus, Unit } from '@/api/generated';
import type { OperationDraft } from '@/sync/outbox';

export function buildUseOperation(quantity = 1, unit: Unit = 'pc'): OperationDraft {
  return {
    type: 'create_stock_event',
    payload: { id: randomUUID(), itemId: 'eggs', kind: 'use', delta: -quantity, unit },
  };
}

export function buildStatusOperation(lineId: string, status: CartLineStatus): OperationDraft {
  return { type: 'update_cart_line', payload: { id: lineId, status } };
}
