import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/Shared/AppText';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { createStyles, FOOTER_HEIGHT, RADIUS, SPACING } from '@/lib/theme';

interface SnackbarProps {
  message: string;
  leading?: ReactNode;
  bottomOffset: number;
  /** TextLinks in the colour `inverseAccentText`. */
  children: ReactNode;
}

/** Floats above the tab bar, a Footer or the keyboard. */
export function Snackbar({ message, leading, bottomOffset, children }: SnackbarProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const bottom = useSafeAreaInsets().bottom + FOOTER_HEIGHT + bottomOffset;

  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={[styles.container, { bottom }]}>
      <View role="status" style={[styles.snackbar, isLargeText && styles.wrappingSnackbar]}>
        {leading}
        <AppText color="background" style={isLargeText ? styles.wideMessage : styles.message}>
          {message}
        </AppText>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors, cardShadow }) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.text,
    boxShadow: cardShadow,
  },
  wrappingSnackbar: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  message: { flex: 1 },
  wideMessage: { flexGrow: 1, flexBasis: '75%' },
}));
