import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import {
  getErrorMessage,
  getErrorStatus,
  hasErrorCode,
  isNetworkError,
  UserFacingError,
} from '@/api/errors';
import { OfflineNotice, ScanNotice } from '@/components/Scanner/ScanNotice';
import { Button } from '@/components/Shared/Button';
import { useIsOnline } from '@/lib/hooks/useDeviceState';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { ManualEntryButton } from './ManualEntryButton';
import type { BillSource } from './prepareUpload';
import { ReadingView } from './ReadingView';
import { useBillExtraction } from './useBillExtraction';

/** True when sending the same source again would fail in the same way. */
function isSourceError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return error instanceof UserFacingError || status === 413 || status === 422;
}

function describeFailure(error: unknown, t: TFunction): string {
  // On Android, a timeout is indistinguishable from any other network error.
  if (isNetworkError(error)) {
    return t('scan.errors.noResponse');
  }
  if (hasErrorCode(error, 'extractor_busy')) {
    return t('scan.errors.busy');
  }
  return getErrorStatus(error) === 413 ? t('scan.errors.tooLarge') : getErrorMessage(error);
}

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
      hint={describeFailure(error, t)}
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
