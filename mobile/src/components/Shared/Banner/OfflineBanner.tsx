import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Shared/Banner';

/** `message` says what needs the connection. */
export function OfflineBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t('common.offline')}
      message={message}
    />
  );
}
