import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { Icon } from '@/components/Shared/Icon';
import { Sheet } from '@/components/Shared/Sheet';
import { Touchable } from '@/components/Shared/Touchable';
import { formatIsoMonth, formatMonth } from '@/lib/format/date';
import { useSheet } from '@/lib/hooks/useSheet';
import { useToday } from '@/lib/hooks/useToday';
import { MIN_TARGET_SIZE } from '@/lib/theme';

import { MonthGrid, type MonthProps } from './MonthGrid';
import { PeriodStepper } from './PeriodStepper';

/** Steps or jumps to a month. Later months stay reachable, since an expense can be dated ahead. */
export function MonthSwitcher({ month, onChange }: MonthProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const currentMonth = formatIsoMonth(useToday());

  function selectMonth(newMonth: string): void {
    sheet.close();
    onChange(newMonth);
  }

  return (
    <>
      <PeriodStepper
        period="month"
        onStep={(offset) => onChange(formatIsoMonth(dayjs(month).add(offset, 'month')))}
      >
        <Touchable
          aria-label={`${t('expenses.month.choose')}: ${formatMonth(month)}`}
          onPress={sheet.open}
          style={styles.month}
        >
          <AppText aria-live="polite" variant="rowTitle" align="center" style={styles.name}>
            {formatMonth(month)}
          </AppText>
          <Icon name="caret-down" size={12} color="secondary" />
        </Touchable>
      </PeriodStepper>
      <Sheet
        title={t('expenses.month.choose')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        footer={
          <Button
            variant="neutral"
            label={t('expenses.month.current')}
            onPress={() => selectMonth(currentMonth)}
          />
        }
      >
        <MonthGrid month={month} onChange={selectMonth} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  month: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
  },
  name: { flexShrink: 1 },
});
