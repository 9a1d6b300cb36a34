import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps, CameraService } from '@/services/types';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

function CameraPreview({ ref, isTorchOn, onBarcodeRead, onMountError }: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!isReady || !viewRef.current) {
        throw new Error('takePhoto was called before onCameraReady');
      }
      const { uri } = await viewRef.current.takePictureAsync();
      return { uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      enableTorch={isReady && isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={onBarcodeRead && (({ data }) => onBarcodeRead(data))}
      onCameraReady={() => setIsReady(true)}
      onMountError={onMountError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: CameraService = {
  Preview: CameraPreview,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};
