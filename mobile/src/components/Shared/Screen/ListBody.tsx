import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { Keyboard } from 'react-native';

import { SPACING } from '@/lib/theme';

import { type RefreshHandler, useBodyScrollProps } from './useBodyScrollProps';

// By default FlashList anchors the first visible row, which hides a row inserted above it.
const NO_SCROLL_ANCHOR = { disabled: true };

interface ListBodyProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?: RefreshHandler;
}

/** The content of a Screen as a virtualised list. */
export function ListBody<Item>({ onRefresh, ...props }: ListBodyProps<Item>) {
  const scrollProps = useBodyScrollProps(SPACING.lg, onRefresh);
  return (
    <FlashList
      automaticallyAdjustKeyboardInsets
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      onScrollBeginDrag={Keyboard.dismiss}
      {...scrollProps}
      {...props}
    />
  );
}
