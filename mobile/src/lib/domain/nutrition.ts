import sumBy from 'lodash/sumBy';

import type { Aim, Nutrients, NutritionGoal } from '@/api/generated';

export const MACROS = ['proteinG', 'carbsG', 'fatG'] as const;
export const TARGET_NAMES = ['calories', ...MACROS] as const;
export const NUTRIENTS = [...TARGET_NAMES, 'fibreG'] as const;

export type Macro = (typeof MACROS)[number];
export type Nutrient = keyof Nutrients;
export type Targets = Omit<NutritionGoal, 'aim'>;

/** Starting values for an average adult. */
export const SUGGESTED_TARGETS: Record<Aim, Targets> = {
  lose: { calories: 1550, proteinG: 90, carbsG: 185, fatG: 50 },
  maintain: { calories: 2000, proteinG: 80, carbsG: 285, fatG: 60 },
  gain: { calories: 2500, proteinG: 120, carbsG: 325, fatG: 80 },
};

const CALORIES_PER_GRAM: Record<Macro, number> = { proteinG: 4, carbsG: 4, fatG: 9 };
const MACRO_CALORIE_TOLERANCE = 0.05;

export function getMacroCalories(targets: Targets, macro: Macro): number {
  return targets[macro] * CALORIES_PER_GRAM[macro];
}

export function sumMacroCalories(targets: Targets): number {
  return sumBy(MACROS, (macro) => getMacroCalories(targets, macro));
}

/** Returns the part, from 0 to 1, of the three macros' calories that `macro` provides. */
export function getMacroShare(targets: Targets, macro: Macro): number {
  const totalCalories = sumMacroCalories(targets);
  return totalCalories === 0 ? 0 : getMacroCalories(targets, macro) / totalCalories;
}

export function hasConsistentMacros(targets: Targets): boolean {
  const difference = Math.abs(sumMacroCalories(targets) - targets.calories);
  return difference <= targets.calories * MACRO_CALORIE_TOLERANCE;
}
