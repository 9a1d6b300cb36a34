import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import type { RecipeDetail } from '@/api/generated';
import { PhotoCredit } from '@/components/Catalog/PhotoCredit';
import { Badge } from '@/components/Shared/Badge';
import { Figure, Hero } from '@/components/Shared/Hero';
import { isPhotoUrl } from '@/components/Shared/ProductImage';
import { Inline } from '@/components/Shared/Stack';
import { useServices } from '@/context/ServicesContext';
import type { Nutrient } from '@/lib/domain/nutrition';
import { formatInteger, getNutrientUnit } from '@/lib/format/nutrition';

import { useStyles } from './styles';

const DIET_TONES = { vegetarian: 'success', egg: 'warning', non_vegetarian: 'danger' } as const;

export function RecipeHero({ recipe, nutrient }: { recipe: RecipeDetail; nutrient: Nutrient }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { apiUrl } = useServices();
  const { imageUrl, diet, minutes, leadTimeHours } = recipe;
  const unit = getNutrientUnit(nutrient);
  const name = t(`nutrition.nutrients.${nutrient}`).toLowerCase();

  return (
    <>
      <Image
        accessibilityLabel=""
        source={{ uri: apiUrl + imageUrl }}
        cachePolicy="memory-disk"
        style={isPhotoUrl(imageUrl) ? styles.photo : styles.illustration}
      />
      <PhotoCredit imageUrl={imageUrl} />
      <Hero caption={t('nutrition.recipe.perServing')}>
        <Figure
          value={formatInteger(recipe.perServing[nutrient])}
          suffix={nutrient === 'calories' ? ` ${unit}` : ` ${unit} ${name}`}
        />
      </Hero>
      <Inline justify="center" style={styles.badges}>
        <Badge tone={DIET_TONES[diet]} label={t(`nutrition.diets.${diet}`)} />
        <Badge icon="time-outline" label={t('nutrition.minutes', { minutes })} />
        <Badge label={`${t(`nutrition.courses.${recipe.course}`)} · ${recipe.region}`} />
        {leadTimeHours > 0 && (
          <Badge
            tone="accent"
            icon="hourglass-outline"
            label={t('nutrition.recipe.leadTime', { count: leadTimeHours })}
          />
        )}
      </Inline>
    </>
  );
}
