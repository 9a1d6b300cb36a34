import { type ReactNode, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, SPACING } from '@/lib/theme';

const FIELD_ERROR_HEIGHT = 32;

interface FooterProps {
  children: ReactNode;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The space to keep between a focused field and the keyboard: its error line and the Footer. */
export function useKeyboardClearance() {
  const [footerHeight, setFooterHeight] = useState(0);

  return {
    keyboardClearance: footerHeight + FIELD_ERROR_HEIGHT,
    measureFooter: (event: LayoutChangeEvent) => setFooterHeight(event.nativeEvent.layout.height),
  };
}

/** The main actions of a screen or form, pinned above the home bar or the keyboard. */
export function Footer({ children, onLayout }: FooterProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView
      onLayout={onLayout}
      offset={{ opened: insets.bottom }}
      style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: 10,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
