import { useTranslation } from 'react-i18next';

import { isNetworkError } from '@/api/errors';
import { OfflineNotice, ScanNotice } from '@/components/Scanner/ScanNotice';
import { Button } from '@/components/Shared/Button';
import { useIsOnline } from '@/lib/hooks/useDeviceState';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { describeFailure, isSourceError } from './failures';
import { ManualEntryButton } from './ManualEntryButton';
import type { BillSource } from './prepareUpload';
import { ReadingView } from './ReadingView';
import { useBillExtraction } from './useBillExtraction';

interface BillExtractionProps {
  source: BillSource;
  tripId: string | undefined;
  /** Runs when `source` is no longer needed: it was read, cancelled or abandoned. */
  onFinish: () => void;
}

/** Fills the screen while it reads `source`, then opens Review Bill or shows the failure. */
export function BillExtraction({ source, tripId, onFinish }: BillExtractionProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const { progress, error, retryExtraction } = useBillExtraction(source, (bill, pages) => {
    navigation.push('ReviewBill', { bill, pages, tripId });
    onFinish();
  });

  if (!error) {
    return <ReadingView progress={progress} onCancel={onFinish} />;
  }
  const screenTitle = t('scan.bill.title');
  const manualEntryButton = <ManualEntryButton tripId={tripId} onPress={onFinish} />;
  if (isNetworkError(error) && !isOnline) {
    return (
      <OfflineNotice
        screenTitle={screenTitle}
        hint={t('scan.bill.offlineHint')}
        onRetry={retryExtraction}
      >
        {manualEntryButton}
      </OfflineNotice>
    );
  }
  return (
    <ScanNotice
      screenTitle={screenTitle}
      illustration="unreadableBill"
      title={t('scan.errors.title')}
      hint={describeFailure(error)}
    >
      <Button
        icon="refresh"
        label={t('common.retry')}
        onPress={isSourceError(error) ? onFinish : retryExtraction}
      />
      {manualEntryButton}
    </ScanNotice>
  );
}
