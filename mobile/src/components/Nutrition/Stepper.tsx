import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { IconButton } from '@/components/Shared/IconButton';
import { playHaptic } from '@/lib/haptics';
import { createStyles, RADIUS } from '@/lib/theme';

interface StepperProps {
  /** What is counted, for the accessible names of the buttons. */
  name: string;
  onStep: (direction: -1 | 1) => void;
  canDecrease?: boolean;
  canIncrease?: boolean;
  /** Separate round buttons around a figure, in place of one pill. */
  isLarge?: boolean;
  children: ReactNode;
}

export function Stepper({
  name,
  onStep,
  canDecrease = true,
  canIncrease = true,
  isLarge = false,
  children,
}: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const buttonProps = { size: 44, variant: isLarge ? 'neutral' : 'plain' } as const;

  function handleStep(direction: -1 | 1): void {
    playHaptic('selection');
    onStep(direction);
  }

  return (
    <View style={[styles.stepper, !isLarge && styles.pill]}>
      <IconButton
        icon="remove"
        label={t('nutrition.decrease', { name })}
        isDisabled={!canDecrease}
        onPress={() => handleStep(-1)}
        {...buttonProps}
      />
      {children}
      <IconButton
        icon="add"
        label={t('nutrition.increase', { name })}
        isDisabled={!canIncrease}
        onPress={() => handleStep(1)}
        {...buttonProps}
      />
    </View>
  );
}

interface ServingStepperProps {
  name: string;
  value: number;
  maximum: number;
  onChange: (value: number) => void;
}

export function ServingStepper({ name, value, maximum, onChange }: ServingStepperProps) {
  const styles = useStyles();
  return (
    <Stepper
      name={name}
      canDecrease={value > 1}
      canIncrease={value < maximum}
      onStep={(direction) => onChange(value + direction)}
    >
      <AppText variant="amount" align="center" aria-live="polite" style={styles.count}>
        {value}
      </AppText>
    </Stepper>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  pill: { borderRadius: RADIUS.pill, backgroundColor: colors.fill },
  count: { minWidth: 24 },
}));
