import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { FieldError } from '@/components/Shared/Field';
import { ProgressBar } from '@/components/Shared/ProgressBar';
import { Inline } from '@/components/Shared/Stack';
import { type SplitPreview, TOTAL_BASIS_POINTS } from '@/lib/domain/splitDraft';
import { formatMoney } from '@/lib/format/money';
import { formatBasisPoints } from '@/lib/format/percent';
import { SPACING, useTheme } from '@/lib/theme';

import { describeSplitProblem } from './describeSplitProblem';

interface SplitProgressProps {
  mode: 'exact' | 'percent';
  amountPaise: number;
  preview: SplitPreview;
}

/** How much of the amount, or of 100 percent, has been assigned. */
export function SplitProgress({ mode, amountPaise, preview }: SplitProgressProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const total = mode === 'exact' ? amountPaise : TOTAL_BASIS_POINTS;
  const formatValue = mode === 'exact' ? formatMoney : formatBasisPoints;
  const assigned = total - preview.remaining;

  return (
    <View style={styles.progress}>
      <ProgressBar
        fraction={total > 0 ? assigned / total : 0}
        hexColor={preview.problem ? colors.danger : colors.success}
      />
      <Inline style={styles.captions}>
        <FieldError message={describeSplitProblem(mode, preview)} />
        <AppText variant="detail" color="secondary" style={styles.assigned}>
          {t('expenses.split.assigned', {
            assigned: formatValue(assigned),
            total: formatValue(total),
          })}
        </AppText>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  captions: { flexWrap: 'wrap', rowGap: 0 },
  assigned: { marginTop: 6, marginLeft: 'auto' },
});
