import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import { JPEG_QUALITY_PERCENT } from '@/lib/constants/billUpload';
import type { ImageService, LocalFile } from '@/services/types';

const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: JPEG_QUALITY_PERCENT / 100 };

/** Frees the bitmap after `callback`. Left to the garbage collector, a photo holds about 48 MB. */
async function withRenderedImage<Result>(
  context: ImageManipulatorContext,
  callback: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync();
  try {
    return await callback(image);
  } finally {
    image.release();
    context.release();
  }
}

async function savePage(image: ImageRef): Promise<LocalFile> {
  const { uri } = await image.saveAsync(SAVE_OPTIONS);
  return { uri, name: 'page.jpg', mimeType: 'image/jpeg' };
}

export const renderStrips: ImageService['renderStrips'] = (uri, getLayout) =>
  withRenderedImage(ImageManipulator.manipulate(uri), (original) => {
    const { rotationDegrees, size, strips } = getLayout(original);
    const context = ImageManipulator.manipulate(original);
    if (rotationDegrees !== 0) {
      context.rotate(rotationDegrees);
    }
    return withRenderedImage(context.resize(size), (resized) => {
      const stripContexts = strips.map((strip) =>
        ImageManipulator.manipulate(resized).crop({ originX: 0, width: size.width, ...strip }),
      );
      return Promise.all(stripContexts.map((strip) => withRenderedImage(strip, savePage)));
    });
  });
