import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { IconButton } from '@/components/Shared/IconButton';
import { Inline } from '@/components/Shared/Stack';
import { formatIsoMonth, formatMonth } from '@/lib/format/date';
import { playHaptic } from '@/lib/haptics';

interface MonthSwitcherProps {
  /** An ISO month: 2027-01. */
  month: string;
  onChange: (month: string) => void;
}

/** Steps through the months. Later months stay reachable, since an expense can be dated ahead. */
export function MonthSwitcher({ month, onChange }: MonthSwitcherProps) {
  const { t } = useTranslation();

  function shiftMonth(monthCount: number): void {
    playHaptic('selection');
    onChange(formatIsoMonth(dayjs(month).add(monthCount, 'month')));
  }

  return (
    <Inline gap="xs" justify="center">
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={t('expenses.month.previous')}
        onPress={() => shiftMonth(-1)}
      />
      <AppText aria-live="polite" variant="rowTitle" align="center" style={styles.month}>
        {formatMonth(month)}
      </AppText>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={t('expenses.month.next')}
        onPress={() => shiftMonth(1)}
      />
    </Inline>
  );
}

// The minimum width keeps the arrows still while the month's name changes.
const styles = StyleSheet.create({ month: { minWidth: 124, flexShrink: 1 } });
