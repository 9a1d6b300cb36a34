import { useState } from 'react';

import { useNutritionDay, useRecipeSearch } from '@/api/nutrition';
import {
  buildSearchQuery,
  getWiderFilters,
  NUTRIENT_SCALES,
  type RecipeFilters,
} from '@/lib/domain/recipeFilters';
import { useDebouncedValue } from '@/lib/hooks/useDebouncedValue';
import { useStackNavigation } from '@/navigation/useStackNavigation';

export function useNutritionController() {
  const navigation = useStackNavigation();
  const dayQuery = useNutritionDay();
  const goal = dayQuery.data?.goal ?? null;
  const [chosenFilters, setChosenFilters] = useState<Partial<RecipeFilters>>({});

  const defaultFilters: RecipeFilters = {
    mode: 'aim',
    aim: goal?.aim ?? 'maintain',
    nutrient: 'proteinG',
    range: NUTRIENT_SCALES.proteinG.initialRange,
  };
  const filters = { ...defaultFilters, ...chosenFilters };
  const searchQuery = buildSearchQuery({ ...defaultFilters, ...useDebouncedValue(chosenFilters) });

  function updateFilters(changes: Partial<RecipeFilters>): void {
    setChosenFilters((current) => ({ ...current, ...changes }));
  }

  return {
    dayQuery,
    pantrySearch: useRecipeSearch({ fromPantry: true }),
    search: useRecipeSearch(searchQuery),
    searchedNutrient: searchQuery.nutrient,
    filters,
    updateFilters,
    widenSearch: () => updateFilters(getWiderFilters(filters)),
    openGoalForm: () => navigation.navigate('NutritionGoal', { goal }),
  };
}
