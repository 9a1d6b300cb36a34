import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';

import type { MonthTotal } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';
import { Columns, Inline, Stack } from '@/components/Shared/Stack';
import { Touchable } from '@/components/Shared/Touchable';
import { formatMonth, formatShortMonthName } from '@/lib/format/date';
import { formatMoney } from '@/lib/format/money';
import { playHaptic } from '@/lib/haptics';
import { CHROME_MAX_FONT_SCALE, useTheme } from '@/lib/theme';

import { PLOT_HEIGHT, useStyles } from './styles';

const BAR_WIDTH = 26;
const BAR_RADIUS = 9;
const MIN_BAR_HEIGHT = 3;

function DashedLine({ y }: { y: number }) {
  const { colors } = useTheme();
  return <Line x1={0} x2="100%" y1={y} y2={y} stroke={colors.muted} strokeDasharray="4 3" />;
}

interface MonthBarProps {
  total: MonthTotal;
  height: number;
  isSelected: boolean;
  onPress: () => void;
}

function MonthBar({ total, height, isSelected, onPress }: MonthBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const scale = useSharedValue(0);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));

  useEffect(() => {
    scale.set(withTiming(1, { duration: 400 }));
  }, [scale]);

  return (
    <Touchable
      role="radio"
      aria-label={`${formatMonth(total.month)}: ${formatMoney(total.totalPaise)}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.column, isSelected && styles.selectedColumn]}
    >
      <Animated.View style={[styles.bar, growthStyle]}>
        <Svg width={BAR_WIDTH} height={PLOT_HEIGHT}>
          <Rect
            y={PLOT_HEIGHT - height}
            width={BAR_WIDTH}
            height={height}
            rx={Math.min(BAR_RADIUS, height / 2)}
            fill={total.totalPaise > 0 ? colors.accent : colors.controlBorder}
            fillOpacity={isSelected ? 1 : 0.45}
          />
        </Svg>
      </Animated.View>
      <AppText
        variant={isSelected ? 'badge' : 'caption'}
        color={isSelected ? 'text' : 'secondary'}
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
      >
        {formatShortMonthName(total.month)}
      </AppText>
    </Touchable>
  );
}

interface TrendChartProps {
  trend: MonthTotal[];
  selectedMonth: string;
  /** The month before `selectedMonth`, which is drawn as a dashed line. */
  previous: MonthTotal;
  onSelectMonth: (month: string) => void;
}

export function TrendChart({ trend, selectedMonth, previous, onSelectMonth }: TrendChartProps) {
  const styles = useStyles();
  const hasPrevious = previous.totalPaise > 0;
  const largestPaise = Math.max(previous.totalPaise, ...trend.map((total) => total.totalPaise));
  const getHeight = ({ totalPaise }: MonthTotal) =>
    Math.max((totalPaise / largestPaise) * PLOT_HEIGHT, MIN_BAR_HEIGHT);

  function selectMonth(month: string): void {
    playHaptic('selection');
    onSelectMonth(month);
  }

  return (
    <Stack gap="xs">
      {hasPrevious && (
        <Inline style={styles.legend}>
          <Svg width={18} height={1}>
            <DashedLine y={0.5} />
          </Svg>
          <AppText variant="caption" color="secondary">
            {formatShortMonthName(previous.month)} {formatMoney(previous.totalPaise)}
          </AppText>
        </Inline>
      )}
      <View>
        <Columns isAlwaysHorizontal role="radiogroup" gap="sm">
          {trend.map((total) => (
            <MonthBar
              key={total.month}
              total={total}
              height={getHeight(total)}
              isSelected={total.month === selectedMonth}
              onPress={() => selectMonth(total.month)}
            />
          ))}
        </Columns>
        {hasPrevious && (
          <View aria-hidden style={styles.plot}>
            <Svg width="100%" height={PLOT_HEIGHT}>
              <DashedLine y={PLOT_HEIGHT - getHeight(previous) + 0.5} />
            </Svg>
          </View>
        )}
      </View>
    </Stack>
  );
}
