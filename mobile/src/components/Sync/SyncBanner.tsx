import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isNetworkError } from '@/api/errors';
import { AppText } from '@/components/Shared/AppText';
import { Banner } from '@/components/Shared/Banner';
import { Button } from '@/components/Shared/Button';
import { RowCard } from '@/components/Shared/Card';
import { Sheet } from '@/components/Shared/Sheet';
import { useIsOnline } from '@/lib/hooks/useDeviceState';
import { useSheet } from '@/lib/hooks/useSheet';
import { SPACING } from '@/lib/theme';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { useSyncEngine, useSyncState } from '@/sync/hooks';

import { OperationRow } from './OperationRow';
import { RejectionCard } from './RejectionCard';

const MAX_LISTED_OPERATIONS = 50;

function RejectionBanner() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const sheet = useSheet();
  const rejections = useSyncState((state) => state.rejections);
  const title = t('sync.rejectedTitle', { count: rejections.length });

  function editExpense(rejectedOperationId: string): void {
    sheet.close();
    navigation.navigate('ExpenseForm', { rejectedOperationId });
  }

  return (
    <View style={styles.banner}>
      <Banner
        tone="danger"
        title={title}
        message={t('sync.rejectedMessage')}
        onPress={sheet.open}
      />
      <Sheet title={title} isOpen={sheet.isOpen} onClose={sheet.close}>
        {rejections.slice(0, MAX_LISTED_OPERATIONS).map((rejection) => (
          <RejectionCard
            key={rejection.entry.id}
            rejection={rejection}
            onEditExpense={editExpense}
          />
        ))}
      </Sheet>
    </View>
  );
}

function ConnectionBanner({ title }: { title: string }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const syncMutation = useMutation({ mutationFn: useSyncEngine().sync });
  const outbox = useSyncState((state) => state.outbox);
  const count = outbox.length;

  return (
    <View style={styles.banner}>
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={title}
        message={count > 0 ? t('sync.offlinePending', { count }) : t('sync.offlineMessage')}
        onPress={count > 0 ? sheet.open : undefined}
      />
      <Sheet
        title={t('sync.pendingTitle', { count })}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        footer={
          <Button
            variant="neutral"
            icon="refresh"
            label={t('sync.tryNow')}
            isBusy={syncMutation.isPending}
            onPress={syncMutation.mutate}
          />
        }
      >
        <AppText color="secondary">{t('sync.pendingHint')}</AppText>
        <RowCard>
          {outbox.slice(-MAX_LISTED_OPERATIONS).map((entry) => (
            <OperationRow key={entry.id} entry={entry} />
          ))}
        </RowCard>
      </Sheet>
    </View>
  );
}

/** Heads a tab's content. It shows nothing while sync is working. */
export function SyncBanner() {
  const { t } = useTranslation();
  const error = useSyncState((state) => state.error);
  const hasRejections = useSyncState((state) => state.rejections.length > 0);
  const isOffline = !useIsOnline() || isNetworkError(error);

  return (
    <>
      {hasRejections && <RejectionBanner />}
      {(isOffline || error !== null) && (
        <ConnectionBanner title={t(isOffline ? 'common.offline' : 'sync.syncFailed')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.sm } });
