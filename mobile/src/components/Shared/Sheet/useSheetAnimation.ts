import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';

import { CLOSE_DURATION_MS } from './SheetLayer';

const SPRING_CONFIG = { damping: 28, stiffness: 280, mass: 1, overshootClamping: true };
const CLOSE_DRAG_DISTANCE = 100;

/** Reanimated skips these animations when the system requests reduced motion. */
export function useSheetAnimation(isOpen: boolean, onClose: () => void) {
  const windowHeight = useWindowDimensions().height;
  const openProgress = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    openProgress.set(
      isOpen ? withSpring(1, SPRING_CONFIG) : withTiming(0, { duration: CLOSE_DURATION_MS }),
    );
  }, [isOpen, openProgress]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate((event) => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      dragDistance.set(withSpring(0, SPRING_CONFIG));
      if (event.translationY > CLOSE_DRAG_DISTANCE) {
        onClose();
      }
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * windowHeight + dragDistance.get() }],
  }));

  return { dragGesture, backdropStyle, panelStyle };
}
