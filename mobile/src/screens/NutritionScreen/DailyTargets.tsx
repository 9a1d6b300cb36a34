import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Nutrients, NutritionGoal } from '@/api/generated';
import { MacroRing, Ring } from '@/components/Nutrition/Ring';
import { AppText } from '@/components/Shared/AppText';
import { Card } from '@/components/Shared/Card';
import { Figure } from '@/components/Shared/Hero';
import { Columns, Inline, Stack } from '@/components/Shared/Stack';
import { getMacroShare, type Macro, MACROS } from '@/lib/domain/nutrition';
import { formatInteger, formatNutrient } from '@/lib/format/nutrition';
import { CHROME_MAX_FONT_SCALE, NUTRIENT_COLORS } from '@/lib/theme';

import { styles } from './styles';

interface DailyTargetsProps {
  goal: NutritionGoal;
  consumed: Nutrients;
}

function TargetCard({ goal, consumed, macro }: DailyTargetsProps & { macro: Macro }) {
  const { t } = useTranslation();
  const name = t(`nutrition.nutrients.${macro}`);
  const amount = formatNutrient(consumed[macro], macro);
  const target = formatNutrient(goal[macro], macro);

  return (
    <Card style={styles.targetCard}>
      <Stack accessible aria-label={t('nutrition.day.progress', { name, amount, target })} gap="xs">
        <AppText variant="label" color="secondary">
          {name}
        </AppText>
        <Inline>
          <MacroRing macro={macro} fraction={consumed[macro] / goal[macro]} />
          <View style={styles.flexibleText}>
            <AppText variant="rowTitle">{amount}</AppText>
            <AppText variant="caption" color="secondary">
              / {target}
            </AppText>
          </View>
        </Inline>
      </Stack>
    </Card>
  );
}

/** Each segment of the ring is a macro's share of the goal, filled by what was eaten today. */
export function DailyTargets({ goal, consumed }: DailyTargetsProps) {
  const { t } = useTranslation();
  const remainingCalories = goal.calories - consumed.calories;
  const isOverGoal = remainingCalories < 0;
  const segments = MACROS.map((macro) => ({
    color: NUTRIENT_COLORS[macro],
    share: getMacroShare(goal, macro),
    fraction: consumed[macro] / goal[macro],
  }));

  return (
    <Stack gap="xl">
      <View style={styles.ring}>
        <Ring size={212} strokeWidth={16} segments={segments} />
        <View accessible style={styles.ringCenter}>
          <Figure value={formatInteger(Math.abs(remainingCalories))} />
          <AppText
            color={isOverGoal ? 'warning' : 'text'}
            align="center"
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          >
            {t(isOverGoal ? 'nutrition.day.caloriesOver' : 'nutrition.day.caloriesLeft')}
          </AppText>
          <AppText
            variant="detail"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          >
            {t('nutrition.day.calorieGoal', { calories: formatInteger(goal.calories) })}
          </AppText>
        </View>
      </View>
      <Columns gap="sm">
        {MACROS.map((macro) => (
          <TargetCard key={macro} macro={macro} goal={goal} consumed={consumed} />
        ))}
      </Columns>
    </Stack>
  );
}
