import type { UseQueryResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';

import type { ItemPrice } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';
import { Card } from '@/components/Shared/Card';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { formatDate, formatShortDate } from '@/lib/format/date';
import { formatMoney } from '@/lib/format/money';
import { SPACING, useTheme } from '@/lib/theme';

import { SectionStatus } from './SectionStatus';
import { useCardContentWidth, useStyles } from './styles';

const VISIBLE_COLUMN_COUNT = 4;
const RECENT_MONTH_COUNT = 11;
const PRICE_CHARACTER_WIDTH = 9;
const CHART_HEIGHT = 72;
const PLOT_TOP = 8;
const PLOT_HEIGHT = 42;

function PriceLabel({
  price,
  isLowest,
  width,
}: {
  price: ItemPrice;
  isLowest: boolean;
  width: number;
}) {
  const isRecent = dayjs().diff(price.date, 'month') < RECENT_MONTH_COUNT;

  return (
    <View accessible style={{ width, paddingHorizontal: SPACING.xs }}>
      <AppText variant="control" color={isLowest ? 'success' : 'text'} align="center">
        {formatMoney(price.unitPricePaise)}
      </AppText>
      <AppText variant="caption" color="secondary" align="center" numberOfLines={1}>
        {price.store || '–'}
      </AppText>
      <AppText variant="caption" color="secondary" align="center">
        {isRecent ? formatShortDate(price.date) : formatDate(price.date)}
      </AppText>
    </View>
  );
}

/** `prices` are oldest first. The latest are in view, and earlier ones scroll in from the left. */
function PriceChart({ prices }: { prices: ItemPrice[] }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const visibleWidth = useCardContentWidth();
  const scrollRef = useRef<ScrollView>(null);

  const amounts = prices.map((price) => price.unitPricePaise);
  const minPaise = Math.min(...amounts);
  const maxPaise = Math.max(...amounts);
  const rangePaise = maxPaise - minPaise;
  const columnWidth = Math.max(
    visibleWidth / Math.min(prices.length, VISIBLE_COLUMN_COUNT),
    formatMoney(maxPaise).length * PRICE_CHARACTER_WIDTH * fontScale + 2 * SPACING.xs,
  );
  const points = prices.map((price, index) => ({
    price,
    x: (index + 0.5) * columnWidth,
    y: PLOT_TOP + PLOT_HEIGHT * (rangePaise ? (maxPaise - price.unitPricePaise) / rangePaise : 0.5),
    isLowest: rangePaise > 0 && price.unitPricePaise === minPaise,
  }));

  return (
    <ScrollView
      horizontal
      ref={scrollRef}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
    >
      <View>
        <Svg width={columnWidth * prices.length} height={CHART_HEIGHT}>
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors.accent}
            strokeWidth={3}
          />
          {points.map(({ x, y, isLowest }) => (
            <G key={x}>
              <Line
                x1={x}
                x2={x}
                y1={y}
                y2={CHART_HEIGHT}
                stroke={colors.divider}
                strokeDasharray="3 4"
              />
              <Circle
                cx={x}
                cy={y}
                r={5}
                fill={colors.surface}
                stroke={isLowest ? colors.success : colors.accent}
                strokeWidth={3}
              />
            </G>
          ))}
        </Svg>
        <View style={styles.priceLabels}>
          {points.map(({ x, price, isLowest }) => (
            <PriceLabel key={x} price={price} isLowest={isLowest} width={columnWidth} />
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

export function PriceSection({ query }: { query: UseQueryResult<ItemPrice[]> }) {
  const { t } = useTranslation();
  const prices = [...(query.data ?? [])].reverse();
  const unit = prices[0]?.unit;
  const amounts = new Set(prices.map((price) => price.unitPricePaise));
  const hint =
    amounts.size > 1
      ? t('itemDetail.prices.lowest', { price: formatMoney(Math.min(...amounts)) })
      : undefined;

  return (
    <>
      <SectionHeader
        title={t('itemDetail.prices.title')}
        hint={hint}
        detail={unit && t('itemDetail.prices.perUnit', { unit: t(`common.units.${unit}`) })}
      />
      {prices.length === 0 ? (
        <SectionStatus section="prices" query={query} />
      ) : (
        <Card>
          <PriceChart prices={prices} />
        </Card>
      )}
    </>
  );
}
