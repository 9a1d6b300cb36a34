import times from 'lodash/times';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RowCard } from '@/components/Shared/Card';
import { Inline, Stack } from '@/components/Shared/Stack';
import { RADIUS, SPACING, useTheme } from '@/lib/theme';

/** Pulses the opacity of `children`. Reanimated stops it under reduced motion. */
export function Pulse({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: 900 }), -1, true));
  }, [opacity]);

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}

/** Wraps the blocks of a loading layout, and announces them as one busy element. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();

  return (
    <Pulse>
      <Stack accessible role="progressbar" aria-label={t('common.loading')}>
        {children}
      </Stack>
    </Pulse>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({
  height,
  width = '100%',
  borderRadius = RADIUS.tile,
}: SkeletonBlockProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.tile }} />;
}

export function SkeletonHero() {
  return (
    <Stack align="center" style={styles.hero}>
      <SkeletonBlock width={240} height={44} />
      <SkeletonBlock width={200} height={14} />
    </Stack>
  );
}

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <RowCard>
      {times(rowCount, (index) => (
        <Inline key={index} gap="md" style={styles.row}>
          <SkeletonBlock width={40} height={40} />
          <Stack gap="sm" style={styles.rowText}>
            <SkeletonBlock width="70%" height={12} />
            <SkeletonBlock width="35%" height={12} />
          </Stack>
          <SkeletonBlock width={58} height={22} />
        </Inline>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: SPACING.lg },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  rowText: { flex: 1 },
});
