import { useTranslation } from 'react-i18next';

import type { PantryCoverage } from '@/api/generated';
import { ServingStepper } from '@/components/Nutrition/Stepper';
import { AppText } from '@/components/Shared/AppText';
import { Badge } from '@/components/Shared/Badge';
import { RowCard } from '@/components/Shared/Card';
import { Icon } from '@/components/Shared/Icon';
import { IconButton } from '@/components/Shared/IconButton';
import { IconTile } from '@/components/Shared/IconTile';
import { ProductImage } from '@/components/Shared/ProductImage';
import { Row } from '@/components/Shared/Row';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { Inline } from '@/components/Shared/Stack';
import { MAX_RECIPE_SERVINGS } from '@/lib/constants/limits';
import { groupIngredients, type Ingredient, isLacking } from '@/lib/domain/ingredients';
import { formatCoverage, formatIngredientAmount } from '@/lib/format/nutrition';

interface IngredientSectionsProps {
  ingredients: Ingredient[];
  coverage: PantryCoverage;
  servings: number;
  onChangeServings: (servings: number) => void;
  onAddToCart: (ingredients: Ingredient[]) => void;
}

function StockLabel({ ingredient }: { ingredient: Ingredient }) {
  const { t } = useTranslation();
  const { status, isInCart } = ingredient;
  const label = t(`nutrition.statuses.${status}`);

  if (isInCart) {
    return <Badge tone="accent" icon="cart" label={t('nutrition.recipe.inCart')} />;
  }
  if (isLacking(ingredient)) {
    return <Badge tone="warning" label={label} />;
  }
  return (
    <Inline gap="xs">
      <AppText variant="detail" color="secondary">
        {label}
      </AppText>
      {status === 'in_stock' && <Icon name="checkmark-circle" color="success" />}
    </Inline>
  );
}

export function IngredientSections({
  ingredients,
  coverage,
  servings,
  onChangeServings,
  onAddToCart,
}: IngredientSectionsProps) {
  const { t } = useTranslation();
  const { main, seasonings } = groupIngredients(ingredients);

  const renderRow = (ingredient: Ingredient) => (
    <Row
      key={ingredient.productId}
      title={ingredient.name}
      subtitle={formatIngredientAmount(ingredient)}
      leading={<ProductImage imageUrl={ingredient.imageUrl} size={40} />}
      trailing={<StockLabel ingredient={ingredient} />}
      trailingControl={
        ingredient.status === 'untracked' &&
        !ingredient.isInCart && (
          <IconButton
            icon="cart-outline"
            label={t('cart.addNamed', { name: ingredient.name })}
            onPress={() => onAddToCart([ingredient])}
          />
        )
      }
    />
  );

  return (
    <>
      <SectionHeader title={t('nutrition.recipe.ingredients')} hint={formatCoverage(coverage)} />
      <RowCard>
        <Row
          title={t('nutrition.recipe.servings')}
          leading={<IconTile icon="people-outline" />}
          trailingControl={
            <ServingStepper
              name={t('nutrition.recipe.servings')}
              value={servings}
              maximum={MAX_RECIPE_SERVINGS}
              onChange={onChangeServings}
            />
          }
        />
        {main.map(renderRow)}
      </RowCard>
      {seasonings.length > 0 && (
        <>
          <SectionHeader
            title={t('nutrition.recipe.seasonings')}
            hint={t('nutrition.recipe.seasoningsHint')}
          />
          <RowCard>{seasonings.map(renderRow)}</RowCard>
        </>
      )}
    </>
  );
}
