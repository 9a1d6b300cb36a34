import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { RecipeSummary } from '@/api/generated';
import { useCardWidth } from '@/components/Catalog/useCardWidth';
import { CoverageText } from '@/components/Nutrition/CoverageText';
import { AppText } from '@/components/Shared/AppText';
import { Banner } from '@/components/Shared/Banner';
import { ProductImage } from '@/components/Shared/ProductImage';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { Touchable } from '@/components/Shared/Touchable';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { styles } from './styles';

const CARD_WIDTH = 136;
const MAX_CARD_COUNT = 8;

/** The recipes that the pantry covers best. Nothing is shown until `recipes` has loaded. */
export function PantryRecipes({ recipes }: { recipes: RecipeSummary[] | undefined }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const width = useCardWidth(CARD_WIDTH);

  if (!recipes) {
    return null;
  }
  if (recipes.length === 0) {
    return (
      <>
        <SectionHeader title={t('nutrition.pantry.title')} />
        <Banner
          tone="accent"
          icon="scan-outline"
          title={t('nutrition.pantry.scanBill')}
          message={t('nutrition.pantry.emptyHint')}
          onPress={() => navigation.navigate('ScanBill')}
        />
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('nutrition.pantry.title')}
        link={{
          label: t('nutrition.pantry.seeAll'),
          onPress: () => navigation.navigate('RecipeList', { fromPantry: true }),
        }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.carouselContent}
      >
        {recipes.slice(0, MAX_CARD_COUNT).map((recipe) => (
          <Touchable
            key={recipe.id}
            onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
            style={{ width }}
          >
            <ProductImage imageUrl={recipe.imageUrl} size={width} />
            <AppText variant="control" numberOfLines={2} style={styles.recipeTitle}>
              {recipe.title}
            </AppText>
            <CoverageText coverage={recipe.coverage} />
          </Touchable>
        ))}
      </ScrollView>
    </>
  );
}
