import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';

import type { ItemFormOutput } from '@/components/ItemForm/schema';
import type { OperationDraft } from '@/sync/outbox';

/** Sends only `changedFieldNames`, so that another member's edit of the other fields is kept. */
export function buildEditOperations(
  { quantity, packQuantity, packSize, ...fields }: ItemFormOutput,
  changedFieldNames: string[],
  { itemId, stockEventId }: { itemId: string; stockEventId: string },
): OperationDraft[] {
  const { unit } = fields;
  const changes = pick(fields, changedFieldNames);
  const operations: OperationDraft[] = [];
  if (!isEmpty(changes)) {
    const lowThresholdUnit = changes.lowThreshold === undefined ? undefined : unit;
    operations.push({
      type: 'update_item',
      payload: { id: itemId, ...changes, packSize, lowThresholdUnit },
    });
  }
  if (changedFieldNames.includes('quantity')) {
    operations.push({
      type: 'create_stock_event',
      payload: { id: stockEventId, itemId, kind: 'correction', countedQuantity: quantity, unit },
    });
  }
  return operations;
}
