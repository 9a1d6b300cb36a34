import { useTranslation } from 'react-i18next';

import { NutritionSkeleton } from '@/components/Nutrition/NutritionSkeleton';
import { NoRecipesState, RecipeResults } from '@/components/Nutrition/RecipeResults';
import { Header } from '@/components/Shared/Header';
import { QueryBoundary } from '@/components/Shared/QueryBoundary';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { TextLink } from '@/components/Shared/TextLink';
import { SyncBanner } from '@/components/Sync/SyncBanner';

import { DailyTargets } from './DailyTargets';
import { FilterSection } from './FilterSection';
import { GoalPrompt } from './GoalPrompt';
import { MealLog } from './MealLog';
import { PantryRecipes } from './PantryRecipes';
import { useNutritionController } from './useNutritionController';

export function NutritionScreen() {
  const { t } = useTranslation();
  const {
    dayQuery,
    pantrySearch,
    search,
    searchedNutrient,
    filters,
    updateFilters,
    widenSearch,
    openGoalForm,
  } = useNutritionController();
  const day = dayQuery.data;
  const editLink = day?.goal && (
    <TextLink label={t('nutrition.day.editGoal')} onPress={openGoalForm} />
  );

  return (
    <Screen header={<Header title={t('nutrition.title')} actions={editLink} />}>
      {day ? (
        <RecipeResults
          search={search}
          nutrient={searchedNutrient}
          emptyState={<NoRecipesState onWidenSearch={widenSearch} />}
          header={
            <>
              <SyncBanner />
              {day.goal ? (
                <DailyTargets goal={day.goal} consumed={day.consumed} />
              ) : (
                <GoalPrompt onPress={openGoalForm} />
              )}
              <MealLog day={day} />
              <PantryRecipes recipes={pantrySearch.data} />
              {!search.isPaused && <FilterSection filters={filters} onChange={updateFilters} />}
            </>
          }
        />
      ) : (
        <ScrollBody>
          <QueryBoundary query={dayQuery} skeleton={<NutritionSkeleton />}>
            {() => null}
          </QueryBoundary>
        </ScrollBody>
      )}
    </Screen>
  );
}
