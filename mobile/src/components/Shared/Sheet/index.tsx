import { useEffect, useEffectEvent } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetLayer, useIsPresented } from './SheetLayer';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetProps extends SheetPanelProps {
  /** Runs once the modal is gone. iOS dismisses a system picker that was opened any earlier. */
  onClosed?: () => void;
}

/** A bottom sheet. Its children are mounted only while it is visible. */
export function Sheet({ onClosed, ...props }: SheetProps) {
  const isPresented = useIsPresented(props.isOpen);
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
        <SheetLayer>
          <SheetPanel {...props} />
        </SheetLayer>
      </GestureHandlerRootView>
    </Modal>
  );
}
