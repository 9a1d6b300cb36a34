import { useServices } from '@/context/ServicesContext';
import { formatDate } from '@/lib/format/date';
import { useSheet } from '@/lib/hooks/useSheet';
import type { DatePickerProps } from '@/services/types';

import type { FieldProps } from './FieldFrame';
import { PressableField } from './PressableField';

type DateFieldProps = FieldProps & Omit<DatePickerProps, 'title' | 'isOpen' | 'onClose'>;

export function DateField({ label, error, hint, ...pickerProps }: DateFieldProps) {
  const { DatePicker } = useServices();
  const picker = useSheet();

  return (
    <>
      <PressableField
        label={label}
        error={error}
        hint={hint}
        valueText={formatDate(pickerProps.value)}
        icon="calendar-clear-outline"
        onPress={picker.open}
      />
      <DatePicker title={label} isOpen={picker.isOpen} onClose={picker.close} {...pickerProps} />
    </>
  );
}
