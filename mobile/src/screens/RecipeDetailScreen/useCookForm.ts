import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import partition from 'lodash/partition';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { type RecipeDeduction, type RecipeDetail, Unit } from '@/api/generated';
import { convertQuantity, getBaseUnit } from '@/lib/domain/quantity';
import { createQuantitySchema } from '@/lib/forms/schemas';
import { showServerError } from '@/lib/forms/serverErrors';

import { useMealLogging } from './useMealLogging';

const includedUseSchema = z.object({
  isIncluded: z.literal(true),
  id: z.string(),
  itemId: z.string(),
  unit: z.enum(Unit),
  quantity: createQuantitySchema(),
});
const excludedUseSchema = includedUseSchema.extend({
  isIncluded: z.literal(false),
  quantity: z.string(),
});
const cookSchema = z.object({
  servings: z.number(),
  uses: z.array(z.discriminatedUnion('isIncluded', [includedUseSchema, excludedUseSchema])),
});

export type CookControl = ReturnType<typeof useCookForm>['form']['control'];

/** Amounts are confirmed in g and ml, since a dish takes a small part of a kilogram or a litre. */
function buildUseFields({
  itemId,
  unit,
  quantity,
}: RecipeDeduction): z.input<typeof includedUseSchema> {
  const baseUnit = getBaseUnit(unit);
  return {
    isIncluded: true,
    id: randomUUID(),
    itemId,
    unit: baseUnit,
    quantity: String(convertQuantity(quantity ?? 0, unit, baseUnit)),
  };
}

export function useCookForm({ id: recipeId, deductions }: RecipeDetail, onSaved: () => void) {
  const { logMeal } = useMealLogging(recipeId);
  const [convertible, unconvertible] = partition(deductions, ({ quantity }) => quantity !== null);
  const [initialUses] = useState(() => convertible.map(buildUseFields));
  const form = useForm({
    resolver: zodResolver(cookSchema),
    defaultValues: { servings: 1, uses: initialUses },
  });

  const submitForm = form.handleSubmit(async ({ servings, uses }) => {
    const includedUses = uses.filter((use) => use.isIncluded).map(({ isIncluded, ...use }) => use);
    try {
      await logMeal(servings, includedUses);
      onSaved();
    } catch (error) {
      showServerError(form, error);
    }
  });

  return { form, convertible, unconvertible, submitForm };
}
