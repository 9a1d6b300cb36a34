import { Controller, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MacroRing } from '@/components/Nutrition/Ring';
import { Stepper } from '@/components/Nutrition/Stepper';
import { AppText } from '@/components/Shared/AppText';
import { AppTextInput, type AppTextInputProps } from '@/components/Shared/AppTextInput';
import { FieldError } from '@/components/Shared/Field';
import { Row } from '@/components/Shared/Row';
import { getMacroCalories, getMacroShare, type Macro, type Targets } from '@/lib/domain/nutrition';
import { formatNutrient } from '@/lib/format/nutrition';
import { CHROME_MAX_FONT_SCALE } from '@/lib/theme';

import type { GoalControl } from './goalForm';
import { useStyles } from './styles';

interface TargetFieldProps {
  control: GoalControl;
  onStep: (name: keyof Targets, direction: number) => void;
}

function TargetInput({
  control,
  name,
  ...props
}: AppTextInputProps & { control: GoalControl; name: keyof Targets }) {
  const { t } = useTranslation();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <AppTextInput
          ref={field.ref}
          aria-label={t(`nutrition.nutrients.${name}`)}
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          {...props}
        />
      )}
    />
  );
}

export function CalorieField({ control, onStep }: TargetFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { errors } = useFormState({ control });
  const name = t('nutrition.nutrients.calories');

  return (
    <View style={styles.calories}>
      <AppText color="secondary">{name}</AppText>
      <Stepper isLarge name={name} onStep={(direction) => onStep('calories', direction)}>
        <TargetInput
          control={control}
          name="calories"
          variant="figure"
          maxLength={6}
          style={styles.calorieInput}
        />
      </Stepper>
      <AppText color="secondary">{t('nutrition.goal.caloriesPerDay')}</AppText>
      <FieldError message={errors.calories?.message} />
    </View>
  );
}

export function MacroField({
  control,
  onStep,
  macro,
  targets,
}: TargetFieldProps & { macro: Macro; targets: Targets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const error = useFormState({ control }).errors[macro];
  const name = t(`nutrition.nutrients.${macro}`);
  const share = getMacroShare(targets, macro);
  const calories = formatNutrient(getMacroCalories(targets, macro), 'calories');

  return (
    <>
      <Row
        title={name}
        subtitle={`${calories} · ${Math.round(share * 100)}%`}
        leading={<MacroRing macro={macro} fraction={share} />}
        trailingControl={
          <Stepper name={name} onStep={(direction) => onStep(macro, direction)}>
            <TargetInput
              control={control}
              name={macro}
              variant="rowTitle"
              maxLength={4}
              style={styles.gramInput}
            />
            <AppText variant="rowTitle" maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
              {t('nutrition.gram')}
            </AppText>
          </Stepper>
        }
      />
      {error && (
        <View style={styles.macroError}>
          <FieldError message={error.message} />
        </View>
      )}
    </>
  );
}
