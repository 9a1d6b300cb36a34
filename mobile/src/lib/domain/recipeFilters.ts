import type { Aim, Diet } from '@/api/generated';
import type { RecipeSearchQuery } from '@/api/nutrition';

import type { Nutrient } from './nutrition';

export interface RecipeFilters {
  mode: 'aim' | 'nutrient';
  aim: Aim;
  nutrient: Nutrient;
  range: [number, number];
  diet?: Diet;
}

interface NutrientScale {
  /** A range that ends here has no upper bound. */
  limit: number;
  step: number;
  initialRange: [number, number];
}

export const NUTRIENT_SCALES: Record<Nutrient, NutrientScale> = {
  calories: { limit: 800, step: 50, initialRange: [200, 400] },
  proteinG: { limit: 50, step: 5, initialRange: [20, 40] },
  carbsG: { limit: 100, step: 5, initialRange: [0, 30] },
  fatG: { limit: 40, step: 2, initialRange: [0, 10] },
  fibreG: { limit: 16, step: 1, initialRange: [8, 16] },
};

export function buildSearchQuery({
  mode,
  aim,
  nutrient,
  range,
  diet,
}: RecipeFilters): RecipeSearchQuery {
  if (mode === 'aim') {
    return { aim, diet };
  }
  const [min, max] = range;
  return { nutrient, min, max: max < NUTRIENT_SCALES[nutrient].limit ? max : undefined, diet };
}

/** Returns the change that widens a search. The diet goes last, since people rarely vary it. */
export function getWiderFilters({ mode, nutrient, range }: RecipeFilters): Partial<RecipeFilters> {
  const { limit } = NUTRIENT_SCALES[nutrient];
  const isRangeNarrow = mode === 'nutrient' && (range[0] > 0 || range[1] < limit);
  return isRangeNarrow ? { range: [0, limit] } : { diet: undefined };
}
