import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeDetail } from '@/api/generated';
import { useNutritionDay, useRecipe } from '@/api/nutrition';
import { useServices } from '@/context/ServicesContext';
import { useShowError, useShowSnackbar } from '@/context/SnackbarContext';
import { buildIngredients, type Ingredient, isLacking } from '@/lib/domain/ingredients';
import { formatIngredientAmount } from '@/lib/format/nutrition';
import { playHaptic } from '@/lib/haptics';
import { useEnqueueOperations, useReplica } from '@/sync/hooks';
import type { OperationDraft } from '@/sync/outbox';

import { useMealLogging } from './useMealLogging';

export function useRecipeDetailController(recipeId: string) {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const showSnackbar = useShowSnackbar();
  const showError = useShowError();
  const enqueueOperations = useEnqueueOperations();
  const { logMeal, isLogging } = useMealLogging(recipeId);
  const cartLines = useReplica((replica) => replica.cartLines);
  const goal = useNutritionDay().data?.goal ?? null;
  const [chosenServings, setServings] = useState<number>();
  const recipeQuery = useRecipe(recipeId, chosenServings);

  const recipe = recipeQuery.data;
  const servings = chosenServings ?? recipe?.servings ?? 1;
  const ingredients = recipe ? buildIngredients(recipe, servings, Object.values(cartLines)) : [];

  async function addToCart(selectedIngredients: Ingredient[]): Promise<void> {
    const lines = selectedIngredients.flatMap(({ purchase }) =>
      purchase ? [{ ...purchase, id: randomUUID(), source: 'manual' as const }] : [],
    );
    const creations = lines.map((payload): OperationDraft => ({
      type: 'create_cart_line',
      payload,
    }));
    const deletions = lines.map(({ id }): OperationDraft => ({
      type: 'delete_cart_line',
      payload: { id },
    }));
    if (await enqueueOperations(...creations)) {
      playHaptic('light');
      showSnackbar({
        message: t('nutrition.recipe.addedToCart', { count: lines.length }),
        action: { label: t('common.undo'), onPress: () => void enqueueOperations(...deletions) },
      });
    }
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
    addToCart,
    shareRecipe,
    isLogging,
    logServing: () => void logMeal(1, []).catch(showError),
  };
}
