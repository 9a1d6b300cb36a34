import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Insights, MonthTotal } from '@/api/generated';
import { CaptionedAmount } from '@/components/Expenses/CaptionedAmount';
import { MonthSwitcher } from '@/components/Expenses/MonthSwitcher';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Header } from '@/components/Shared/Header';
import { QueryBoundary } from '@/components/Shared/QueryBoundary';
import { Row } from '@/components/Shared/Row';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { Segmented } from '@/components/Shared/Segmented';
import { Skeleton, SkeletonBlock, SkeletonHero } from '@/components/Shared/Skeleton';
import { SyncBanner } from '@/components/Sync/SyncBanner';
import { formatIsoMonth, formatMonthName } from '@/lib/format/date';
import { RADIUS } from '@/lib/theme';
import type { StackScreenProps } from '@/navigation/types';

import { CategorySection } from './CategorySection';
import { ExportButton } from './ExportButton';
import { SpendingHero } from './SpendingHero';
import { useStyles } from './styles';
import { TrendChart } from './TrendChart';
import { useInsightsController } from './useInsightsController';

const SCOPES = ['household', 'my_share'] as const;

const SKELETON = (
  <Skeleton>
    <SkeletonHero />
    <SkeletonBlock height={150} borderRadius={RADIUS.card} />
    <SkeletonBlock height={280} borderRadius={RADIUS.card} />
  </Skeleton>
);

interface MonthReportProps {
  insights: Insights;
  trend: MonthTotal[];
  onSelectMonth: (month: string) => void;
}

function MonthReport({ insights, trend, onSelectMonth }: MonthReportProps) {
  const { t } = useTranslation();
  const { month, categories, tripsTotalPaise } = insights;
  const previous: MonthTotal = {
    month: formatIsoMonth(dayjs(month).subtract(1, 'month')),
    totalPaise: insights.previousTotalPaise,
  };
  const hasSpending = [previous, ...trend].some((total) => total.totalPaise > 0);

  return (
    <>
      {hasSpending && (
        <>
          <SpendingHero totalPaise={insights.totalPaise} previous={previous} />
          <TrendChart
            trend={trend}
            selectedMonth={month}
            previous={previous}
            onSelectMonth={onSelectMonth}
          />
        </>
      )}
      {insights.totalPaise > 0 ? (
        <CategorySection categories={categories} previousMonth={previous.month} />
      ) : (
        <EmptyState
          illustration="emptyBills"
          title={t('insights.emptyTitle', { month: formatMonthName(month) })}
          hint={t('insights.emptyHint')}
        />
      )}
      {tripsTotalPaise > 0 && (
        <Row
          title={t('common.tabs.Trips')}
          subtitle={t('insights.tripsHint')}
          trailing={<CaptionedAmount amountPaise={tripsTotalPaise} />}
        />
      )}
    </>
  );
}

export function InsightsScreen({ route }: StackScreenProps<'Insights'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const controller = useInsightsController(route.params.month);
  const { month, selectMonth, isUpdating } = controller;

  return (
    <Screen
      header={
        <Header title={t('expenses.list.insights')} actions={<ExportButton month={month} />} />
      }
    >
      <ScrollBody onRefresh={controller.refreshHousehold}>
        {controller.query.data && <SyncBanner />}
        {controller.canSelectScope && (
          <Segmented
            label={t('insights.scopeLabel')}
            options={SCOPES.map((value) => ({ value, label: t(`insights.scopes.${value}`) }))}
            value={controller.scope}
            onChange={controller.selectScope}
          />
        )}
        <MonthSwitcher month={month} onChange={selectMonth} />
        <QueryBoundary
          query={controller.query}
          skeleton={SKELETON}
          errorTitle={t('insights.loadFailed')}
        >
          {(insights) => (
            <View aria-busy={isUpdating} style={[styles.report, isUpdating && styles.updating]}>
              <MonthReport
                insights={insights}
                trend={controller.trend ?? insights.trend}
                onSelectMonth={selectMonth}
              />
            </View>
          )}
        </QueryBoundary>
      </ScrollBody>
    </Screen>
  );
}
