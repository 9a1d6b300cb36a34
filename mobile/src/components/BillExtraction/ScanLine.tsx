import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useStyles } from './styles';

/** Sweeps over the bill. Reanimated stops it under reduced motion. */
export function ScanLine() {
  const styles = useStyles();
  const topPercent = useSharedValue(10);
  const animatedStyle = useAnimatedStyle(() => ({ top: `${topPercent.get()}%` }));

  useEffect(() => {
    topPercent.set(withRepeat(withTiming(85, { duration: 1800 }), -1, true));
  }, [topPercent]);

  return <Animated.View style={[styles.scanLine, animatedStyle]} />;
}
