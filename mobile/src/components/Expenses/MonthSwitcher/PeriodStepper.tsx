import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/Shared/IconButton';
import { Inline } from '@/components/Shared/Stack';
import { playHaptic } from '@/lib/haptics';

interface PeriodStepperProps {
  period: 'month' | 'year';
  onStep: (offset: number) => void;
  /** The name of the current period. */
  children: ReactNode;
}

export function PeriodStepper({ period, onStep, children }: PeriodStepperProps) {
  const { t } = useTranslation();

  function handleStep(offset: number): void {
    playHaptic('selection');
    onStep(offset);
  }

  return (
    <Inline gap="xs" justify="center">
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={t(`expenses.${period}.previous`)}
        onPress={() => handleStep(-1)}
      />
      <View style={styles.period}>{children}</View>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={t(`expenses.${period}.next`)}
        onPress={() => handleStep(1)}
      />
    </Inline>
  );
}

// The minimum width keeps the arrows still while the period's name changes.
const styles = StyleSheet.create({ period: { minWidth: 148, flexShrink: 1 } });
