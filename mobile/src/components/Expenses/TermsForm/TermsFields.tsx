import unionBy from 'lodash/unionBy';
import { type ReactNode, useState } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmountInput } from '@/components/Expenses/AmountInput';
import { PersonField } from '@/components/Expenses/PersonField';
import { Columns } from '@/components/Shared/Stack';
import type { Person } from '@/lib/domain/people';
import { usePeople } from '@/lib/hooks/usePeople';

import type { TermsValues } from './terms';
import { TitleAndTypeFields } from './TitleAndTypeFields';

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
  const { control, getValues, setFocus } = useFormContext<TermsValues>();
  const [initialValues] = useState(() => getValues());
  const payers = unionBy(people, [getPerson(initialValues.payerId)], 'id');

  return (
    <>
      <FormAmountInput
        control={control}
        name="amountPaise"
        label={t('expenses.fields.amount')}
        autoFocus={initialValues.amountPaise === ''}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('title')}
      />
      <TitleAndTypeFields placeholder={titlePlaceholder} />
      <Columns gap="xl">
        {dateField}
        <Controller
          control={control}
          name="payerId"
          render={({ field, fieldState }) => (
            <PersonField
              label={t('expenses.fields.payer')}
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
