import partition from 'lodash/partition';

import type { CartLine, RecipeDetail, RecipeIngredient } from '@/api/generated';

import { findDuplicateLine } from './cart';

export interface Ingredient extends RecipeIngredient {
  isInCart: boolean;
}

export function isLacking({ status }: RecipeIngredient): boolean {
  return status === 'missing' || status === 'insufficient';
}

function hasOpenLine({ purchase }: RecipeIngredient, cartLines: CartLine[]): boolean {
  return purchase !== null && findDuplicateLine(cartLines, purchase) !== undefined;
}

/** Scales the amounts at once, while the server works out the stock for the new `servings`. */
export function buildIngredients(
  recipe: RecipeDetail,
  servings: number,
  cartLines: CartLine[],
): Ingredient[] {
  const factor = servings / recipe.servings;
  return recipe.ingredients.map((ingredient) => ({
    ...ingredient,
    amount: ingredient.amount * factor,
    grams: ingredient.grams * factor,
    isInCart: hasOpenLine(ingredient, cartLines),
  }));
}

/** `main` starts with what is lacking, including any seasoning that has run short. */
export function groupIngredients(ingredients: Ingredient[]) {
  const [lacking, available] = partition(ingredients, isLacking);
  const [seasonings, others] = partition(available, 'isSeasoning');
  return { main: [...lacking, ...others], seasonings };
}
