import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PantryItem } from '@/api/generated';
import { createItemSchema } from '@/components/ItemForm/schema';
import { useItemSave } from '@/components/ItemForm/useItemSave';
import { formatPackQuantity } from '@/lib/domain/packSize';
import { convertWithPackSize } from '@/lib/domain/quantity';
import { parsePackSize } from '@/lib/forms/packSize';

import { buildEditOperations } from './operations';

export function useEditItemController(item: PantryItem) {
  const { t } = useTranslation();
  const [stockEventId] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(createItemSchema(item, { allowsZero: true })),
    defaultValues: {
      name: item.name,
      quantity: String(item.quantity),
      unit: item.unit,
      packQuantity: formatPackQuantity(item.packSize),
      category: item.category,
      lowThreshold: String(item.lowThreshold),
      usualDurationDays: item.usualDurationDays,
      bestBeforeDate: item.bestBeforeDate,
    },
  });
  const { control, getFieldState, resetField } = form;
  const { isDirty, dirtyFields } = form.formState;
  const [unit, packQuantity] = useWatch({ control, name: ['unit', 'packQuantity'] });
  const { discardGuard, saveOperations } = useItemSave(isDirty);

  // An amount that the user has not edited shows the item's own, converted to the chosen unit.
  useEffect(() => {
    const packSize = parsePackSize({ unit, packQuantity }, item.unit) ?? null;
    for (const name of ['quantity', 'lowThreshold'] as const) {
      const amount = convertWithPackSize(item[name], item.unit, unit, packSize);
      if (amount !== null && !getFieldState(name).isDirty) {
        resetField(name, { defaultValue: String(amount) });
      }
    }
  }, [getFieldState, item, packQuantity, resetField, unit]);

  const submitForm = form.handleSubmit((values) => {
    const operations = buildEditOperations(values, Object.keys(dirtyFields), {
      itemId: item.id,
      stockEventId,
    });
    return saveOperations(operations, t('items.edit.saved'));
  });

  return { form, discardGuard, submitForm };
}
