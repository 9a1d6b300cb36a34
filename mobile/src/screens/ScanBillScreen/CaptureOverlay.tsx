import { useTranslation } from 'react-i18next';

import { ScannerHint } from '@/components/Scanner/ScannerHint';
import { Viewfinder } from '@/components/Scanner/Viewfinder';
import { MAX_BILL_PAGE_COUNT } from '@/lib/constants/limits';

import { useStyles } from './styles';
import type { ScanBillController } from './useScanBillController';

export function CaptureOverlay({ controller }: { controller: ScanBillController }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files, isMultiShot, toggleMultiShot } = controller;
  const modeHint = isMultiShot ? t('scan.bill.useSingleShot') : t('scan.bill.useMultiShot');
  const nextPhotoHint =
    files.length < MAX_BILL_PAGE_COUNT
      ? t('scan.bill.nextPart', { number: files.length + 1 })
      : t('scan.errors.tooManyPhotos', { maxCount: MAX_BILL_PAGE_COUNT });

  return (
    <>
      {isMultiShot && (
        <ScannerHint text={files.length === 0 ? t('scan.bill.firstPart') : nextPhotoHint} />
      )}
      <Viewfinder style={styles.viewfinder} />
      {files.length === 0 && <ScannerHint text={modeHint} onPress={toggleMultiShot} />}
    </>
  );
}
