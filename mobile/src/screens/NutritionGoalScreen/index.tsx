import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { RowCard } from '@/components/Shared/Card';
import { DiscardSheet } from '@/components/Shared/DiscardGuard';
import { FormErrorBanner } from '@/components/Shared/Field';
import { Footnote } from '@/components/Shared/Footnote';
import { CloseButton, Header } from '@/components/Shared/Header';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { Stack } from '@/components/Shared/Stack';
import { TextLink } from '@/components/Shared/TextLink';
import { hasConsistentMacros, MACROS } from '@/lib/domain/nutrition';
import type { StackScreenProps } from '@/navigation/types';

import { AimCards } from './AimCards';
import { MacroCheck } from './MacroCheck';
import { CalorieField, MacroField } from './TargetFields';
import { useNutritionGoalController } from './useNutritionGoalController';

export function NutritionGoalScreen({ route }: StackScreenProps<'NutritionGoal'>) {
  const { t } = useTranslation();
  const {
    control,
    aim,
    targets,
    discardGuard,
    isSaving,
    hasSuggestedTargets,
    selectAim,
    stepTarget,
    applySuggestedTargets,
    submitForm,
  } = useNutritionGoalController(route.params.goal);

  const isConsistent = hasConsistentMacros(targets);

  const footer = (
    <>
      {/* A warning is pinned, because a short phone shows Save before the end of the form. */}
      {!isConsistent && <MacroCheck targets={targets} />}
      <FormErrorBanner control={control} />
      <Button label={t('nutrition.goal.save')} isBusy={isSaving} onPress={submitForm} />
    </>
  );

  return (
    <Screen
      header={<Header title={t('nutrition.goal.title')} leading={<CloseButton />} />}
      footer={footer}
    >
      <ScrollBody>
        <Stack gap="xl">
          <CalorieField control={control} onStep={stepTarget} />
          <Stack gap="sm">
            <AppText variant="label" color="secondary">
              {t('nutrition.goal.aim')}
            </AppText>
            <AimCards value={aim} onChange={selectAim} />
          </Stack>
          <Stack gap="sm">
            <AppText variant="label" color="secondary">
              {t('nutrition.goal.perDay')}
            </AppText>
            <RowCard dividerInset={60}>
              {MACROS.map((macro) => (
                <MacroField
                  key={macro}
                  control={control}
                  macro={macro}
                  targets={targets}
                  onStep={stepTarget}
                />
              ))}
            </RowCard>
            {isConsistent && <MacroCheck targets={targets} />}
            {!hasSuggestedTargets && (
              <TextLink label={t('nutrition.goal.useSuggested')} onPress={applySuggestedTargets} />
            )}
            <Footnote icon="lock-closed-outline" text={t('nutrition.goal.footnote')} />
          </Stack>
        </Stack>
      </ScrollBody>
      <DiscardSheet guard={discardGuard} />
    </Screen>
  );
}
