import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SplitField } from '@/components/Expenses/TermsForm/SplitField';
import { TermsFields } from '@/components/Expenses/TermsForm/TermsFields';
import { DateField, FormTextField } from '@/components/Shared/Field';
import { MAX_STORE_LENGTH } from '@/lib/constants/limits';
import type { Person } from '@/lib/domain/people';

import type { ExpenseValues } from './useExpenseForm';

interface ExpenseFieldsProps {
  people: Person[];
  isMoneyShared: boolean;
}

export function ExpenseFields({ people, isMoneyShared }: ExpenseFieldsProps) {
  const { t } = useTranslation();
  const { control, formState } = useFormContext<ExpenseValues>();
  const hasStore = Boolean(formState.defaultValues?.store);
  const dateField = (
    <Controller
      control={control}
      name="date"
      render={({ field, fieldState }) => (
        <DateField
          label={t('expenses.fields.date')}
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
    />
  );

  return (
    <>
      <TermsFields
        people={people}
        titlePlaceholder={t('expenses.form.titlePlaceholder')}
        dateField={dateField}
      />
      {hasStore && (
        <FormTextField
          control={control}
          name="store"
          label={t('expenses.fields.store')}
          maxLength={MAX_STORE_LENGTH}
        />
      )}
      <SplitField isMoneyShared={isMoneyShared} />
    </>
  );
}
