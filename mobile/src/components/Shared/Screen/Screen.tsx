import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, type ReactNode, useContext, useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer, useKeyboardClearance } from '@/components/Shared/Footer';
import { createStyles, HEADER_HEIGHT, SPACING, TAB_BAR_HEIGHT } from '@/lib/theme';

import { Glow } from './Glow';

/** The space that the header, the tab bar and the system bars cover in the screen's body. */
export const BodyInsetsContext = createContext({ top: 0, bottom: 0, keyboardClearance: 0 });

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** A ScrollBody or ListBody, and the screen's sheets. */
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext) === undefined ? 0 : TAB_BAR_HEIGHT;
  const { keyboardClearance, measureFooter } = useKeyboardClearance();
  const top = safeArea.top + (header ? HEADER_HEIGHT : 0) + SPACING.md;
  const bottom = (footer ? 0 : safeArea.bottom + tabBarHeight) + SPACING.xxl;
  const bodyInsets = useMemo(
    () => ({ top, bottom, keyboardClearance }),
    [top, bottom, keyboardClearance],
  );

  return (
    <View style={styles.screen}>
      <Glow />
      {header}
      <BodyInsetsContext value={bodyInsets}>{children}</BodyInsetsContext>
      {footer ? <Footer onLayout={measureFooter}>{footer}</Footer> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
