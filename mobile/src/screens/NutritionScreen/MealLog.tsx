import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NutritionDay } from '@/api/generated';
import { useDeleteMeal } from '@/api/nutrition';
import { ErrorBanner } from '@/components/Shared/Banner';
import { RowCard } from '@/components/Shared/Card';
import { Footnote } from '@/components/Shared/Footnote';
import { IconButton } from '@/components/Shared/IconButton';
import { ProductImage } from '@/components/Shared/ProductImage';
import { Row } from '@/components/Shared/Row';
import { Sheet } from '@/components/Shared/Sheet';
import { Inline } from '@/components/Shared/Stack';
import { formatNutrient } from '@/lib/format/nutrition';
import { useSheet } from '@/lib/hooks/useSheet';

import { styles } from './styles';

const THUMBNAIL_COUNT = 3;

/** A summary of today's meals, which opens the list where one can be removed. */
export function MealLog({ day: { meals, consumed } }: { day: NutritionDay }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const deletion = useDeleteMeal();

  function removeMeal(mealId: string): void {
    deletion.mutate(mealId, { onSuccess: meals.length === 1 ? sheet.close : undefined });
  }

  return (
    <>
      {meals.length > 0 && (
        <RowCard style={styles.mealLog}>
          <Row
            hasChevron
            title={t('nutrition.day.mealsTitle')}
            subtitle={`${t('nutrition.day.mealCount', { count: meals.length })} · ${formatNutrient(consumed.calories, 'calories')}`}
            trailing={
              <Inline gap="xs">
                {meals.slice(-THUMBNAIL_COUNT).map((meal) => (
                  <ProductImage key={meal.id} imageUrl={meal.imageUrl} size={34} />
                ))}
              </Inline>
            }
            onPress={sheet.open}
          />
        </RowCard>
      )}
      <Sheet
        title={t('nutrition.day.mealsTitle')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onClosed={deletion.reset}
        footer={<ErrorBanner error={deletion.error} />}
      >
        <View>
          {meals.map((meal) => (
            <Row
              key={meal.id}
              isFlush
              title={meal.title}
              subtitle={`${t('nutrition.servingCount', { count: meal.servings })} · ${formatNutrient(meal.nutrients.calories, 'calories')}`}
              leading={<ProductImage imageUrl={meal.imageUrl} />}
              trailingControl={
                <IconButton
                  icon="trash-outline"
                  label={t('nutrition.day.removeMeal', { title: meal.title })}
                  isDisabled={deletion.isPending}
                  onPress={() => removeMeal(meal.id)}
                />
              }
            />
          ))}
        </View>
        <Footnote text={t('nutrition.day.removeMealHint')} />
      </Sheet>
    </>
  );
}
