import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Nutrients, NutritionGoal } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { Card, Divider } from '@/components/Shared/Card';
import { ProgressBar } from '@/components/Shared/ProgressBar';
import { Inline, Stack } from '@/components/Shared/Stack';
import { TARGET_NAMES } from '@/lib/domain/nutrition';
import { formatNutrient } from '@/lib/format/nutrition';
import { NUTRIENT_COLORS } from '@/lib/theme';

import { useStyles } from './styles';

interface NutrientCardProps {
  perServing: Nutrients;
  goal: NutritionGoal | null;
  isLogging: boolean;
  onLogServing: () => void;
}

export function NutrientCard({ perServing, goal, isLogging, onLogServing }: NutrientCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card style={styles.nutrientCard}>
      <View style={styles.nutrientGrid}>
        {TARGET_NAMES.map((name) => (
          <Stack key={name} accessible gap="xs" style={styles.nutrientCell}>
            <Inline justify="space-between" align="baseline" style={styles.nutrientHeading}>
              <AppText variant="label" color="secondary">
                {t(`nutrition.nutrients.${name}`)}
              </AppText>
              <AppText variant="rowTitle">{formatNutrient(perServing[name], name)}</AppText>
            </Inline>
            {goal && (
              <>
                <ProgressBar
                  fraction={perServing[name] / goal[name]}
                  hexColor={NUTRIENT_COLORS[name]}
                />
                <AppText variant="caption" color="secondary">
                  {t('nutrition.recipe.targetShare', {
                    percent: Math.round((perServing[name] / goal[name]) * 100),
                  })}
                </AppText>
              </>
            )}
          </Stack>
        ))}
      </View>
      <Divider />
      <Inline>
        <View accessible style={styles.flexible}>
          <AppText variant="label" color="secondary">
            {t('nutrition.nutrients.fibreG')}
          </AppText>
          <AppText variant="rowTitle">{formatNutrient(perServing.fibreG, 'fibreG')}</AppText>
        </View>
        <Button
          size="pill"
          variant="neutral"
          icon="add"
          label={t('nutrition.recipe.logServing')}
          isBusy={isLogging}
          onPress={onLogServing}
        />
      </Inline>
    </Card>
  );
}
