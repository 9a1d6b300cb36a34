import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/Shared/Button';
import { Sheet } from '@/components/Shared/Sheet';
import { Stack } from '@/components/Shared/Stack';
import { formatIsoDate } from '@/lib/format/date';
import { useTheme } from '@/lib/theme';
import type { DatePickerProps } from '@/services/types';

function getNativeDates({ value, minimumDate, maximumDate }: DatePickerProps) {
  return {
    value: dayjs(value).toDate(),
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).toDate() : undefined,
  };
}

function AndroidDatePicker(props: DatePickerProps) {
  // The imperative API keeps the dialog's selection when the screen behind it renders again.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getNativeDates(props),
      onDismiss: props.onClose,
      onValueChange(_event, date) {
        props.onClose();
        props.onChange(formatIsoDate(date));
      },
    });
  });

  useEffect(() => {
    if (props.isOpen) {
      openDialog();
    }
  }, [props.isOpen]);

  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const { colors, scheme } = useTheme();
  const { title, isOpen, onChange, onClose } = props;

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Stack align="center">
        <DateTimePicker
          {...getNativeDates(props)}
          display="inline"
          locale={`${i18n.language}-IN`}
          themeVariant={scheme}
          accentColor={colors.accentText}
          onValueChange={(_event, date) => onChange(formatIsoDate(date))}
        />
      </Stack>
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
