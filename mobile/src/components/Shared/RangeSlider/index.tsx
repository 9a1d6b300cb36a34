import clamp from 'lodash/clamp';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { playHaptic } from '@/lib/haptics';
import { MIN_TARGET_SIZE } from '@/lib/theme';

import { useStyles } from './styles';

const THUMB_INDEXES = [0, 1] as const;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type ThumbIndex = (typeof THUMB_INDEXES)[number];

interface RangeSliderProps {
  /** The accessible names of the lower and the upper thumb. */
  labels: [string, string];
  range: [number, number];
  limit: number;
  step: number;
  formatValue: (value: number) => string;
  onChange: (range: [number, number]) => void;
}

/** Selects a range between 0 and `limit`. The thumbs stay at least one `step` apart. */
export function RangeSlider({
  labels,
  range,
  limit,
  step,
  formatValue,
  onChange,
}: RangeSliderProps) {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const draggedIndex = useSharedValue<ThumbIndex>(0);
  const [lower, upper] = range;

  const getOffset = (value: number) => (value / limit) * trackWidth;
  const getValueAt = (x: number) => ((x - MIN_TARGET_SIZE / 2) / trackWidth) * limit;
  const findNearestIndex = (x: number) => (getValueAt(x) < (lower + upper) / 2 ? 0 : 1);

  function moveThumb(index: ThumbIndex, value: number): void {
    const snappedValue = Math.round(value / step) * step;
    const newRange: [number, number] =
      index === 0
        ? [clamp(snappedValue, 0, upper - step), upper]
        : [lower, clamp(snappedValue, lower + step, limit)];
    if (newRange[index] !== range[index]) {
      playHaptic('selection');
      onChange(newRange);
    }
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onBegin(({ x }) => draggedIndex.set(findNearestIndex(x)))
    .onUpdate(({ x }) => moveThumb(draggedIndex.get(), getValueAt(x)));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(12)
    .onStart(({ x }) => moveThumb(findNearestIndex(x), getValueAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        collapsable={false}
        onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width - MIN_TARGET_SIZE)}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View
            style={[styles.selection, { left: getOffset(lower), width: getOffset(upper - lower) }]}
          />
        </View>
        {THUMB_INDEXES.map((index) => (
          <View
            key={index}
            accessible
            accessibilityRole="adjustable"
            aria-label={labels[index]}
            aria-valuemin={0}
            aria-valuemax={limit}
            aria-valuenow={range[index]}
            aria-valuetext={formatValue(range[index])}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              moveThumb(
                index,
                range[index] + (nativeEvent.actionName === 'increment' ? step : -step),
              )
            }
            style={[styles.thumbTarget, { left: getOffset(range[index]) }]}
          >
            <View style={styles.thumb} />
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}
