import { t } from 'i18next';

import type { CreateStockEventRequest } from '@/api/generated';
import { formatMoney } from '@/lib/format/money';
import { formatQuantity } from '@/lib/format/quantity';
import type { OutboxEntry } from '@/sync/outbox';

function describeStockEvent({ delta = 0, countedQuantity, unit }: CreateStockEventRequest): string {
  if (!unit) {
    return t('sync.operations.create_stock_event');
  }
  if (countedQuantity !== undefined) {
    return t('sync.operations.counted', { quantity: formatQuantity(countedQuantity, unit) });
  }
  const quantity = formatQuantity(Math.abs(delta), unit);
  return t(delta < 0 ? 'sync.operations.used' : 'sync.operations.added', { quantity });
}

/** Says what `entry` does, in the user's words. */
export function describeOperation(entry: OutboxEntry): string {
  switch (entry.type) {
    case 'create_stock_event':
      return describeStockEvent(entry.payload);
    case 'create_expense':
      return t('sync.operations.create_expense', {
        amount: formatMoney(entry.payload.amountPaise),
      });
    case 'update_cart_line':
      return t(`sync.operations.${entry.payload.status === 'bought' ? 'bought' : entry.type}`);
    default:
      return t(`sync.operations.${entry.type}`);
  }
}
