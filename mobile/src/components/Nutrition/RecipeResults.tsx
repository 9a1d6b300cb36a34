import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecipeSearch } from '@/api/nutrition';
import { Button } from '@/components/Shared/Button';
import { EmptyState } from '@/components/Shared/EmptyState';
import { QueryBoundary } from '@/components/Shared/QueryBoundary';
import { ListBody } from '@/components/Shared/Screen';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { Skeleton, SkeletonRows } from '@/components/Shared/Skeleton';
import type { Nutrient } from '@/lib/domain/nutrition';
import { SPACING } from '@/lib/theme';
import { useRefreshHousehold } from '@/sync/hooks';

import { RecipeRow } from './RecipeRow';

// A short list is padded to this many rows, so that the filters above it do not move as it shrinks.
const MIN_ROW_COUNT = 5;
const ROW_HEIGHT = 85;

interface RecipeResultsProps {
  search: RecipeSearch;
  nutrient?: Nutrient;
  header: ReactNode;
  emptyState: ReactNode;
}

/** The body of a screen: `header`, then the results of `search` in each of their states. */
export function RecipeResults({
  search,
  nutrient = 'proteinG',
  header,
  emptyState,
}: RecipeResultsProps) {
  const { t } = useTranslation();
  const refreshHousehold = useRefreshHousehold();
  const count = search.data?.length ?? 0;
  const paddingRowCount = count === 0 ? 0 : Math.max(MIN_ROW_COUNT - count, 0);

  return (
    <ListBody
      data={search.data ?? []}
      keyExtractor={(recipe) => recipe.id}
      renderItem={({ item, index }) => (
        <RecipeRow
          recipe={item}
          nutrient={nutrient}
          isFirst={index === 0}
          isLast={index === count - 1}
        />
      )}
      onRefresh={refreshHousehold}
      ListHeaderComponent={
        <>
          {header}
          {count > 0 && (
            <SectionHeader
              title={t('nutrition.search.resultCount', { count })}
              hint={t('nutrition.search.estimates')}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <View style={{ minHeight: MIN_ROW_COUNT * ROW_HEIGHT, paddingTop: SPACING.lg }}>
          <QueryBoundary
            query={search}
            errorTitle={t('nutrition.search.loadFailed')}
            skeleton={
              <Skeleton>
                <SkeletonRows />
              </Skeleton>
            }
          >
            {() => <View>{emptyState}</View>}
          </QueryBoundary>
        </View>
      }
      ListFooterComponent={<View style={{ height: paddingRowCount * ROW_HEIGHT }} />}
    />
  );
}

export function NoRecipesState({ onWidenSearch }: { onWidenSearch: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="noResults"
      title={t('nutrition.search.emptyTitle')}
      hint={t('nutrition.search.emptyHint')}
    >
      <Button label={t('nutrition.search.widen')} onPress={onWidenSearch} />
    </EmptyState>
  );
}
