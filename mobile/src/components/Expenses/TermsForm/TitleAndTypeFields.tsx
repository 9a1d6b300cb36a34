import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ExpenseType } from '@/api/generated';
import { useExpenseTypeOptions } from '@/components/Expenses/expenseTypes';
import { SelectField, TextField } from '@/components/Shared/Field';
import { Columns } from '@/components/Shared/Stack';
import { MAX_EXPENSE_TITLE_LENGTH } from '@/lib/constants/limits';
import { inferExpenseType } from '@/lib/domain/expenseType';

import type { TermsValues } from './terms';

/** In a form that opened blank, the type follows the title until the user chooses one. */
export function TitleAndTypeFields({ placeholder }: { placeholder: string }) {
  const { t } = useTranslation();
  const typeOptions = useExpenseTypeOptions();
  const {
    field: { ref, ...titleField },
    fieldState,
  } = useController<TermsValues, 'title'>({ name: 'title' });
  const { field: typeField } = useController<TermsValues, 'type'>({ name: 'type' });
  const [isTypeInferred, setIsTypeInferred] = useState(titleField.value === '');

  function changeTitle(title: string): void {
    titleField.onChange(title);
    if (isTypeInferred) {
      typeField.onChange(inferExpenseType(title));
    }
  }

  function selectType(type: ExpenseType): void {
    setIsTypeInferred(false);
    typeField.onChange(type);
  }

  return (
    <Columns gap="xl">
      <TextField
        ref={ref}
        label={t('expenses.fields.title')}
        placeholder={placeholder}
        maxLength={MAX_EXPENSE_TITLE_LENGTH}
        returnKeyType="done"
        value={titleField.value}
        error={fieldState.error?.message}
        onChangeText={changeTitle}
      />
      <SelectField
        label={t('expenses.fields.type')}
        options={typeOptions}
        value={typeField.value}
        onChange={selectType}
      />
    </Columns>
  );
}
