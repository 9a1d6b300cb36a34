import { fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { CameraPreviewProps, CameraService, LocalFile } from '@/services/types';

export function buildImageFile(uri: string): LocalFile {
  return { uri, name: `${uri}.jpg`, mimeType: 'image/jpeg' };
}

/** A camera whose photos are photo-1, photo-2 and so on. */
export function createMockCamera({ isGranted = true } = {}): CameraService {
  let photoCount = 0;
  const takePhoto = async () => buildImageFile(`photo-${++photoCount}`);

  function MockCameraPreview({ ref, ...props }: CameraPreviewProps) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    return <View testID="camera" {...props} />;
  }

  return {
    Preview: MockCameraPreview,
    hasPermission: jest.fn(async () => isGranted),
    requestPermission: jest.fn(async () => isGranted),
  };
}

/** Delivers one camera frame for each of `barcodes`. */
export async function emitBarcodeReads(...barcodes: string[]) {
  const camera = await screen.findByTestId('camera');
  for (const barcode of barcodes) {
    fireEvent(camera, 'barcodeRead', barcode);
  }
}
