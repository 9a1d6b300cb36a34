import type { PantryItem } from '@/api/generated';
import { MAX_QUANTITY } from '@/lib/constants/limits';

/** In g or ml, descending. */
const DEFAULT_STEPS = [250, 100, 50, 25, 10, 5];
const USES_PER_PURCHASE = 10;

/** Returns the amount of one tap: the usual use, or else about a tenth of the usual purchase. */
export function getUseStep(item: PantryItem): number {
  if (item.usualUseQuantity) {
    return Math.min(item.usualUseQuantity, MAX_QUANTITY);
  }
  if (item.unit === 'pc') {
    return 1;
  }
  const unitFactor = item.unit === 'kg' || item.unit === 'l' ? 1000 : 1;
  const maxStep = ((item.usualPurchaseQuantity ?? item.quantity) * unitFactor) / USES_PER_PURCHASE;
  return (DEFAULT_STEPS.find((step) => step <= maxStep) ?? 1) / unitFactor;
}

export function getUsualPurchaseQuantity(item: PantryItem): number {
  return Math.min(item.usualPurchaseQuantity || 1, MAX_QUANTITY);
}
