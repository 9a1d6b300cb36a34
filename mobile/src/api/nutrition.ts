import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useIsOnline } from '@/lib/hooks/useDeviceState';
import { useToday } from '@/lib/hooks/useToday';
import { useHouseholdMutation } from '@/sync/hooks';

import {
  deleteMeal,
  getNutritionDay,
  getRecipe,
  logMeal,
  type LogMealRequest,
  type NutritionGoalRequest,
  saveNutritionGoal,
  searchRecipes,
  type SearchRecipesData,
} from './generated';
import { PANTRY_QUERY_KEY } from './queryKeys';
import { PERSISTED_QUERY_OPTIONS } from './queryPersister';

const NUTRITION_DAY_QUERY_KEY = 'nutritionDay';

export type RecipeSearchQuery = NonNullable<SearchRecipesData['query']>;
export type RecipeSearch = ReturnType<typeof useRecipeSearch>;

export function useNutritionDay() {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [NUTRITION_DAY_QUERY_KEY, useToday()],
    queryFn: async ({ signal }) => (await getNutritionDay({ signal })).data,
  });
}

export function useRecipeSearch(query: RecipeSearchQuery) {
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery({
    queryKey: [PANTRY_QUERY_KEY, 'recipes', query],
    queryFn: async ({ signal }) => (await searchRecipes({ query, signal })).data,
    placeholderData: keepPreviousData,
  });
  // Offline, the previous results would stay on screen under filters that they do not match.
  return { data: isOnline ? data : undefined, error, isPaused: !isOnline, refetch };
}

/** Without `servings`, the recipe has its own number of servings. */
export function useRecipe(recipeId: string, servings: number | undefined) {
  return useQuery({
    queryKey: [PANTRY_QUERY_KEY, 'recipe', recipeId, servings],
    queryFn: async ({ signal }) =>
      (await getRecipe({ path: { recipeId }, query: { servings }, signal })).data,
    placeholderData: keepPreviousData,
  });
}

function useRefetchNutritionDay(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [NUTRITION_DAY_QUERY_KEY] });
}

export function useSaveNutritionGoal() {
  return useMutation({
    mutationFn: (body: NutritionGoalRequest) => saveNutritionGoal({ body }),
    onSuccess: useRefetchNutritionDay(),
  });
}

export function useLogMeal() {
  const refetchNutritionDay = useRefetchNutritionDay();
  return useHouseholdMutation(async (body: LogMealRequest) => {
    await logMeal({ body });
    await refetchNutritionDay();
  });
}

export function useDeleteMeal() {
  return useMutation({
    mutationFn: (mealId: string) => deleteMeal({ path: { mealId } }),
    onSuccess: useRefetchNutritionDay(),
  });
}
