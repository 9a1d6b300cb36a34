import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState, OfflineState } from '@/components/Shared/EmptyState';
import { Skeleton, SkeletonHero, SkeletonRows } from '@/components/Shared/Skeleton';

const DEFAULT_SKELETON = (
  <Skeleton>
    <SkeletonHero />
    <SkeletonRows />
  </Skeleton>
);

interface QueryBoundaryProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  errorTitle?: string;
  children: (data: Data) => ReactNode;
}

/** Shows cached data whenever there is some; otherwise the offline, error or loading state. */
export function QueryBoundary<Data>({
  query,
  skeleton = DEFAULT_SKELETON,
  errorTitle,
  children,
}: QueryBoundaryProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isPaused) {
    return <OfflineState />;
  }
  if (query.error) {
    return <ErrorState error={query.error} title={errorTitle} onRetry={query.refetch} />;
  }
  return skeleton;
}
