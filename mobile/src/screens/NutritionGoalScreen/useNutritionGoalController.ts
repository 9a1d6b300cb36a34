import { zodResolver } from '@hookform/resolvers/zod';
import clamp from 'lodash/clamp';
import isMatch from 'lodash/isMatch';
import { useForm, useWatch } from 'react-hook-form';

import type { Aim, NutritionGoal } from '@/api/generated';
import { useSaveNutritionGoal } from '@/api/nutrition';
import { useDiscardGuard } from '@/components/Shared/DiscardGuard';
import { NUTRITION_TARGET_LIMITS } from '@/lib/constants/limits';
import { SUGGESTED_TARGETS, TARGET_NAMES, type Targets } from '@/lib/domain/nutrition';
import { formatInteger } from '@/lib/format/nutrition';
import { showServerError } from '@/lib/forms/serverErrors';
import { playHaptic } from '@/lib/haptics';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { formatTargets, goalSchema, parseTargets } from './goalForm';

const TARGET_STEPS: Targets = { calories: 50, proteinG: 5, carbsG: 5, fatG: 5 };

export function useNutritionGoalController(savedGoal: NutritionGoal | null) {
  const navigation = useStackNavigation();
  const { mutateAsync: saveGoal } = useSaveNutritionGoal();
  const form = useForm({
    resolver: zodResolver(goalSchema),
    mode: 'onTouched',
    defaultValues: {
      aim: savedGoal?.aim ?? 'maintain',
      ...formatTargets(savedGoal ?? SUGGESTED_TARGETS.maintain),
    },
  });
  const { control, formState } = form;
  const discardGuard = useDiscardGuard(formState.isDirty);
  const aim = useWatch({ control, name: 'aim' });
  const targets = useWatch({ control, compute: parseTargets });

  function getStartingTargets(chosenAim: Aim): Targets {
    return savedGoal?.aim === chosenAim ? savedGoal : SUGGESTED_TARGETS[chosenAim];
  }

  function setTarget(name: keyof Targets, value: number): void {
    const { minimum, maximum } = NUTRITION_TARGET_LIMITS[name];
    form.setValue(name, formatInteger(clamp(value, minimum, maximum)), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  function setTargets(newTargets: Targets): void {
    TARGET_NAMES.forEach((name) => setTarget(name, newTargets[name]));
  }

  function selectAim(newAim: Aim): void {
    const hasEditedTargets = !isMatch(getStartingTargets(aim), targets);
    form.setValue('aim', newAim, { shouldDirty: true });
    if (!hasEditedTargets) {
      setTargets(getStartingTargets(newAim));
    }
  }

  const submitForm = form.handleSubmit(async (goal) => {
    try {
      await saveGoal(goal);
      playHaptic('success');
      discardGuard.allowLeaving();
      navigation.goBack();
    } catch (error) {
      showServerError(form, error);
    }
  });

  return {
    control,
    aim,
    targets,
    discardGuard,
    isSaving: formState.isSubmitting,
    hasSuggestedTargets: isMatch(SUGGESTED_TARGETS[aim], targets),
    selectAim,
    stepTarget: (name: keyof Targets, direction: number) =>
      setTarget(name, targets[name] + direction * TARGET_STEPS[name]),
    applySuggestedTargets: () => setTargets(SUGGESTED_TARGETS[aim]),
    submitForm,
  };
}
