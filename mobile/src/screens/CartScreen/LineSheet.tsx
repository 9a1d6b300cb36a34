import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CartLine } from '@/api/generated';
import { AmountFields } from '@/components/ItemForm/AmountFields';
import { Button } from '@/components/Shared/Button';
import { DiscardSheet, useSheetDiscardGuard } from '@/components/Shared/DiscardGuard';
import { FormTextField } from '@/components/Shared/Field';
import { ProductImage } from '@/components/Shared/ProductImage';
import { Row } from '@/components/Shared/Row';
import { Sheet } from '@/components/Shared/Sheet';
import { Columns, Stack } from '@/components/Shared/Stack';
import { MAX_ITEM_NAME_LENGTH } from '@/lib/constants/limits';

import type { LineEdit } from './useLineActions';
import { useLineForm } from './useLineForm';

interface LineSheetProps {
  edit: LineEdit;
  isOpen: boolean;
  onClose: () => void;
  onRemove: (line: CartLine) => void;
}

/** Edits a line, or asks for the amount or pack size that its purchase needs. */
export function LineSheet({ edit, isOpen, onClose, onRemove }: LineSheetProps) {
  const { t } = useTranslation();
  const { form, target, submitForm } = useLineForm(edit, onClose);
  const discardGuard = useSheetDiscardGuard(form.formState.isDirty, onClose);
  const { line, item, blockedOperation } = edit;

  function removeLine(): void {
    onClose();
    onRemove(line);
  }

  const footer = (
    <Columns>
      {!blockedOperation && line.status === 'open' && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('cart.line.remove')}
          onPress={removeLine}
        />
      )}
      <Button label={t('common.save')} isBusy={form.formState.isSubmitting} onPress={submitForm} />
    </Columns>
  );

  return (
    <Sheet
      title={t(blockedOperation ? 'cart.line.amountQuestion' : 'cart.line.editTitle')}
      isOpen={isOpen}
      onClose={discardGuard.requestClose}
      footer={footer}
    >
      <FormProvider {...form}>
        <Stack gap="lg">
          {blockedOperation ? (
            <Row
              isFlush
              title={line.name}
              leading={<ProductImage imageUrl={line.imageUrl} category={line.category} />}
            />
          ) : (
            <FormTextField
              control={form.control}
              name="name"
              label={t('items.fields.name')}
              hint={item && t('cart.line.linkedHint', { name: item.name })}
              maxLength={MAX_ITEM_NAME_LENGTH}
              autoCorrect={false}
              returnKeyType="done"
            />
          )}
          <AmountFields target={target} />
        </Stack>
      </FormProvider>
      <DiscardSheet guard={discardGuard} />
    </Sheet>
  );
}
