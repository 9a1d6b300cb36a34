import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Shared/AppText';
import { Chip } from '@/components/Shared/Chip';
import { Touchable } from '@/components/Shared/Touchable';
import type { CameraPreviewProps, CameraService } from '@/services/types';

import sampleBill from '../../../fixtures/bills/five-line-grocery.jpg';
import { createLocalFile, pickFiles } from './files';

const FRAME_INTERVAL_MS = 100;
const SAMPLE_BARCODES = [
  { label: 'Sample: a catalog product', barcode: '8901058007299' },
  { label: 'Sample: a shop’s own label', barcode: '2061040003022' },
];

function BillScene({ ref }: Pick<CameraPreviewProps, 'ref'>) {
  const [imageUri, setImageUri] = useState(() => Asset.fromModule(sampleBill).uri);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const blob = await (await fetch(imageUri)).blob();
      return createLocalFile(new File([blob], 'photo', { type: blob.type }));
    },
  }));

  async function replaceImage(): Promise<void> {
    const [file] = await pickFiles(['image/*']);
    setImageUri(file?.uri ?? imageUri);
  }

  return (
    <Touchable onPress={replaceImage} style={styles.bill}>
      <img
        src={imageUri}
        alt=""
        style={{ minHeight: 0, objectFit: 'contain', rotate: '-1.5deg' }}
      />
      <AppText variant="caption" align="center">
        Tap to show the camera another picture
      </AppText>
    </Touchable>
  );
}

function BarcodeScene({ onBarcodeRead }: { onBarcodeRead: (barcode: string) => void }) {
  const [visibleBarcode, setVisibleBarcode] = useState<string>();

  useEffect(() => {
    if (visibleBarcode) {
      const intervalId = setInterval(() => onBarcodeRead(visibleBarcode), FRAME_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }
  }, [onBarcodeRead, visibleBarcode]);

  return SAMPLE_BARCODES.map(({ label, barcode }) => (
    <Chip
      key={barcode}
      label={label}
      isSelected={barcode === visibleBarcode}
      onPress={() => setVisibleBarcode(barcode)}
    />
  ));
}

function CameraPreview({ ref, isTorchOn, onBarcodeRead }: CameraPreviewProps) {
  return (
    <View style={[styles.scene, isTorchOn && styles.litScene]}>
      {onBarcodeRead ? <BarcodeScene onBarcodeRead={onBarcodeRead} /> : <BillScene ref={ref} />}
    </View>
  );
}

async function hasPermission(): Promise<boolean> {
  return new URLSearchParams(window.location.search).get('camera') !== 'denied';
}

/** Shows samples in place of a video. Open the preview with `?camera=denied` to refuse access. */
export const camera: CameraService = {
  Preview: CameraPreview,
  hasPermission,
  requestPermission: hasPermission,
};

const styles = StyleSheet.create({
  scene: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingBottom: 72,
    backgroundColor: '#33261c',
  },
  litScene: { backgroundColor: '#6b5340' },
  bill: { width: '66%', maxHeight: '46%', gap: 10, marginBottom: 70 },
});
