import { type PackSize, Unit } from '@/api/generated';

export const UNITS = Object.values(Unit);

const BASE_UNITS: Record<Unit, { baseUnit: Unit; factor: number }> = {
  pc: { baseUnit: 'pc', factor: 1 },
  g: { baseUnit: 'g', factor: 1 },
  kg: { baseUnit: 'g', factor: 1000 },
  ml: { baseUnit: 'ml', factor: 1 },
  l: { baseUnit: 'ml', factor: 1000 },
};

export function getBaseUnit(unit: Unit): Unit {
  return BASE_UNITS[unit].baseUnit;
}

/** Rounds to the server's three decimal places, which removes floating-point error. */
export function roundQuantity(quantity: number): number {
  return Math.round(quantity * 1000) / 1000;
}

/** Converts between g and kg, or ml and l. Returns null for units of different dimensions. */
export function convertQuantity(quantity: number, fromUnit: Unit, toUnit: Unit): number | null {
  const source = BASE_UNITS[fromUnit];
  const target = BASE_UNITS[toUnit];
  if (source.baseUnit !== target.baseUnit) {
    return null;
  }
  return roundQuantity((quantity * source.factor) / target.factor);
}

/** Like `convertQuantity`, and also converts pieces through `packSize`, the contents of one. */
export function convertWithPackSize(
  quantity: number,
  fromUnit: Unit,
  toUnit: Unit,
  packSize: PackSize | null,
): number | null {
  if (!packSize || (fromUnit === 'pc') === (toUnit === 'pc')) {
    return convertQuantity(quantity, fromUnit, toUnit);
  }
  if (fromUnit === 'pc') {
    return convertQuantity(quantity * packSize.quantity, packSize.unit, toUnit);
  }
  return convertQuantity(quantity / packSize.quantity, fromUnit, packSize.unit);
}
