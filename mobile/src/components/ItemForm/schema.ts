import { z } from 'zod';

import { Category, Unit } from '@/api/generated';
import { MAX_ITEM_NAME_LENGTH } from '@/lib/constants/limits';
import type { StockTarget } from '@/lib/domain/packSize';
import { createPackSizeTransform } from '@/lib/forms/packSize';
import { createQuantitySchema, createTextSchema } from '@/lib/forms/schemas';

/** `target` is the existing item whose unit the form's unit must convert to. */
export function createItemSchema(target: StockTarget | undefined, { allowsZero = false } = {}) {
  return z
    .object({
      name: createTextSchema(MAX_ITEM_NAME_LENGTH),
      quantity: createQuantitySchema({ allowsZero }),
      unit: z.enum(Unit),
      packQuantity: z.string(),
      category: z.enum(Category),
      lowThreshold: z
        .string()
        .transform((text) => text.trim() || '0')
        .pipe(createQuantitySchema({ allowsZero: true })),
      usualDurationDays: z.number().nullable(),
      bestBeforeDate: z.string().nullable(),
    })
    .transform(createPackSizeTransform(target));
}

export type ItemFormValues = z.input<ReturnType<typeof createItemSchema>>;
export type ItemFormOutput = z.output<ReturnType<typeof createItemSchema>>;
