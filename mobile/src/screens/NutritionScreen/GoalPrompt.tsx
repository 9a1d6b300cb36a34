import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Shared/Button';
import { EmptyState } from '@/components/Shared/EmptyState';

export function GoalPrompt({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="nutritionGoal"
      title={t('nutrition.day.noGoalTitle')}
      hint={t('nutrition.day.noGoalHint')}
    >
      <Button label={t('nutrition.day.setGoal')} onPress={onPress} />
    </EmptyState>
  );
}
