import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import type { PantryItem, StockEvent } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';
import { Card } from '@/components/Shared/Card';
import { Skeleton, SkeletonBlock } from '@/components/Shared/Skeleton';
import { Inline, Stack } from '@/components/Shared/Stack';
import { DAYS_PER_YEAR, getDaysLeft, getDaysSince } from '@/lib/domain/forecast';
import { formatWeekdayDate } from '@/lib/format/date';
import { formatQuantity } from '@/lib/format/quantity';

import { STOCK_CHART_HEIGHT, StockChart } from './StockChart';
import { useStyles } from './styles';

const RATE_SIGNIFICANT_DIGITS = 3;

interface ForecastProps {
  item: PantryItem;
  today: string;
}

function Statistic({ label, value, align }: { label: string; value: string; align?: 'right' }) {
  const styles = useStyles();

  return (
    <Stack accessible gap="xs" style={styles.statistic}>
      <AppText variant="label" color="secondary" align={align}>
        {label}
      </AppText>
      <AppText variant="title" align={align}>
        {value}
      </AppText>
    </Stack>
  );
}

/** The run-out date, or else the next purchase that bills alone predict. */
function Forecast({ item, today }: ForecastProps) {
  const { t } = useTranslation();
  const { dailyRate, nextPurchaseDate, purchaseIntervalDays } = item;

  if (dailyRate) {
    const daysLeft = getDaysLeft(item) ?? 0;
    const runOutText =
      daysLeft > DAYS_PER_YEAR
        ? t('itemDetail.forecast.overOneYear')
        : formatWeekdayDate(dayjs(today).add(daysLeft, 'day'));
    const amount = formatQuantity(
      Number(dailyRate.toPrecision(RATE_SIGNIFICANT_DIGITS)),
      item.unit,
    );
    return (
      <Inline justify="space-between" align="flex-start">
        <Statistic
          label={t('itemDetail.forecast.runsOut')}
          value={item.quantity === 0 ? t('pantry.stock.finished') : runOutText}
        />
        <Statistic
          align="right"
          label={t('itemDetail.forecast.youUse')}
          value={t('itemDetail.forecast.dailyRate', { amount })}
        />
      </Inline>
    );
  }
  if (nextPurchaseDate && purchaseIntervalDays) {
    return (
      <Inline justify="space-between" align="flex-start">
        <Statistic
          label={t('itemDetail.forecast.nextPurchase')}
          value={
            nextPurchaseDate > today
              ? formatWeekdayDate(nextPurchaseDate)
              : t('itemDetail.forecast.due')
          }
        />
        <Statistic
          align="right"
          label={t('itemDetail.details.interval')}
          value={t('itemDetail.forecast.interval', { count: purchaseIntervalDays })}
        />
      </Inline>
    );
  }
  return (
    <Stack gap="xs">
      <Statistic
        label={t('itemDetail.forecast.runsOut')}
        value={t('itemDetail.forecast.learning')}
      />
      <AppText variant="detail" color="secondary">
        {t('itemDetail.forecast.learningHint')}
      </AppText>
    </Stack>
  );
}

export function ForecastCard({
  item,
  today,
  eventsQuery,
}: ForecastProps & { eventsQuery: UseInfiniteQueryResult<StockEvent[]> }) {
  const styles = useStyles();
  const events = eventsQuery.data ?? [];
  const hasTrend = events.length > 1 && events.some((event) => getDaysSince(event.at) > 0);

  return (
    <Card style={styles.forecastCard}>
      <Forecast item={item} today={today} />
      {hasTrend && <StockChart item={item} events={events} />}
      {eventsQuery.isLoading && (
        <Skeleton>
          <SkeletonBlock height={STOCK_CHART_HEIGHT} />
        </Skeleton>
      )}
    </Card>
  );
}
