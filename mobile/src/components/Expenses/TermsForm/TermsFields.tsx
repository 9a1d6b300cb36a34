import unionBy from 'lodash/unionBy';
import { type ReactNode, useState } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmountInput } from '@/components/Expenses/AmountInput';
import { useExpenseTypeOptions } from '@/components/Expenses/expenseTypes';
import { PayerField } from '@/components/Expenses/PayerPicker';
import { FormTextField, SelectField } from '@/components/Shared/Field';
import { Columns } from '@/components/Shared/Stack';
import { MAX_EXPENSE_TITLE_LENGTH } from '@/lib/constants/limits';
import type { Person } from '@/lib/domain/people';
import { usePeople } from '@/lib/hooks/usePeople';

import type { TermsValues } from './terms';

interface TermsFieldsProps {
  /** Who can be chosen as the payer, besides the one that the form opened with. */
  people: Person[];
  titlePlaceholder: string;
  dateField: ReactNode;
}

/** The amount, title, type and payer of the surrounding form. */
export function TermsFields({ people, titlePlaceholder, dateField }: TermsFieldsProps) {
  const { t } = useTranslation();
  const { getPerson } = usePeople();
  const typeOptions = useExpenseTypeOptions();
  const { control, getValues } = useFormContext<TermsValues>();
  const [initialValues] = useState(() => getValues());
  const payers = unionBy(people, [getPerson(initialValues.payerId)], 'id');

  return (
    <>
      <FormAmountInput
        control={control}
        name="amountPaise"
        label={t('expenses.fields.amount')}
        autoFocus={initialValues.amountPaise === ''}
      />
      <Columns gap="xl">
        <FormTextField
          control={control}
          name="title"
          label={t('expenses.fields.title')}
          placeholder={titlePlaceholder}
          maxLength={MAX_EXPENSE_TITLE_LENGTH}
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <SelectField
              label={t('expenses.fields.type')}
              options={typeOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Columns>
      <Columns gap="xl">
        {dateField}
        <Controller
          control={control}
          name="payerId"
          render={({ field, fieldState }) => (
            <PayerField
              people={payers}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </Columns>
    </>
  );
}
