import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Shared/Banner';
import { hasConsistentMacros, sumMacroCalories, type Targets } from '@/lib/domain/nutrition';
import { formatInteger } from '@/lib/format/nutrition';

/** Compares the calories that the macros provide with the calorie target. */
export function MacroCheck({ targets }: { targets: Targets }) {
  const { t } = useTranslation();
  const macroCalories = sumMacroCalories(targets);
  const title = t('nutrition.goal.macroTotal', { calories: formatInteger(macroCalories) });

  if (hasConsistentMacros(targets)) {
    return <Banner tone="success" icon="checkmark-circle" title={title} />;
  }
  const difference = macroCalories - targets.calories;
  const message = t(difference > 0 ? 'nutrition.goal.macrosAbove' : 'nutrition.goal.macrosBelow', {
    calories: formatInteger(Math.abs(difference)),
  });
  return <Banner tone="warning" title={title} message={message} />;
}
