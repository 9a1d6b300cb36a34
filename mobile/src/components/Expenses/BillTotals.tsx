import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Inline, Stack } from '@/components/Shared/Stack';
import { formatMoney } from '@/lib/format/money';
import { SPACING } from '@/lib/theme';

function TotalRow({ label, amountPaise }: { label: string; amountPaise: number }) {
  return (
    <Inline accessible>
      <AppText color="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="control" color={amountPaise < 0 ? 'success' : 'text'}>
        {formatMoney(amountPaise)}
      </AppText>
    </Inline>
  );
}

interface BillTotalsProps {
  lines: { pricePaise: number }[];
  totalPaise: number;
}

/** The sum of a bill's lines, and its difference from the printed total. */
export function BillTotals({ lines, totalPaise }: BillTotalsProps) {
  const { t } = useTranslation();
  const subtotalPaise = sumBy(lines, 'pricePaise');

  return (
    <Stack gap="sm" style={styles.totals}>
      <TotalRow
        label={t('expenses.lines.count', { count: lines.length })}
        amountPaise={subtotalPaise}
      />
      {totalPaise !== subtotalPaise && (
        <TotalRow
          label={t('expenses.lines.feesAndDiscounts')}
          amountPaise={totalPaise - subtotalPaise}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  totals: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  label: { flex: 1 },
});
