import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Chip } from '@/components/Shared/Chip';
import { SPACING } from '@/lib/theme';

const DURATIONS = [
  { name: 'oneWeek', days: 7 },
  { name: 'twoWeeks', days: 14 },
  { name: 'oneMonth', days: 30 },
  { name: 'longer', days: 90 },
] as const;

interface DurationFieldProps {
  value: number | null;
  onChange: (days: number | null) => void;
}

/** Pressing the selected duration again clears it. */
export function DurationField({ value, onChange }: DurationFieldProps) {
  const { t } = useTranslation();

  return (
    <View>
      <AppText variant="title">{t('items.duration.label')}</AppText>
      <AppText variant="detail" color="secondary">
        {t('items.duration.hint')}
      </AppText>
      <View role="radiogroup" aria-label={t('items.duration.label')} style={styles.options}>
        {DURATIONS.map(({ name, days }) => (
          <View key={name} style={styles.option}>
            <Chip
              label={t(`items.duration.${name}`)}
              isSelected={days === value}
              onPress={() => onChange(days === value ? null : days)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.md },
  option: { flexGrow: 1 },
});
