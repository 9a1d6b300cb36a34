import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/components/Shared/DiscardGuard';
import { useServices } from '@/context/ServicesContext';
import { useShowError, useShowSnackbar } from '@/context/SnackbarContext';
import { PDF_MIME_TYPE } from '@/lib/constants/billUpload';
import { MAX_BILL_PAGE_COUNT } from '@/lib/constants/limits';
import { playHaptic } from '@/lib/haptics';
import { useTemporaryFiles } from '@/lib/hooks/useTemporaryFiles';
import type { CameraHandle, LocalFile } from '@/services/types';

export function useScanBillController(
  cameraRef: RefObject<CameraHandle | null>,
  sharedFiles: LocalFile[] | undefined,
) {
  const { t } = useTranslation();
  const services = useServices();
  const showError = useShowError();
  const showSnackbar = useShowSnackbar();
  const isFocused = useIsFocused();
  const [files, replaceFiles] = useTemporaryFiles(sharedFiles);
  const [isExtracting, setIsExtracting] = useState(sharedFiles !== undefined);
  const [isMultiShot, setIsMultiShot] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const discardGuard = useDiscardGuard(isMultiShot && files.length > 0);

  function extractFiles(newFiles: LocalFile[]): void {
    if (newFiles.length > 0) {
      replaceFiles(newFiles);
      setIsExtracting(true);
    }
  }

  function finishExtraction(): void {
    replaceFiles([]);
    setIsExtracting(false);
  }

  async function takePhoto(): Promise<void> {
    if (!cameraRef.current) {
      return;
    }
    playHaptic('medium');
    setIsCapturing(true);
    try {
      replaceFiles([...files, await cameraRef.current.takePhoto()]);
      setIsExtracting(!isMultiShot);
    } catch {
      showSnackbar({ message: t('scan.camera.photoFailed') });
    } finally {
      setIsCapturing(false);
    }
  }

  function pickImages(): void {
    services.images.pickImages(MAX_BILL_PAGE_COUNT).then(extractFiles, showError);
  }

  function pickPdf(): void {
    services.files
      .pickDocument([PDF_MIME_TYPE])
      .then((pdfFile) => pdfFile && extractFiles([pdfFile]), showError);
  }

  return {
    files,
    isFocused,
    isExtracting,
    isMultiShot,
    isCapturing,
    discardGuard,
    takePhoto,
    pickImages,
    pickPdf,
    finishExtraction,
    extractPhotos: () => extractFiles(files),
    removeLastPhoto: () => replaceFiles(files.slice(0, -1)),
    toggleMultiShot: () => setIsMultiShot(!isMultiShot),
  };
}

export type ScanBillController = ReturnType<typeof useScanBillController>;
