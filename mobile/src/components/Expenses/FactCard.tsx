import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Card } from '@/components/Shared/Card';
import { Icon } from '@/components/Shared/Icon';
import { Inline, Stack } from '@/components/Shared/Stack';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { createStyles, MIN_TARGET_SIZE, SPACING } from '@/lib/theme';

/** A card of equal columns. Each child is a Fact, or a control that contains one. */
export function FactCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  if (isLargeText) {
    return (
      <Card>
        <Stack>{children}</Stack>
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      {Children.map(children, (child, index) => (
        <View style={[styles.column, index > 0 && styles.dividedColumn]}>{child}</View>
      ))}
    </Card>
  );
}

interface FactProps {
  label: string;
  value: string;
  hasChevron?: boolean;
  maxLineCount?: number;
}

export function Fact({ label, value, hasChevron = false, maxLineCount = 2 }: FactProps) {
  const styles = useStyles();

  return (
    <Stack gap="xs" align="center" style={styles.fact}>
      <AppText variant="label" color="secondary" align="center">
        {label}
      </AppText>
      <Inline gap="xs" style={styles.valueRow}>
        <AppText
          variant="rowTitle"
          align="center"
          numberOfLines={maxLineCount}
          style={styles.value}
        >
          {value}
        </AppText>
        {hasChevron && <Icon name="chevron-down" size={14} color="secondary" />}
      </Inline>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', paddingHorizontal: 0, paddingTop: 14, paddingBottom: SPACING.md },
  column: { flex: 1 },
  dividedColumn: { borderLeftWidth: 1, borderColor: colors.divider },
  fact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.sm },
  valueRow: { maxWidth: '100%' },
  value: { flexShrink: 1, minWidth: 0 },
}));
