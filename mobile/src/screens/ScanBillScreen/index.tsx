import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { BillExtraction } from '@/components/BillExtraction';
import { ManualEntryButton } from '@/components/BillExtraction/ManualEntryButton';
import { Scanner } from '@/components/Scanner';
import { OfflineNotice } from '@/components/Scanner/ScanNotice';
import { Button } from '@/components/Shared/Button';
import { DiscardSheet } from '@/components/Shared/DiscardGuard';
import { useIsOnline } from '@/lib/hooks/useDeviceState';
import { useSheet } from '@/lib/hooks/useSheet';
import type { StackScreenProps } from '@/navigation/types';
import type { CameraHandle } from '@/services/types';

import { CaptureOverlay } from './CaptureOverlay';
import { CapturePanel } from './CapturePanel';
import { DocumentSheet } from './DocumentSheet';
import { useScanBillController } from './useScanBillController';

export function ScanBillScreen({ route, navigation }: StackScreenProps<'ScanBill'>) {
  const { t } = useTranslation();
  const { tripId, sharedFiles } = route.params ?? {};
  const cameraRef = useRef<CameraHandle>(null);
  const controller = useScanBillController(cameraRef, sharedFiles);
  const isOnline = useIsOnline();
  const documentSheet = useSheet();
  const title = t('scan.bill.title');

  function renderContent() {
    const { files, isExtracting, isFocused, finishExtraction, pickImages } = controller;
    if (isExtracting) {
      return <BillExtraction source={{ files }} tripId={tripId} onFinish={finishExtraction} />;
    }
    // Behind Review Bill, the scanner would ask for the camera after a shared file was read.
    if (!isFocused) {
      return null;
    }
    if (!isOnline && files.length === 0) {
      return (
        <OfflineNotice screenTitle={title} hint={t('scan.bill.offlineHint')}>
          <ManualEntryButton tripId={tripId} />
        </OfflineNotice>
      );
    }
    return (
      <Scanner
        ref={cameraRef}
        title={title}
        panel={<CapturePanel controller={controller} onPressDocument={documentSheet.open} />}
        deniedHint={t('scan.bill.deniedHint')}
        fallbackActions={
          <>
            <Button
              icon="images-outline"
              label={t('scan.bill.chooseFromGallery')}
              onPress={pickImages}
            />
            <Button
              variant="neutral"
              label={t('scan.bill.document')}
              onPress={documentSheet.open}
            />
          </>
        }
      >
        <CaptureOverlay controller={controller} />
      </Scanner>
    );
  }

  return (
    <>
      {renderContent()}
      <DocumentSheet
        sheet={documentSheet}
        onChoosePdf={controller.pickPdf}
        onChooseText={() => navigation.navigate('BillText', { tripId })}
      />
      <DiscardSheet guard={controller.discardGuard} />
    </>
  );
}
