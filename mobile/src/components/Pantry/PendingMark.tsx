import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Shared/Icon';

/** Marks a row whose latest change is still in the outbox. */
export function PendingMark() {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t('pantry.pending')}>
      <Icon name="time-outline" size={16} color="warning" />
    </View>
  );
}
