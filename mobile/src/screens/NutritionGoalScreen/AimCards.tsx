import { useTranslation } from 'react-i18next';

import { Aim } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';
import { Icon, type IconName } from '@/components/Shared/Icon';
import { Columns } from '@/components/Shared/Stack';
import { Touchable } from '@/components/Shared/Touchable';
import { playHaptic } from '@/lib/haptics';

import { useStyles } from './styles';

const AIM_ICONS: Record<Aim, IconName> = {
  lose: 'trending-down',
  maintain: 'swap-horizontal',
  gain: 'trending-up',
};

export function AimCards({ value, onChange }: { value: Aim; onChange: (aim: Aim) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectAim(aim: Aim): void {
    playHaptic('selection');
    onChange(aim);
  }

  return (
    <Columns role="radiogroup" aria-label={t('nutrition.goal.aim')} gap="sm">
      {Object.values(Aim).map((aim) => (
        <Touchable
          key={aim}
          role="radio"
          aria-label={t(`nutrition.aims.${aim}`)}
          aria-checked={aim === value}
          onPress={() => selectAim(aim)}
          style={[styles.aimCard, aim === value && styles.selectedAimCard]}
        >
          <Icon name={AIM_ICONS[aim]} color={aim === value ? 'accentText' : 'secondary'} />
          <AppText variant="rowTitle" align="center" color={aim === value ? 'text' : 'secondary'}>
            {t(`nutrition.aims.${aim}`)}
          </AppText>
        </Touchable>
      ))}
    </Columns>
  );
}
