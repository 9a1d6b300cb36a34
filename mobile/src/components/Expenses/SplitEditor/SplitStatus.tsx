import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { FieldError } from '@/components/Shared/Field';
import { ProgressBar } from '@/components/Shared/ProgressBar';
import { Inline } from '@/components/Shared/Stack';
import { previewSplit, type SplitDraft, TOTAL_BASIS_POINTS } from '@/lib/domain/splitDraft';
import { formatMoney } from '@/lib/format/money';
import { formatBasisPoints } from '@/lib/format/percent';
import { SPACING, useTheme } from '@/lib/theme';

import { describeSplitProblem } from './describeSplitProblem';

/**
 * How much of a split is assigned, and why it cannot be saved. It belongs in the footer above Save,
 * where neither the keyboard nor a long list of people hides it.
 */
export function SplitStatus({ amountPaise, draft }: { amountPaise: number; draft: SplitDraft }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const preview = previewSplit(amountPaise, draft);
  const reason = <FieldError message={describeSplitProblem(draft.mode, preview)} />;
  if (draft.mode === 'equal') {
    return reason;
  }

  const total = draft.mode === 'exact' ? amountPaise : TOTAL_BASIS_POINTS;
  const formatValue = draft.mode === 'exact' ? formatMoney : formatBasisPoints;
  const assigned = total - preview.remaining;
  return (
    <View style={styles.status}>
      <ProgressBar
        fraction={total > 0 ? assigned / total : 0}
        hexColor={preview.problem ? colors.danger : colors.success}
      />
      <Inline style={styles.captions}>
        {reason}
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
  status: { gap: 2, paddingHorizontal: SPACING.xs },
  captions: { flexWrap: 'wrap', rowGap: 0 },
  assigned: { marginTop: 6, marginLeft: 'auto' },
});
