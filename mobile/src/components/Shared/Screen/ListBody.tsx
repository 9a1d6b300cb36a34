import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useLayoutEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { SPACING } from '@/lib/theme';

import { ListCell, RowCountContext } from './ListCell';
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
  const rowCountRef = useRef(0);

  useLayoutEffect(() => {
    rowCountRef.current = props.data?.length ?? 0;
  }, [props.data]);

  return (
    <RowCountContext value={rowCountRef}>
      <FlashList
        automaticallyAdjustKeyboardInsets
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        onScrollBeginDrag={Keyboard.dismiss}
        {...scrollProps}
        {...props}
      />
    </RowCountContext>
  );
}
