import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PantryItem } from '@/api/generated';
import { AmountFields } from '@/components/ItemForm/AmountFields';
import { BestBeforeField } from '@/components/ItemForm/BestBeforeField';
import { DetailFields } from '@/components/ItemForm/DetailFields';
import { ItemPicture } from '@/components/ItemForm/ItemPicture';
import { DeletedItemScreen } from '@/components/Pantry/DeletedItemScreen';
import { Button } from '@/components/Shared/Button';
import { DiscardSheet } from '@/components/Shared/DiscardGuard';
import { FormTextField } from '@/components/Shared/Field';
import { Footnote } from '@/components/Shared/Footnote';
import { CloseButton, Header } from '@/components/Shared/Header';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { MAX_ITEM_NAME_LENGTH } from '@/lib/constants/limits';
import type { StackScreenProps } from '@/navigation/types';
import { useReplica } from '@/sync/hooks';

import { useEditItemController } from './useEditItemController';

function EditItemForm({ item }: { item: PantryItem }) {
  const { t } = useTranslation();
  const { form, discardGuard, submitForm } = useEditItemController(item);
  const { isDirty, isSubmitting, dirtyFields } = form.formState;
  const footer = (
    <>
      {dirtyFields.quantity && <Footnote text={t('items.edit.correctionHint')} />}
      <Button
        label={t('common.save')}
        isDisabled={!isDirty}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={<Header title={t('items.edit.title')} leading={<CloseButton />} />}
        footer={footer}
      >
        <ScrollBody isForm>
          <ItemPicture product={item} />
          <FormTextField
            control={form.control}
            name="name"
            label={t('items.fields.name')}
            maxLength={MAX_ITEM_NAME_LENGTH}
            autoCorrect={false}
            returnKeyType="done"
          />
          <AmountFields target={item} />
          <DetailFields />
          <BestBeforeField />
        </ScrollBody>
        <DiscardSheet guard={discardGuard} />
      </Screen>
    </FormProvider>
  );
}

export function EditItemScreen({ route }: StackScreenProps<'EditItem'>) {
  const item = useReplica((replica) => replica.pantryItems[route.params.itemId]);
  return item ? <EditItemForm item={item} /> : <DeletedItemScreen />;
}
