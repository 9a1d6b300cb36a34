import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Shared/Banner';
import { CardSegment } from '@/components/Shared/Card';
import { Footnote } from '@/components/Shared/Footnote';
import { QueryBoundary } from '@/components/Shared/QueryBoundary';
import { ListBody } from '@/components/Shared/Screen';
import { Skeleton, SkeletonRows } from '@/components/Shared/Skeleton';
import { SPACING, useTheme } from '@/lib/theme';
import { useRefreshHousehold } from '@/sync/hooks';

const SKELETON = (
  <Skeleton>
    <SkeletonRows />
  </Skeleton>
);

function NextPageStatus({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isPaused) {
    return <Footnote icon="cloud-offline-outline" text={t('common.nextPageOffline')} />;
  }
  if (query.isError && !query.isFetching) {
    return (
      <Banner
        tone="danger"
        title={t('common.nextPageFailed')}
        message={t('common.tapToRetry')}
        onPress={query.fetchNextPage}
      />
    );
  }
  return <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} />;
}

export interface PagedListProps<Item> {
  query: UseInfiniteQueryResult;
  rows: Item[];
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  emptyState: ReactNode;
  errorTitle: string;
  footer?: ReactNode;
}

/** The body of a Screen that lists rows in one card, and loads a page near its end. */
export function PagedList<Item extends { id: string }>({
  query,
  rows,
  renderRow,
  header,
  emptyState,
  errorTitle,
  footer,
}: PagedListProps<Item>) {
  const refreshHousehold = useRefreshHousehold();

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) {
      return;
    }
    // fetchNextPage would cancel a running refetch and leave the loaded pages stale.
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <ListBody
      data={rows}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <QueryBoundary query={query} skeleton={SKELETON} errorTitle={errorTitle}>
          {() => (
            <>
              {rows.length === 0 && emptyState}
              <View style={styles.footer}>
                {query.hasNextPage ? <NextPageStatus query={query} /> : footer}
              </View>
            </>
          )}
        </QueryBoundary>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      onRefresh={refreshHousehold}
    />
  );
}

const styles = StyleSheet.create({ footer: { marginTop: SPACING.md } });
