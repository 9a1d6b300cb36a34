import { type ReactNode, useContext } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '@/lib/theme';

import { BodyInsetsContext } from './Screen';
import { type RefreshHandler, useBodyScrollProps } from './useBodyScrollProps';

interface ScrollBodyProps {
  children: ReactNode;
  /** Uses the wider gutter of forms, and the same gap between children. */
  isForm?: boolean;
  onRefresh?: RefreshHandler;
}

/** The scrolling content of a Screen. It keeps the focused field above the keyboard. */
export function ScrollBody({ children, isForm = false, onRefresh }: ScrollBodyProps) {
  const { keyboardClearance } = useContext(BodyInsetsContext);
  const { contentContainerStyle, ...scrollProps } = useBodyScrollProps(
    isForm ? SPACING.xl : SPACING.lg,
    onRefresh,
  );

  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardClearance}
      contentContainerStyle={[contentContainerStyle, { flexGrow: 1, gap: isForm ? SPACING.xl : 0 }]}
      {...scrollProps}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
