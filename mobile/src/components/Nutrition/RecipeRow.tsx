import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeSummary } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';
import { CardSegment } from '@/components/Shared/Card';
import { ProductImage } from '@/components/Shared/ProductImage';
import { Row } from '@/components/Shared/Row';
import type { Nutrient } from '@/lib/domain/nutrition';
import { formatNutrient } from '@/lib/format/nutrition';
import { SPACING } from '@/lib/theme';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { CoverageText } from './CoverageText';

const IMAGE_SIZE = 64;

interface RecipeRowProps {
  recipe: RecipeSummary;
  /** The nutrient whose amount per serving is the row's figure. */
  nutrient: Nutrient;
  isFirst: boolean;
  isLast: boolean;
}

export const RecipeRow = memo(function RecipeRow({
  recipe,
  nutrient,
  ...segmentProps
}: RecipeRowProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const detail =
    nutrient === 'calories'
      ? t('nutrition.minutes', { minutes: recipe.minutes })
      : formatNutrient(recipe.perServing.calories, 'calories');

  return (
    <CardSegment dividerInset={SPACING.lg + IMAGE_SIZE + SPACING.md} {...segmentProps}>
      <Row
        title={recipe.title}
        subtitle={
          <>
            {`${detail} · ${t(`nutrition.diets.${recipe.diet}`)}\n`}
            <CoverageText coverage={recipe.coverage} />
          </>
        }
        leading={<ProductImage imageUrl={recipe.imageUrl} size={IMAGE_SIZE} />}
        trailing={
          <>
            <AppText variant="amount">
              {formatNutrient(recipe.perServing[nutrient], nutrient)}
            </AppText>
            <AppText variant="detail" color="secondary">
              {t(`nutrition.nutrients.${nutrient}`).toLowerCase()}
            </AppText>
          </>
        }
        onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id, nutrient })}
      />
    </CardSegment>
  );
});
