import keyBy from 'lodash/keyBy';
import uniqBy from 'lodash/uniqBy';

import type { BarcodeLookup, CatalogProduct, PackSize, PantryItem, Unit } from '@/api/generated';

/** A catalog product, or the household's item when `itemId` is set. */
export interface ProductReference extends Pick<
  PantryItem,
  'name' | 'category' | 'imageUrl' | 'productId'
> {
  itemId: string | null;
}

export type ProductOption = ProductReference & Pick<PantryItem, 'unit' | 'packSize'>;

const DEFAULT_QUANTITIES: Record<Unit, number> = { pc: 1, g: 100, kg: 1, ml: 500, l: 1 };

function buildItemOption(item: PantryItem): ProductOption {
  const { id, name, category, imageUrl, productId, unit, packSize } = item;
  return { itemId: id, name, category, imageUrl, productId, unit, packSize };
}

function buildCatalogOption(product: CatalogProduct): ProductOption {
  const { id, name, category, imageUrl, defaultUnit, packSize } = product;
  return { itemId: null, name, category, imageUrl, productId: id, unit: defaultUnit, packSize };
}

export function getOptionKey({ itemId, productId }: ProductReference): string | null {
  return itemId ?? productId;
}

/** Lists `matchingItems`, then `products`. A product that is among `allItems` becomes its item. */
export function mergeProductOptions(
  matchingItems: PantryItem[],
  products: CatalogProduct[],
  allItems: PantryItem[],
): ProductOption[] {
  const itemByProductId = keyBy(allItems, 'productId');
  const productOptions = products.map((product) => {
    const item = itemByProductId[product.id];
    return item ? buildItemOption(item) : buildCatalogOption(product);
  });
  return uniqBy([...matchingItems.map(buildItemOption), ...productOptions], getOptionKey);
}

/** Returns what a barcode identifies, with the size of the scanned pack, or null for a miss. */
export function getScannedOption(
  { itemId, product, packSize }: BarcodeLookup,
  itemById: Record<string, PantryItem>,
): ProductOption | null {
  const item = itemId ? itemById[itemId] : undefined;
  const option = item ? buildItemOption(item) : product && buildCatalogOption(product);
  // A new product in a pack of unknown size is counted in packs.
  return option && { ...option, packSize, unit: item || packSize ? option.unit : 'pc' };
}

/** Returns the amount to prefill for one pack of `option`. */
export function getPackAmount({ unit, packSize }: ProductOption): PackSize {
  const isPackComparable = packSize !== null && (packSize.unit === 'pc') === (unit === 'pc');
  return isPackComparable ? packSize : { quantity: DEFAULT_QUANTITIES[unit], unit };
}
