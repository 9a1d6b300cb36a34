import { t } from 'i18next';

import type { Unit } from '@/api/generated';
import { roundQuantity } from '@/lib/domain/quantity';

import { groupDigits, parseScaledInteger } from './decimal';

const SMALLER_UNITS: Partial<Record<Unit, Unit>> = { kg: 'g', l: 'ml' };
const LARGER_UNITS: Partial<Record<Unit, Unit>> = { g: 'kg', ml: 'l' };

/** Formats in the unit that reads best: 0.8 kg is "800 g", and 1500 g is "1.5 kg". */
export function formatQuantity(quantity: number, unit: Unit): string {
  const smallerUnit = SMALLER_UNITS[unit];
  if (smallerUnit && quantity > 0 && quantity < 1) {
    return formatQuantity(quantity * 1000, smallerUnit);
  }
  const largerUnit = LARGER_UNITS[unit];
  if (largerUnit && quantity >= 1000) {
    return formatQuantity(quantity / 1000, largerUnit);
  }
  const numberText = String(roundQuantity(quantity)).replace(/\d+/, groupDigits);
  return `${numberText} ${t(`common.units.${unit}`)}`;
}

/** Returns a typed quantity of at most three decimal places, or null when invalid. */
export function parseQuantity(text: string): number | null {
  const thousandths = parseScaledInteger(text, 3);
  return thousandths === null ? null : thousandths / 1000;
}
