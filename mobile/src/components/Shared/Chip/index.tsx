import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Touchable } from '@/components/Shared/Touchable';
import { playHaptic } from '@/lib/haptics';

import { useStyles } from './styles';

interface ChipProps {
  label: string;
  /** Omitted for the role `button`. */
  isSelected?: boolean;
  onPress: () => void;
  leading?: ReactNode;
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({ label, isSelected, onPress, leading, role = 'radio' }: ChipProps) {
  const styles = useStyles();

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {leading}
      <AppText variant="control" color={isSelected ? 'text' : 'secondary'}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A row of chips that scrolls horizontally across the screen's gutters. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}
