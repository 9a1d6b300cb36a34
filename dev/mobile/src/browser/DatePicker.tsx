import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Shared/Button';
import { Sheet } from '@/components/Shared/Sheet';
import { useTheme } from '@/lib/theme';
import type { DatePickerProps } from '@/services/types';

export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...sheetProps
}: DatePickerProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();

  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}
    >
      <input
        required
        type="date"
        aria-label={sheetProps.title}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        onChange={({ target }) => target.validity.valid && onChange(target.value)}
        style={{ colorScheme: scheme, fontSize: 18, padding: 14, borderRadius: 14, border: 0 }}
      />
    </Sheet>
  );
}
