import { t } from 'i18next';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { Aim, type NutritionGoal } from '@/api/generated';
import { NUTRITION_TARGET_LIMITS } from '@/lib/constants/limits';
import { TARGET_NAMES, type Targets } from '@/lib/domain/nutrition';
import { parseScaledInteger } from '@/lib/format/decimal';
import { formatInteger, formatNutrient } from '@/lib/format/nutrition';

function createTargetSchema(name: keyof Targets) {
  const { minimum, maximum } = NUTRITION_TARGET_LIMITS[name];
  const error = (): string =>
    t('nutrition.goal.targetRange', {
      minimum: formatInteger(minimum),
      maximum: formatNutrient(maximum, name),
    });
  return z
    .string()
    .transform((text) => parseScaledInteger(text, 0))
    .pipe(z.number({ error }).min(minimum, { error }).max(maximum, { error }));
}

export const goalSchema = z.object({
  aim: z.enum(Aim),
  calories: createTargetSchema('calories'),
  proteinG: createTargetSchema('proteinG'),
  carbsG: createTargetSchema('carbsG'),
  fatG: createTargetSchema('fatG'),
});

export type GoalControl = Control<z.input<typeof goalSchema>, unknown, NutritionGoal>;
type TargetTexts = Record<keyof Targets, string>;

export function formatTargets(targets: Targets): TargetTexts {
  return mapValues(pick(targets, TARGET_NAMES), formatInteger);
}

/** Reads the fields while they are being typed. Invalid text counts as 0. */
export function parseTargets(texts: TargetTexts): Targets {
  return mapValues(pick(texts, TARGET_NAMES), (text) => parseScaledInteger(text, 0) ?? 0);
}
