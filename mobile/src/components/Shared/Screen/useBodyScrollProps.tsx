import { useContext, useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';

import { useTheme } from '@/lib/theme';

import { BodyInsetsContext } from './Screen';

export type RefreshHandler = () => Promise<unknown>;

/** The insets, keyboard behaviour and pull to refresh that ScrollBody and ListBody share. */
export function useBodyScrollProps(gutter: number, onRefresh: RefreshHandler | undefined) {
  const { colors } = useTheme();
  const { top, bottom } = useContext(BodyInsetsContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    contentContainerStyle: { paddingTop: top, paddingBottom: bottom, paddingHorizontal: gutter },
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        progressViewOffset={top}
        progressBackgroundColor={colors.raised}
        colors={[colors.accentText]}
        tintColor={colors.accentText}
      />
    ),
  } satisfies ScrollViewProps;
}
