import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecipeDetail } from '@/api/generated';
import { ServingStepper } from '@/components/Nutrition/Stepper';
import { Banner } from '@/components/Shared/Banner';
import { Button } from '@/components/Shared/Button';
import { DiscardSheet, useSheetDiscardGuard } from '@/components/Shared/DiscardGuard';
import { FormErrorBanner } from '@/components/Shared/Field';
import { ProductImage } from '@/components/Shared/ProductImage';
import { Row } from '@/components/Shared/Row';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { Sheet } from '@/components/Shared/Sheet';
import { MAX_MEAL_SERVINGS } from '@/lib/constants/limits';

import { DeductionRow } from './DeductionRow';
import { useCookForm } from './useCookForm';

/** Confirms what cooking took from the pantry. It opens when it is mounted. */
export function CookSheet({ recipe, onClosed }: { recipe: RecipeDetail; onClosed: () => void }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(true);
  const closeSheet = () => setIsOpen(false);
  const { form, convertible, unconvertible, submitForm } = useCookForm(recipe, closeSheet);
  const { control, formState } = form;
  const discardGuard = useSheetDiscardGuard(formState.isDirty, closeSheet);

  const footer = (
    <>
      <FormErrorBanner control={control} />
      <Button
        label={t('nutrition.cook.confirm')}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Sheet
      isFullHeight={convertible.length > 0}
      title={t('nutrition.cook.title')}
      isOpen={isOpen}
      footer={footer}
      onClose={discardGuard.requestClose}
      onClosed={onClosed}
    >
      <Row
        isFlush
        title={t('nutrition.cook.servingsEaten')}
        subtitle={recipe.title}
        leading={<ProductImage imageUrl={recipe.imageUrl} />}
        trailingControl={
          <Controller
            control={control}
            name="servings"
            render={({ field }) => (
              <ServingStepper
                name={t('nutrition.cook.servingsEaten')}
                value={field.value}
                maximum={Math.min(recipe.servings, MAX_MEAL_SERVINGS)}
                onChange={field.onChange}
              />
            )}
          />
        }
      />
      {convertible.length > 0 && (
        <SectionHeader
          title={t('nutrition.cook.deductions')}
          hint={t('nutrition.servingCount', { count: recipe.servings })}
        />
      )}
      {unconvertible.length > 0 && (
        <Banner
          tone="warning"
          title={t('nutrition.cook.leftOut', {
            names: unconvertible.map(({ name }) => name).join(', '),
          })}
          message={t('nutrition.cook.leftOutHint')}
        />
      )}
      <View>
        {convertible.map((deduction, index) => (
          <DeductionRow
            key={deduction.itemId}
            control={control}
            deduction={deduction}
            index={index}
          />
        ))}
      </View>
      {recipe.deductions.length === 0 && (
        <Banner
          tone="neutral"
          icon="information-circle"
          title={t('nutrition.cook.nothingToDeduct')}
        />
      )}
      <DiscardSheet guard={discardGuard} />
    </Sheet>
  );
}
