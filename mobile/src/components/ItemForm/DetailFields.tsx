import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, SelectField } from '@/components/Shared/Field';
import { Icon } from '@/components/Shared/Icon';
import { Columns } from '@/components/Shared/Stack';
import { CATEGORIES } from '@/lib/constants/categories';
import { CATEGORY_COLORS } from '@/lib/theme';

import { DurationField } from './DurationField';
import type { ItemFormValues } from './schema';

/** The surrounding form's category, low threshold and usual duration. */
export function DetailFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ItemFormValues>();
  const unit = useWatch({ control, name: 'unit' });

  return (
    <>
      <Columns gap="xl">
        <Controller
          control={control}
          name="category"
          render={({ field }) => (
            <SelectField
              label={t('items.fields.category')}
              leading={<Icon name="ellipse" size={10} hexColor={CATEGORY_COLORS[field.value]} />}
              options={CATEGORIES.map((value) => ({
                value,
                label: t(`common.categories.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="lowThreshold"
          label={t('items.fields.lowThreshold')}
          placeholder="0"
          suffix={t(`common.units.${unit}`)}
          inputMode="decimal"
          selectTextOnFocus
        />
      </Columns>
      <Controller
        control={control}
        name="usualDurationDays"
        render={({ field }) => <DurationField value={field.value} onChange={field.onChange} />}
      />
    </>
  );
}
