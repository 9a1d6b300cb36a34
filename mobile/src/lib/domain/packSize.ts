import type { PantryItem, Unit } from '@/api/generated';

import { convertQuantity } from './quantity';

/** The item that an amount in some unit is converted into. */
export type StockTarget = Pick<PantryItem, 'name' | 'unit' | 'packSize'>;

/** Returns the unit of the pack size that relates pieces to a weight or volume, if one is needed. */
export function getPackUnit(unit: Unit, targetUnit: Unit): 'g' | 'ml' | null {
  if ((unit === 'pc') === (targetUnit === 'pc')) {
    return null;
  }
  const measuredUnit = unit === 'pc' ? targetUnit : unit;
  return convertQuantity(1, measuredUnit, 'g') === null ? 'ml' : 'g';
}

/** Returns the contents of one piece in g or ml as a field's text, which is blank when unknown. */
export function formatPackQuantity(packSize: StockTarget['packSize'] | undefined): string {
  const packUnit = packSize && getPackUnit('pc', packSize.unit);
  return packUnit ? String(convertQuantity(packSize.quantity, packSize.unit, packUnit)) : '';
}
