import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BarcodeLookup } from '@/api/generated';
import { ProductOptionList } from '@/components/Catalog/ProductOptionList';
import { AmountFields } from '@/components/ItemForm/AmountFields';
import { BestBeforeField } from '@/components/ItemForm/BestBeforeField';
import { DetailFields } from '@/components/ItemForm/DetailFields';
import { ItemPicture } from '@/components/ItemForm/ItemPicture';
import { Badge } from '@/components/Shared/Badge';
import { Banner } from '@/components/Shared/Banner';
import { Button } from '@/components/Shared/Button';
import { DiscardSheet } from '@/components/Shared/DiscardGuard';
import { FormTextField } from '@/components/Shared/Field';
import { CloseButton, Header } from '@/components/Shared/Header';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { MAX_ITEM_NAME_LENGTH } from '@/lib/constants/limits';
import { formatQuantity } from '@/lib/format/quantity';
import type { StackScreenProps } from '@/navigation/types';

import { useAddItemController } from './useAddItemController';

function BarcodeBadge({ lookup: { barcode, product, itemId } }: { lookup: BarcodeLookup }) {
  const { t } = useTranslation();

  return product || itemId ? (
    <Badge tone="success" icon="barcode-outline" label={t('items.add.barcodeFound', { barcode })} />
  ) : (
    <Badge icon="barcode-outline" label={t('items.add.barcodeKept', { barcode })} />
  );
}

export function AddItemScreen({ route }: StackScreenProps<'AddItem'>) {
  const { t } = useTranslation();
  const lookup = route.params?.lookup;
  const controller = useAddItemController(route.params);
  const { form, product, existingItem, suggestions, setIsSuggesting } = controller;
  // Suggestions need the picture's space to stay above the keyboard.
  const hasPicture = suggestions.length === 0 && (product !== null || lookup !== undefined);

  const footer = (
    <Button
      label={existingItem ? t('items.add.addStock') : t('items.add.submit')}
      isDisabled={!controller.hasName}
      isBusy={form.formState.isSubmitting}
      onPress={controller.submitForm}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={<Header title={t('items.add.title')} leading={<CloseButton />} />}
        footer={footer}
      >
        <ScrollBody isForm>
          {hasPicture && (
            <ItemPicture product={product}>
              {lookup && <BarcodeBadge lookup={lookup} />}
            </ItemPicture>
          )}
          <FormTextField
            control={form.control}
            name="name"
            label={t('items.fields.name')}
            placeholder={t('items.fields.namePlaceholder')}
            maxLength={MAX_ITEM_NAME_LENGTH}
            autoFocus={!lookup}
            autoCorrect={false}
            returnKeyType="done"
            onFocus={() => setIsSuggesting(true)}
            onSubmitEditing={() => setIsSuggesting(false)}
          />
          {suggestions.length > 0 && (
            <ProductOptionList options={suggestions} onSelect={controller.selectOption} />
          )}
          {existingItem && (
            <Banner
              tone="accent"
              icon="file-tray-stacked"
              title={t('items.inPantry')}
              message={t('items.add.currentStock', {
                quantity: formatQuantity(existingItem.quantity, existingItem.unit),
              })}
            />
          )}
          <AmountFields target={existingItem} onQuantityFocus={() => setIsSuggesting(false)} />
          {!existingItem && <DetailFields />}
          <BestBeforeField />
          {existingItem && (
            <Button
              variant="text"
              label={t('items.add.addSeparately')}
              onPress={controller.addSeparateItem}
            />
          )}
        </ScrollBody>
        <DiscardSheet guard={controller.discardGuard} />
      </Screen>
    </FormProvider>
  );
}
