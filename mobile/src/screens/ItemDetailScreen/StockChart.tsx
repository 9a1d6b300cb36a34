import clamp from 'lodash/clamp';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import type { PantryItem, StockEvent } from '@/api/generated';
import { getDaysLeft, getDaysLeftTone } from '@/lib/domain/forecast';
import { buildStockSeries } from '@/lib/domain/stockSeries';
import { formatShortDate } from '@/lib/format/date';
import { formatQuantity } from '@/lib/format/quantity';
import { TONES, TYPOGRAPHY, useTheme } from '@/lib/theme';

import { useCardContentWidth } from './styles';

export const STOCK_CHART_HEIGHT = 162;

const PLOT_TOP = 12;
const PLOT_BOTTOM = 134;
const PLOT_LEFT = 6;
const AXIS_CHARACTER_WIDTH = 7;
const AXIS_GAP = 10;
const DATE_LABEL_WIDTH = 46;
const DATE_LABEL_Y = 156;
const GRID_FRACTIONS = [1, 0.5];
const { fontFamily, fontSize } = TYPOGRAPHY.tab;
const CHART_ENTRANCE = FadeIn.duration(400);

/** The stock so far as a solid line, and its forecast as dots. `events` are newest first. */
export function StockChart({ item, events }: { item: PantryItem; events: StockEvent[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const width = useCardContentWidth();
  const gradientId = useId();
  const [openedAtMs] = useState(Date.now);
  const { history, current, projection } = buildStockSeries(item, events, openedAtMs);

  const startMs = history[0]?.timeMs ?? current.timeMs;
  const durationMs = Math.max(1, (projection ?? current).timeMs - startMs);
  const maxQuantity = Math.max(...history.map((point) => point.quantity)) || 1;
  const gridLines = GRID_FRACTIONS.map((fraction) => {
    const quantity = fraction * maxQuantity;
    return { quantity, label: formatQuantity(quantity, item.unit) };
  });
  const maxLabelLength = Math.max(...gridLines.map(({ label }) => label.length));
  const plotRight = width - maxLabelLength * AXIS_CHARACTER_WIDTH - AXIS_GAP;
  const getX = (timeMs: number) =>
    PLOT_LEFT + ((timeMs - startMs) / durationMs) * (plotRight - PLOT_LEFT);
  const getY = (quantity: number) =>
    PLOT_BOTTOM - (quantity / maxQuantity) * (PLOT_BOTTOM - PLOT_TOP);

  const linePath = `M${history.map((point) => `${getX(point.timeMs)},${getY(point.quantity)}`).join(' L')}`;
  const currentX = getX(current.timeMs);
  const currentY = getY(current.quantity);
  const todayLabelX = clamp(
    currentX,
    DATE_LABEL_WIDTH / 2,
    projection ? plotRight - DATE_LABEL_WIDTH : plotRight,
  );
  const startLabel = formatShortDate(startMs);
  const hasStartLabel =
    todayLabelX > 1.5 * DATE_LABEL_WIDTH && startLabel !== formatShortDate(current.timeMs);
  const projectionColor = colors[TONES[getDaysLeftTone(getDaysLeft(item) ?? Infinity)].text];

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('itemDetail.chart.label', {
        date: startLabel,
        amount: formatQuantity(item.quantity, item.unit),
      })}
      entering={CHART_ENTRANCE}
    >
      <Svg width={width} height={STOCK_CHART_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.34} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        <G fontFamily={fontFamily} fontSize={fontSize} fill={colors.secondary}>
          {gridLines.map(({ quantity, label }) => {
            const y = getY(quantity);
            return (
              <G key={quantity}>
                <Line
                  x1={0}
                  x2={plotRight}
                  y1={y}
                  y2={y}
                  stroke={colors.divider}
                  strokeDasharray="3 4"
                />
                <Text x={width} y={y + 4} textAnchor="end">
                  {label}
                </Text>
              </G>
            );
          })}
          {hasStartLabel && <Text y={DATE_LABEL_Y}>{startLabel}</Text>}
          <Text x={todayLabelX} y={DATE_LABEL_Y} textAnchor="middle" fill={colors.text}>
            {t('itemDetail.today')}
          </Text>
          {projection && (
            <Text x={plotRight} y={DATE_LABEL_Y} textAnchor="middle" fill={projectionColor}>
              {formatShortDate(projection.timeMs)}
            </Text>
          )}
        </G>
        <Line x1={0} x2={width} y1={PLOT_BOTTOM} y2={PLOT_BOTTOM} stroke={colors.divider} />
        <Path d={`${linePath} V${PLOT_BOTTOM} H${PLOT_LEFT} Z`} fill={`url(#${gradientId})`} />
        <G strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Path d={linePath} fill="none" stroke={colors.accent} />
          {projection && (
            <G stroke={projectionColor}>
              <Line
                x1={currentX}
                y1={currentY}
                x2={plotRight}
                y2={getY(projection.quantity)}
                strokeDasharray="0.1 7"
              />
              <Circle cx={plotRight} cy={getY(projection.quantity)} r={4.5} fill={colors.surface} />
            </G>
          )}
          <Circle cx={currentX} cy={currentY} r={5} fill={colors.onAccent} stroke={colors.accent} />
        </G>
      </Svg>
    </Animated.View>
  );
}
