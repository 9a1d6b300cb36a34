import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Shared/Banner';
import { Button } from '@/components/Shared/Button';
import { Inline } from '@/components/Shared/Stack';
import { useIsOnline } from '@/lib/hooks/useDeviceState';

import { useStyles } from './styles';

interface RecipeActionsProps {
  missingCount: number;
  /** True while the stock on screen is for another number of servings. */
  isOutdated: boolean;
  onAddMissing: () => void;
  onCook: () => void;
}

export function RecipeActions({
  missingCount,
  isOutdated,
  onAddMissing,
  onCook,
}: RecipeActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();

  return (
    <>
      {!isOnline && <Banner tone="warning" icon="cloud-offline" title={t('common.offline')} />}
      <Inline style={styles.actions}>
        <Button
          variant={missingCount > 0 ? 'neutral' : 'accent'}
          label={t('nutrition.cook.title')}
          isDisabled={isOutdated || !isOnline}
          onPress={onCook}
          style={styles.action}
        />
        {missingCount > 0 && (
          <Button
            label={t('nutrition.recipe.addMissing', { missingCount })}
            isDisabled={isOutdated}
            onPress={onAddMissing}
            style={styles.action}
          />
        )}
      </Inline>
    </>
  );
}
