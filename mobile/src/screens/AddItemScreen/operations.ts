import type { PantryItem } from '@/api/generated';
import type { ItemFormOutput } from '@/components/ItemForm/schema';
import type { OperationDraft } from '@/sync/outbox';

interface Identifiers {
  /** The id of the new item or stock event. */
  id: string;
  barcode: string | undefined;
}

export function buildCreateOperations(
  { packQuantity, ...fields }: ItemFormOutput,
  identifiers: Identifiers,
  product: Pick<PantryItem, 'productId' | 'packSize' | 'imageUrl'> | null,
): OperationDraft[] {
  // Without a barcode, the product's pack size may be that of a different pack.
  const isPackSizeKnown = identifiers.barcode !== undefined && product?.packSize?.unit !== 'pc';
  const packSize = isPackSizeKnown ? product?.packSize : null;
  const payload = { ...fields, ...identifiers, productId: product?.productId, packSize };
  return [{ type: 'create_item', payload, imageUrl: product?.imageUrl }];
}

export function buildRestockOperations(
  { quantity, unit, packSize, bestBeforeDate }: ItemFormOutput,
  { id, barcode }: Identifiers,
  item: PantryItem,
): OperationDraft[] {
  const purchase: OperationDraft = {
    type: 'create_stock_event',
    payload: { id, itemId: item.id, kind: 'purchase', delta: quantity, unit },
  };
  const changes = { barcode, packSize, bestBeforeDate: bestBeforeDate ?? undefined };
  // The update comes first, because the purchase may need its pack size.
  return Object.values(changes).some(Boolean)
    ? [{ type: 'update_item', payload: { id: item.id, ...changes } }, purchase]
    : [purchase];
}
