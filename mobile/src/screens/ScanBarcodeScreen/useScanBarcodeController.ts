import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchBarcodeLookup } from '@/api/catalog';
import { getErrorMessage, getErrorStatus } from '@/api/errors';
import { playHaptic } from '@/lib/haptics';
import { useSheet } from '@/lib/hooks/useSheet';
import { useStackNavigation } from '@/navigation/useStackNavigation';

const RESULT_DISPLAY_DURATION_MS = 700;

export function useScanBarcodeController() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const entrySheet = useSheet();
  const previousRead = useRef<string>(null);
  const acceptedRead = useRef<string>(null);
  const mutation = useMutation({
    mutationFn: fetchBarcodeLookup,
    onSuccess() {
      playHaptic('success');
      entrySheet.close();
    },
    onError: () => playHaptic('error'),
  });
  const { data: lookup, error, isPending } = mutation;
  const isInvalidBarcode = getErrorStatus(error) === 422;

  useEffect(() => {
    if (lookup) {
      const openForm = () => navigation.replace('AddItem', { lookup });
      const timeoutId = setTimeout(openForm, RESULT_DISPLAY_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [lookup, navigation]);

  /** One blurred frame can decode to another valid code, so two consecutive reads must agree. */
  function handleBarcodeRead(barcode: string): void {
    const isConfirmed = barcode === previousRead.current;
    previousRead.current = barcode;
    const isScanning = !isPending && !lookup && !entrySheet.isOpen;
    // An accepted code usually stays in view, and must not be sent on every frame.
    if (isConfirmed && isScanning && barcode !== acceptedRead.current) {
      acceptedRead.current = barcode;
      mutation.mutate(barcode);
    }
  }

  function resetLookup(): void {
    acceptedRead.current = null;
    mutation.reset();
  }

  function openEntrySheet(): void {
    resetLookup();
    entrySheet.open();
  }

  const failureMessage = isInvalidBarcode ? t('scan.barcode.invalid') : getErrorMessage(error);

  return {
    lookup,
    isPending,
    errorMessage: error ? failureMessage : undefined,
    entrySheet,
    openEntrySheet,
    handleBarcodeRead,
    submitBarcode: (barcode: string) => mutation.mutate(barcode),
    resetLookup,
  };
}

export type ScanBarcodeController = ReturnType<typeof useScanBarcodeController>;
