import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Shared/Banner';
import { useSyncState } from '@/sync/hooks';

/** Warns before an action that deletes the outbox. */
export function UnsentChangesBanner() {
  const { t } = useTranslation();
  const count = useSyncState((state) => state.outbox.length + state.rejections.length);

  if (count === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('sync.unsentTitle', { count })}
      message={t('sync.unsentMessage')}
    />
  );
}
