import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isNetworkError } from '@/api/errors';
import { Banner } from '@/components/Shared/Banner';
import { Skeleton, SkeletonRows } from '@/components/Shared/Skeleton';

interface SectionStatusProps {
  section: 'history' | 'prices';
  query: Pick<UseQueryResult, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown };
}

/** Says why a section has no rows. It is compact, because the rest of the screen works offline. */
export function SectionStatus({ section, query }: SectionStatusProps) {
  const { t } = useTranslation();

  if (query.data) {
    return (
      <Banner tone="neutral" icon="receipt-outline" title={t(`itemDetail.${section}.empty`)} />
    );
  }
  if (query.isFetching) {
    return (
      <Skeleton>
        <SkeletonRows rowCount={2} />
      </Skeleton>
    );
  }
  if (query.error && !isNetworkError(query.error)) {
    return (
      <Banner
        tone="danger"
        title={t(`itemDetail.${section}.loadFailed`)}
        message={t('common.tapToRetry')}
        onPress={query.refetch}
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title={t(`itemDetail.${section}.offline`)}
      onPress={query.error ? query.refetch : undefined}
    />
  );
}
