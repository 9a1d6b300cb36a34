import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableField } from '@/components/Shared/Field';
import { Inline } from '@/components/Shared/Stack';
import { TextLink } from '@/components/Shared/TextLink';
import { useServices } from '@/context/ServicesContext';
import { formatDate } from '@/lib/format/date';
import { useSheet } from '@/lib/hooks/useSheet';
import { useToday } from '@/lib/hooks/useToday';

import type { ItemFormValues } from './schema';

/** The surrounding form's optional best-before date. */
export function BestBeforeField() {
  const { control } = useFormContext<ItemFormValues>();
  const { value, onChange } = useController({ control, name: 'bestBeforeDate' }).field;
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const today = useToday();
  const picker = useSheet();
  const label = t('items.fields.bestBefore');

  return (
    <Inline align="flex-end" gap="md">
      <View style={styles.field}>
        <PressableField
          label={label}
          valueText={value ? formatDate(value) : t('items.fields.noDate')}
          icon="calendar-clear-outline"
          onPress={picker.open}
        />
      </View>
      {value !== null && <TextLink label={t('common.clear')} onPress={() => onChange(null)} />}
      <DatePicker
        title={label}
        isOpen={picker.isOpen}
        value={value ?? today}
        onChange={onChange}
        onClose={picker.close}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
