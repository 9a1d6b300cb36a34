import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Shared/Button';
import { ErrorState } from '@/components/Shared/EmptyState';
import { Header } from '@/components/Shared/Header';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { Skeleton, SkeletonBlock, SkeletonHero, SkeletonRows } from '@/components/Shared/Skeleton';
import { Columns } from '@/components/Shared/Stack';
import { useSessionStore } from '@/context/SessionContext';
import { RADIUS } from '@/lib/theme';
import { useSyncEngine, useSyncState } from '@/sync/hooks';

function PantrySkeleton() {
  return (
    <Skeleton>
      <SkeletonHero />
      <SkeletonBlock height={48} borderRadius={RADIUS.chip} />
      <Columns isAlwaysHorizontal>
        <SkeletonBlock height={104} borderRadius={RADIUS.card} />
        <SkeletonBlock height={104} borderRadius={RADIUS.card} />
        <SkeletonBlock height={104} borderRadius={RADIUS.card} />
      </Columns>
      <SkeletonRows />
    </Skeleton>
  );
}

/** Shown only while nothing of the household is saved on the phone. */
export function FirstSyncScreen() {
  const { t } = useTranslation();
  const { sync } = useSyncEngine();
  const { signOut } = useSessionStore();
  const error = useSyncState((state) => state.error);
  const hasUnsentChanges = useSyncState((state) => state.outbox.length > 0);

  return (
    <Screen header={<Header title={t('common.tabs.Pantry')} leading={null} />}>
      <ScrollBody>
        {error ? (
          <>
            <ErrorState error={error} title={t('sync.firstSyncFailed')} onRetry={sync} />
            {!hasUnsentChanges && (
              <Button variant="text" label={t('settings.signOut.row')} onPress={signOut} />
            )}
          </>
        ) : (
          <PantrySkeleton />
        )}
      </ScrollBody>
    </Screen>
  );
}
