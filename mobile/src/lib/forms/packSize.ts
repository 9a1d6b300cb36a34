import { t } from 'i18next';
import type { RefinementCtx } from 'zod';

import type { PackSize, Unit } from '@/api/generated';
import { getPackUnit, type StockTarget } from '@/lib/domain/packSize';
import { convertQuantity } from '@/lib/domain/quantity';

import { createQuantitySchema } from './schemas';

export interface UnitValues {
  unit: Unit;
  /** The contents of one piece, in the unit of `getPackUnit`. */
  packQuantity: string;
}

const packQuantitySchema = createQuantitySchema();

/** Returns the typed pack size, or undefined when it is invalid or `targetUnit` needs none. */
export function parsePackSize(values: UnitValues, targetUnit: Unit): PackSize | undefined {
  const unit = getPackUnit(values.unit, targetUnit);
  const { data: quantity } = packQuantitySchema.safeParse(values.packQuantity);
  return unit && quantity ? { quantity, unit } : undefined;
}

export function describeUnitMismatch(unit: Unit, target: StockTarget): string | undefined {
  if (getPackUnit(unit, target.unit) || convertQuantity(1, unit, target.unit) !== null) {
    return undefined;
  }
  return t('items.unitMismatch', {
    name: target.name,
    targetUnit: t(`common.units.${target.unit}`),
    unit: t(`common.units.${unit}`),
  });
}

/** Returns a zod transform that checks that `unit` converts into `target`, and adds `packSize`. */
export function createPackSizeTransform(target: StockTarget | undefined) {
  return <Values extends UnitValues>(values: Values, context: RefinementCtx) => {
    if (!target) {
      return { ...values, packSize: undefined };
    }
    const packSize = parsePackSize(values, target.unit);
    const isPackSizeMissing = !packSize && getPackUnit(values.unit, target.unit) !== null;
    const message = isPackSizeMissing
      ? t('items.packSize.required')
      : describeUnitMismatch(values.unit, target);
    if (message) {
      context.addIssue({ code: 'custom', path: ['packQuantity'], message });
    }
    return { ...values, packSize };
  };
}
