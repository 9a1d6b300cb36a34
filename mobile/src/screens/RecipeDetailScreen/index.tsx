import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeDetail } from '@/api/generated';
import { NutritionSkeleton } from '@/components/Nutrition/NutritionSkeleton';
import { Header } from '@/components/Shared/Header';
import { IconButton } from '@/components/Shared/IconButton';
import { QueryBoundary } from '@/components/Shared/QueryBoundary';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import type { StackScreenProps } from '@/navigation/types';
import { useRefreshHousehold } from '@/sync/hooks';

import { CookSheet } from './CookSheet';
import { IngredientSections } from './IngredientSections';
import { NutrientCard } from './NutrientCard';
import { RecipeActions } from './RecipeActions';
import { RecipeHero } from './RecipeHero';
import { SourceNote } from './SourceNote';
import { StepSection } from './StepSection';
import { useRecipeDetailController } from './useRecipeDetailController';

export function RecipeDetailScreen({ route }: StackScreenProps<'RecipeDetail'>) {
  const { t } = useTranslation();
  const { recipeId, nutrient = 'proteinG' } = route.params;
  const {
    recipeQuery,
    goal,
    servings,
    setServings,
    ingredients,
    ingredientsToBuy,
    addIngredientsToCart,
    shareRecipe,
    isLogging,
    logServing,
  } = useRecipeDetailController(recipeId);
  const refreshHousehold = useRefreshHousehold();
  // A snapshot, so that a refetch cannot change the amounts while they are being confirmed.
  const [cookedRecipe, setCookedRecipe] = useState<RecipeDetail | null>(null);
  const { data } = recipeQuery;

  const shareButton = data && (
    <IconButton
      icon="share-social-outline"
      label={t('nutrition.recipe.share')}
      onPress={() => shareRecipe(data)}
    />
  );
  const footer = data && (
    <RecipeActions
      missingCount={ingredientsToBuy.length}
      isOutdated={data.servings !== servings}
      onAddMissing={() => addIngredientsToCart(ingredientsToBuy)}
      onCook={() => setCookedRecipe(data)}
    />
  );

  return (
    <Screen
      header={<Header title={data?.title ?? t('nutrition.recipe.title')} actions={shareButton} />}
      footer={footer}
    >
      <ScrollBody onRefresh={refreshHousehold}>
        <QueryBoundary
          query={recipeQuery}
          errorTitle={t('nutrition.recipe.loadFailed')}
          skeleton={<NutritionSkeleton />}
        >
          {(recipe) => (
            <>
              <RecipeHero recipe={recipe} nutrient={nutrient} />
              <NutrientCard
                perServing={recipe.perServing}
                goal={goal}
                isLogging={isLogging}
                onLogServing={logServing}
              />
              <IngredientSections
                ingredients={ingredients}
                coverage={recipe.coverage}
                servings={servings}
                onChangeServings={setServings}
                onAddToCart={addIngredientsToCart}
              />
              <StepSection steps={recipe.steps} />
              <SourceNote ingredients={ingredients} />
            </>
          )}
        </QueryBoundary>
      </ScrollBody>
      {cookedRecipe && <CookSheet recipe={cookedRecipe} onClosed={() => setCookedRecipe(null)} />}
    </Screen>
  );
}
