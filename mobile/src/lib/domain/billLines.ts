import sumBy from 'lodash/sumBy';

import type {
  BillLineRequest,
  ExtractedBill,
  ExtractedLine,
  PackSize,
  PantryItem,
} from '@/api/generated';

import { getPackUnit, type StockTarget } from './packSize';
import { getOptionKey, type ProductReference } from './productOptions';
import { isProbablyFinished } from './purchaseInterval';
import { convertWithPackSize, roundQuantity } from './quantity';

type ItemById = Record<string, PantryItem>;

/** A row of Review Bill. */
export interface BillLine extends Pick<
  ExtractedLine,
  'name' | 'quantity' | 'unit' | 'pricePaise' | 'isLowConfidence' | 'cartPurchase'
> {
  key: string;
  /** What was read from the bill, or null for a row that the user added. */
  printed: Pick<ExtractedLine, 'name' | 'pricePaise'> | null;
  product: ProductReference | null;
  addToPantry: boolean;
  isAlreadyAdded: boolean;
  isOldStockFinished: boolean;
  packSize?: PackSize;
  /** Who shares the line in a split by item. Empty means everyone. */
  participantIds: string[];
  /** The user has opened the row and confirmed it. */
  isConfirmed: boolean;
  /** Why the server refused the row. */
  errorMessage?: string;
}

export type LineIssue = 'rejected' | 'packSize' | 'unit' | 'price' | 'product' | 'cartPurchase';

export function createBlankLine(key: string): BillLine {
  return {
    key,
    name: '',
    quantity: 1,
    unit: 'pc',
    pricePaise: 0,
    printed: null,
    product: null,
    cartPurchase: null,
    addToPantry: true,
    isAlreadyAdded: false,
    isOldStockFinished: false,
    isLowConfidence: false,
    isConfirmed: false,
    participantIds: [],
  };
}

function getMatchedProduct(line: ExtractedLine): ProductReference | null {
  const { itemId, productId, category, imageUrl } = line;
  const name = line.itemName ?? line.productName;
  return name === null ? null : { name, itemId, productId, category, imageUrl };
}

export function createBillLines(
  bill: ExtractedBill,
  billDate: string,
  itemById: ItemById,
): BillLine[] {
  return bill.lines.map((line, index) => {
    const { name, quantity, unit, pricePaise, isLowConfidence, cartPurchase } = line;
    const product = getMatchedProduct(line);
    const billLine = {
      ...createBlankLine(String(index)),
      // A restaurant's dish keeps its name, even when it resembles a grocery.
      name: product && bill.type === 'groceries' ? product.name : name,
      printed: { name, pricePaise },
      quantity,
      unit,
      pricePaise,
      product,
      isLowConfidence,
      cartPurchase,
      isAlreadyAdded: cartPurchase?.date === billDate,
    };
    return { ...billLine, isOldStockFinished: shouldReplaceOldStock(billLine, billDate, itemById) };
  });
}

function getLineItem(
  { product }: Pick<BillLine, 'product'>,
  itemById: ItemById,
): PantryItem | undefined {
  return product?.itemId ? itemById[product.itemId] : undefined;
}

function getStockKey({ product, name }: BillLine): string | null {
  return product ? getOptionKey(product) : name.toLowerCase();
}

/** Returns the item that `line` adds to: the household's, or one that an earlier line creates. */
export function findStockTarget(
  line: BillLine,
  lines: BillLine[],
  itemById: ItemById,
): StockTarget | undefined {
  if (!line.addToPantry) {
    return undefined;
  }
  const stockKey = getStockKey(line);
  const firstLine = lines.find(
    (other) => other.key === line.key || (other.addToPantry && getStockKey(other) === stockKey),
  );
  const item = getLineItem(line, itemById);
  if (!firstLine || firstLine.key === line.key) {
    return item;
  }
  const { name, unit } = item ?? firstLine;
  return { name, unit, packSize: firstLine.packSize ?? item?.packSize ?? null };
}

/** Returns the recorded stock that is older than the line's own purchase, if there is any. */
export function findOldStock(
  line: Pick<BillLine, 'product' | 'addToPantry' | 'isAlreadyAdded' | 'cartPurchase'>,
  itemById: ItemById,
): { item: PantryItem; quantity: number } | null {
  const item = getLineItem(line, itemById);
  if (!item || !line.addToPantry) {
    return null;
  }
  const ownQuantity = line.isAlreadyAdded ? (line.cartPurchase?.quantity ?? 0) : 0;
  const quantity = roundQuantity(item.quantity - ownQuantity);
  return quantity > 0 ? { item, quantity } : null;
}

function shouldReplaceOldStock(line: BillLine, billDate: string, itemById: ItemById): boolean {
  const item = findOldStock(line, itemById)?.item;
  if (!item) {
    return false;
  }
  // The cart purchase hides the date of the one before it, but shows that the item was needed.
  return line.isAlreadyAdded ? item.usualUseQuantity === null : isProbablyFinished(item, billDate);
}

function findUnitIssue(line: BillLine, target: StockTarget): LineIssue | null {
  const packSize = line.packSize ?? target.packSize;
  if (convertWithPackSize(line.quantity, line.unit, target.unit, packSize) !== null) {
    return null;
  }
  return getPackUnit(line.unit, target.unit) ? 'packSize' : 'unit';
}

function findUncertainty(line: BillLine, canStock: boolean): LineIssue | null {
  if (line.isLowConfidence) {
    return 'price';
  }
  if (canStock && !line.product) {
    return 'product';
  }
  return canStock && line.cartPurchase && !line.isAlreadyAdded ? 'cartPurchase' : null;
}

/** Returns the main issue of `line`. Only a bill with `canStock` fills the pantry. */
export function findLineIssue(
  line: BillLine,
  target: StockTarget | undefined,
  canStock: boolean,
): LineIssue | null {
  if (line.errorMessage) {
    return 'rejected';
  }
  const unitIssue = canStock && target ? findUnitIssue(line, target) : null;
  return unitIssue ?? (line.isConfirmed ? null : findUncertainty(line, canStock));
}

export function sumLinePrices(lines: { pricePaise: number }[]): number {
  return sumBy(lines, 'pricePaise');
}

/** Returns the part of `totalPaise` that neither `lines` nor the bill's printed fees explain. */
export function getUnexplainedPaise(
  totalPaise: number,
  lines: BillLine[],
  bill: ExtractedBill | undefined,
): number {
  const differencePaise = totalPaise - sumLinePrices(lines);
  const printedFeesPaise = bill?.isReconciled ? bill.totalPaise - sumLinePrices(bill.lines) : 0;
  return differencePaise === 0 ? 0 : differencePaise - printedFeesPaise;
}

export function buildLineRequest(line: BillLine, canStock: boolean): BillLineRequest {
  const { name, quantity, unit, pricePaise, product, packSize, isOldStockFinished } = line;
  if (!canStock || !line.addToPantry) {
    return { name, quantity, unit, pricePaise };
  }
  return {
    name,
    quantity,
    unit,
    pricePaise,
    packSize,
    isOldStockFinished,
    addToPantry: true,
    itemId: product?.itemId,
    productId: product?.productId,
    printedText: line.printed?.name,
    cartPurchaseId: line.isAlreadyAdded ? line.cartPurchase?.stockEventId : null,
  };
}
