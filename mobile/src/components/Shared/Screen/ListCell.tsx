import { createContext, type RefObject, useContext } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

export const RowCountContext = createContext<RefObject<number>>({ current: 0 });

/** FlashList throws on a layout event that arrives after its row is gone (Shopify/flash-list#2291). */
export function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const rowCountRef = useContext(RowCountContext);

  function handleLayout(event: LayoutChangeEvent): void {
    if (index < rowCountRef.current) {
      onLayout?.(event);
    }
  }

  return <View onLayout={handleLayout} {...props} />;
}
