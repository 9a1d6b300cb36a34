import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { Macro } from '@/lib/domain/nutrition';
import { NUTRIENT_COLORS } from '@/lib/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const TRACK_OPACITY = 0.2;
/** In stroke widths. The round caps take up one of them. */
const SEGMENT_GAP = 1.3;

interface RingSegment {
  color: string;
  /** The segment's part of the circle. The shares of a ring sum to 1. */
  share: number;
  /** The filled part of the segment, from 0 to 1. */
  fraction: number;
}

interface RingShape {
  size: number;
  strokeWidth: number;
}

function Arc({
  size,
  strokeWidth,
  color,
  share,
  fraction,
  startShare,
}: RingShape & RingSegment & { startShare: number }) {
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const gapLength = share < 1 ? SEGMENT_GAP * strokeWidth : 0;
  const arcLength = Math.max(share * circumference - gapLength, 1);
  const startDegrees = (startShare + gapLength / 2 / circumference) * 360 - 90;

  const animatedFraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: arcLength * (1 - animatedFraction.get()),
  }));

  useEffect(() => {
    animatedFraction.set(withTiming(clamp(fraction, 0, 1), { duration: 400 }));
  }, [animatedFraction, fraction]);

  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    stroke: color,
    strokeWidth,
    strokeLinecap: 'round',
    strokeDasharray: [arcLength, circumference],
    transform: `rotate(${startDegrees} ${center} ${center})`,
  } as const;

  return (
    <>
      <Circle {...circleProps} strokeOpacity={TRACK_OPACITY} />
      {fraction > 0 && <AnimatedCircle {...circleProps} animatedProps={animatedProps} />}
    </>
  );
}

/** A decorative progress ring. Text beside it states the values. */
export function Ring({ segments, ...shape }: RingShape & { segments: RingSegment[] }) {
  return (
    <View aria-hidden>
      <Svg width={shape.size} height={shape.size}>
        {segments.map((segment, index) => (
          <Arc
            key={segment.color}
            startShare={sumBy(segments.slice(0, index), 'share')}
            {...shape}
            {...segment}
          />
        ))}
      </Svg>
    </View>
  );
}

export function MacroRing({ macro, fraction }: { macro: Macro; fraction: number }) {
  return (
    <Ring
      size={32}
      strokeWidth={5}
      segments={[{ color: NUTRIENT_COLORS[macro], share: 1, fraction }]}
    />
  );
}
