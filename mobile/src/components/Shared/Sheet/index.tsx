import { useEffect, useEffectEvent, useState } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetLayerContext, useIsPresented } from './SheetLayer';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetProps extends SheetPanelProps {
  /** Runs once the modal is gone. iOS dismisses a system picker that was opened any earlier. */
  onClosed?: () => void;
}

/** A bottom sheet. Its children are mounted only while it is visible. */
export function Sheet({ onClosed, ...props }: SheetProps) {
  const nestedLayer = useState<string | null>(null);
  const [nestedSheetId] = nestedLayer;
  // If two stacked modals are dismissed together, iOS leaves the outer one blocking every touch.
  const isPresented = useIsPresented(props.isOpen || nestedSheetId !== null);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  useEffect(() => {
    if (isPresented) {
      return () => notifyClosed();
    }
  }, [isPresented]);

  if (!isPresented) {
    return null;
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={props.onClose}>
      <GestureHandlerRootView>
        <SheetLayerContext value={nestedLayer}>
          <SheetPanel {...props} />
        </SheetLayerContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
