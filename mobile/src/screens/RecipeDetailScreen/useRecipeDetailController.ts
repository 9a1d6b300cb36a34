import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeDetail } from '@/api/generated';
import { useNutritionDay, useRecipe } from '@/api/nutrition';
import { useAddToCart } from '@/components/Cart/useAddToCart';
import { useServices } from '@/context/ServicesContext';
import { useShowError } from '@/context/SnackbarContext';
import { buildIngredients, type Ingredient, isLacking } from '@/lib/domain/ingredients';
import { formatIngredientAmount } from '@/lib/format/nutrition';
import { useReplica } from '@/sync/hooks';

import { useMealLogging } from './useMealLogging';

export function useRecipeDetailController(recipeId: string) {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const showError = useShowError();
  const addToCart = useAddToCart();
  const { logMeal, isLogging } = useMealLogging(recipeId);
  const cartLines = useReplica((replica) => replica.cartLines);
  const goal = useNutritionDay().data?.goal ?? null;
  const [chosenServings, setServings] = useState<number>();
  const recipeQuery = useRecipe(recipeId, chosenServings);

  const recipe = recipeQuery.data;
  const servings = chosenServings ?? recipe?.servings ?? 1;
  const ingredients = recipe ? buildIngredients(recipe, servings, Object.values(cartLines)) : [];

  function addIngredientsToCart(selectedIngredients: Ingredient[]): Promise<void> {
    const purchases = selectedIngredients.flatMap(({ purchase }) => purchase ?? []);
    return addToCart(purchases.map((purchase) => ({ ...purchase, source: 'manual' })));
  }

  function shareRecipe({ title, steps }: RecipeDetail): void {
    const sections = [
      `${title} (${t('nutrition.servingCount', { count: servings })})`,
      ingredients
        .map((ingredient) => `• ${ingredient.name}: ${formatIngredientAmount(ingredient)}`)
        .join('\n'),
      steps.map((step, index) => `${index + 1}. ${step}`).join('\n'),
    ];
    shareText(sections.join('\n\n')).catch(showError);
  }

  return {
    recipeQuery,
    goal,
    servings,
    setServings,
    ingredients,
    ingredientsToBuy: ingredients.filter(
      (ingredient) => isLacking(ingredient) && !ingredient.isInCart,
    ),
    addIngredientsToCart,
    shareRecipe,
    isLogging,
    logServing: () => void logMeal(1, []).catch(showError),
  };
}
