import clamp from 'lodash/clamp';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { applyOpacity, RADIUS, useTheme } from '@/lib/theme';

interface ProgressBarProps {
  /** The filled part, from 0 to 1. */
  fraction: number;
  hexColor?: string;
  height?: number;
}

/** A decorative bar. Text beside it states the value. */
export function ProgressBar({ fraction, hexColor, height = 5 }: ProgressBarProps) {
  const { colors } = useTheme();
  const color = hexColor ?? colors.accent;
  const percent = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  const shape = { height, borderRadius: RADIUS.pill };

  useEffect(() => {
    percent.set(withTiming(clamp(fraction, 0, 1) * 100, { duration: 400 }));
  }, [fraction, percent]);

  return (
    <View aria-hidden style={[shape, { backgroundColor: applyOpacity(color, 0.14) }]}>
      <Animated.View style={[shape, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}
