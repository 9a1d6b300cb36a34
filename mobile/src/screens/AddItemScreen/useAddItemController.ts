import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useProductOptions } from '@/components/Catalog/useProductOptions';
import {
  createItemSchema,
  type ItemFormOutput,
  type ItemFormValues,
} from '@/components/ItemForm/schema';
import { useItemSave } from '@/components/ItemForm/useItemSave';
import { formatPackQuantity } from '@/lib/domain/packSize';
import { getPackAmount, getScannedOption, type ProductOption } from '@/lib/domain/productOptions';
import { formatQuantity } from '@/lib/format/quantity';
import type { StackParamList } from '@/navigation/types';
import { useReplica } from '@/sync/hooks';

import { buildCreateOperations, buildRestockOperations } from './operations';

const MAX_SUGGESTION_COUNT = 4;

const BLANK_VALUES: ItemFormValues = {
  name: '',
  quantity: '1',
  unit: 'pc',
  packQuantity: '',
  category: 'other',
  lowThreshold: '0',
  usualDurationDays: null,
  bestBeforeDate: null,
};

function getOptionValues(option: ProductOption): Partial<ItemFormValues> {
  const { name, category, packSize } = option;
  const { quantity, unit } = getPackAmount(option);
  return {
    name,
    category,
    unit,
    quantity: String(quantity),
    packQuantity: formatPackQuantity(packSize),
  };
}

export function useAddItemController({ lookup, ...params }: StackParamList['AddItem'] = {}) {
  const { t } = useTranslation();
  const itemById = useReplica((replica) => replica.pantryItems);
  const [id] = useState(randomUUID);
  const [selectedOption, setSelectedOption] = useState<ProductOption | null>(null);
  const [isSuggesting, setIsSuggesting] = useState(!lookup);
  const [isSeparateItem, setIsSeparateItem] = useState(false);
  const scannedOption = lookup ? getScannedOption(lookup, itemById) : null;

  /** A suggestion applies only while its name is unedited; a scanned product always does. */
  function findProduct(name: string): ProductOption | null {
    return name === selectedOption?.name ? selectedOption : scannedOption;
  }

  function findExistingItem(name: string) {
    const itemId = findProduct(name)?.itemId;
    const lowerCaseName = name.trim().toLowerCase();
    // The item that this form creates enters the replica before the screen has closed.
    const candidates = isSeparateItem
      ? []
      : Object.values(itemById).filter((item) => item.id !== id);
    return candidates.find((item) =>
      itemId ? item.id === itemId : item.name.toLowerCase() === lowerCaseName,
    );
  }

  const form = useForm<ItemFormValues, unknown, ItemFormOutput>({
    resolver: (values, ...options) =>
      zodResolver(createItemSchema(findExistingItem(values.name)))(values, ...options),
    defaultValues: {
      ...BLANK_VALUES,
      name: params.name ?? '',
      ...(scannedOption && getOptionValues(scannedOption)),
    },
  });
  const name = useWatch({ control: form.control, name: 'name' });
  const product = findProduct(name);
  const existingItem = findExistingItem(name);
  const searchText = isSuggesting && name !== product?.name ? name : '';
  const { options: suggestions } = useProductOptions(searchText, MAX_SUGGESTION_COUNT);
  const { discardGuard, saveOperations } = useItemSave(form.formState.isDirty);

  function selectOption(option: ProductOption): void {
    Keyboard.dismiss();
    setSelectedOption(option);
    setIsSeparateItem(false);
    form.reset({ ...form.getValues(), ...getOptionValues(option) }, { keepDefaultValues: true });
  }

  const submitForm = form.handleSubmit((values) => {
    const identifiers = { id, barcode: lookup?.barcode };
    const operations = existingItem
      ? buildRestockOperations(values, identifiers, existingItem)
      : buildCreateOperations(values, identifiers, product);
    const quantity = formatQuantity(values.quantity, values.unit);
    return saveOperations(operations, t('items.add.added', { name: values.name, quantity }));
  });

  return {
    form,
    product,
    existingItem,
    suggestions,
    hasName: name.trim() !== '',
    discardGuard,
    selectOption,
    submitForm,
    setIsSuggesting,
    addSeparateItem: () => setIsSeparateItem(true),
  };
}
