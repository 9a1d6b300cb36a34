import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Shared/Button';
import { TextField } from '@/components/Shared/Field';
import { Sheet } from '@/components/Shared/Sheet';

import type { ScanBarcodeController } from './useScanBarcodeController';

/** The server validates the code. Closing the sheet keeps the typed digits. */
export function BarcodeEntrySheet({ controller }: { controller: ScanBarcodeController }) {
  const { t } = useTranslation();
  const [barcode, setBarcode] = useState('');
  const { entrySheet, isPending, errorMessage } = controller;
  const submitBarcode = () => controller.submitBarcode(barcode);

  return (
    <Sheet
      title={t('scan.barcode.entryTitle')}
      isOpen={entrySheet.isOpen}
      onClose={entrySheet.close}
      footer={
        <Button
          label={t('scan.barcode.lookUp')}
          isDisabled={barcode.trim() === ''}
          isBusy={isPending}
          onPress={submitBarcode}
        />
      }
    >
      <TextField
        autoFocus
        label={t('scan.barcode.entryLabel')}
        hint={t('scan.barcode.entryHint')}
        error={errorMessage}
        inputMode="numeric"
        value={barcode}
        onChangeText={setBarcode}
        onSubmitEditing={submitBarcode}
      />
    </Sheet>
  );
}
