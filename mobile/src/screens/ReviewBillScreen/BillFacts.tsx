import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useExpenseTypeOptions } from '@/components/Expenses/expenseTypes';
import { Fact, FactCard } from '@/components/Expenses/FactCard';
import { Banner } from '@/components/Shared/Banner';
import { Button } from '@/components/Shared/Button';
import { FieldError, TextField } from '@/components/Shared/Field';
import { OptionPicker } from '@/components/Shared/OptionPicker';
import { Sheet } from '@/components/Shared/Sheet';
import { Touchable } from '@/components/Shared/Touchable';
import { useServices } from '@/context/ServicesContext';
import { MAX_STORE_LENGTH } from '@/lib/constants/limits';
import { formatCompactDate } from '@/lib/format/date';
import { useSheet } from '@/lib/hooks/useSheet';

import type { ReviewSectionProps } from './useReviewBillController';

function PressableFact({
  onPress,
  ...props
}: ComponentProps<typeof Fact> & { onPress: () => void }) {
  return (
    <Touchable aria-label={`${props.label}: ${props.value}`} onPress={onPress}>
      <Fact hasChevron {...props} />
    </Touchable>
  );
}

/** The editable store, date and type. */
export function BillFacts({ controller: { form, bill } }: ReviewSectionProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const typeOptions = useExpenseTypeOptions();
  const storeSheet = useSheet();
  const datePicker = useSheet();
  const { control, formState } = form;
  const { value: store, onChange: setStore } = useController({ control, name: 'store' }).field;
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;

  return (
    <>
      <FactCard>
        <PressableFact
          label={t('review.facts.store')}
          value={store || t('review.facts.addStore')}
          maxLineCount={1}
          onPress={storeSheet.open}
        />
        <PressableFact
          label={t('review.facts.date')}
          value={formatCompactDate(date)}
          onPress={datePicker.open}
        />
        <OptionPicker
          label={t('review.facts.type')}
          options={typeOptions}
          value={type}
          onChange={setType}
        >
          <Fact
            hasChevron
            label={t('review.facts.type')}
            value={t(`common.expenseTypes.${type}`)}
          />
        </OptionPicker>
      </FactCard>
      <FieldError message={formState.errors.store?.message} />
      <FieldError message={formState.errors.date?.message} />
      {bill?.date === null && !formState.dirtyFields.date && (
        <Banner
          tone="neutral"
          icon="calendar-clear-outline"
          title={t('review.facts.unreadDate')}
          onPress={datePicker.open}
        />
      )}
      <Sheet
        title={t('review.facts.store')}
        isOpen={storeSheet.isOpen}
        onClose={storeSheet.close}
        footer={<Button label={t('common.done')} onPress={storeSheet.close} />}
      >
        <TextField
          autoFocus
          label={t('review.facts.storeName')}
          autoCapitalize="words"
          maxLength={MAX_STORE_LENGTH}
          returnKeyType="done"
          value={store}
          onChangeText={setStore}
          onSubmitEditing={storeSheet.close}
        />
      </Sheet>
      <DatePicker
        title={t('review.facts.date')}
        isOpen={datePicker.isOpen}
        value={date}
        onChange={setDate}
        onClose={datePicker.close}
      />
    </>
  );
}
