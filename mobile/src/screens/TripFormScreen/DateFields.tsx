import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/Shared/Field';
import { Columns } from '@/components/Shared/Stack';

import type { TripFormValues } from './tripForm';

export function DateFields() {
  const { t } = useTranslation();
  const start = useController<TripFormValues, 'startDate'>({ name: 'startDate' });
  const end = useController<TripFormValues, 'endDate'>({ name: 'endDate' });

  function changeStartDate(startDate: string): void {
    start.field.onChange(startDate);
    if (end.field.value < startDate) {
      end.field.onChange(startDate);
    }
  }

  return (
    <Columns gap="xl">
      <DateField
        label={t('trips.form.startDate')}
        value={start.field.value}
        error={start.fieldState.error?.message}
        onChange={changeStartDate}
      />
      <DateField
        label={t('trips.form.endDate')}
        value={end.field.value}
        minimumDate={start.field.value}
        error={end.fieldState.error?.message}
        onChange={end.field.onChange}
      />
    </Columns>
  );
}
