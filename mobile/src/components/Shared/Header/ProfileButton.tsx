import { useTranslation } from 'react-i18next';

import { PersonAvatar } from '@/components/Shared/Avatar';
import { Touchable } from '@/components/Shared/Touchable';
import { usePeople } from '@/lib/hooks/usePeople';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { useStyles } from './styles';

/** The leading control of a tab's header. */
export function ProfileButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { currentPerson } = usePeople();

  return (
    <Touchable
      aria-label={t('common.account')}
      onPress={() => navigation.navigate('Settings')}
      style={styles.profileButton}
    >
      <PersonAvatar person={currentPerson} />
    </Touchable>
  );
}
