import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Frequency } from '@/api/generated';
import { DateField, SelectField } from '@/components/Shared/Field';
import { Row } from '@/components/Shared/Row';
import { Switch } from '@/components/Shared/Toggle';
import { formatCompactDate } from '@/lib/format/date';

import type { RecurringValues } from './useRecurringExpenseFormController';

export function StartDateField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<RecurringValues, 'startDate'>({ name: 'startDate' });

  return (
    <DateField
      label={t('recurring.startDate')}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

/** Its hint says which bills saving will add. */
export function FrequencyField({ isNew, today }: { isNew: boolean; today: string }) {
  const { t } = useTranslation();
  const { field } = useController<RecurringValues, 'frequency'>({ name: 'frequency' });
  const startDate = useWatch<RecurringValues, 'startDate'>({ name: 'startDate' });
  const options = Object.values(Frequency).map((value) => ({
    value,
    label: t(`recurring.schedules.${value}`),
  }));

  function getHint(): string {
    if (!isNew) {
      return t('recurring.hints.edit');
    }
    if (startDate === today) {
      return t('recurring.hints.today');
    }
    const date = formatCompactDate(startDate);
    return t(startDate < today ? 'recurring.hints.past' : 'recurring.hints.future', { date });
  }

  return (
    <SelectField
      label={t('recurring.frequency')}
      hint={getHint()}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function PauseField() {
  const { t } = useTranslation();
  const { field } = useController<RecurringValues, 'isPaused'>({ name: 'isPaused' });
  const label = t('recurring.pause');

  return (
    <Row
      isFlush
      title={label}
      subtitle={t('recurring.pauseHint')}
      trailingControl={<Switch label={label} isChecked={field.value} onChange={field.onChange} />}
    />
  );
}
