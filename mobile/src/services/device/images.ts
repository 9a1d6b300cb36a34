import { PdfPageImage } from '@dariyd/react-native-pdf-page-image';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { JPEG_QUALITY_PERCENT, MAX_IMAGE_EDGE_PX, PDF_MIME_TYPE } from '@/lib/constants/billUpload';
import { MAX_BILL_PAGE_COUNT } from '@/lib/constants/limits';
import type { ImageService, LocalFile } from '@/services/types';

import { copyToCache } from './cache';
import { files } from './files';
import { renderStrips } from './renderStrips';

/** The library's largest scale, which `maxDimension` then reduces for each page. */
const MAX_PDF_SCALE = 10;

/** The system's photo picker needs no permission, and copies the chosen images to the cache. */
async function pickImages(maxCount: number): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: maxCount,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? 'image',
    mimeType: mimeType ?? 'image/jpeg',
  }));
}

async function renderPdfPages(uri: string): Promise<LocalFile[]> {
  // On Android the library opens the URI's path without percent-decoding it.
  const pdf = await copyToCache(uri, PDF_MIME_TYPE);
  try {
    const { pageCount } = await PdfPageImage.open(pdf.uri);
    if (pageCount > MAX_BILL_PAGE_COUNT) {
      throw new Error(`pageCount must be at most ${MAX_BILL_PAGE_COUNT}, got ${pageCount}`);
    }
    const pages = await PdfPageImage.generateAllPages(pdf.uri, MAX_PDF_SCALE, {
      quality: JPEG_QUALITY_PERCENT,
      maxDimension: MAX_IMAGE_EDGE_PX,
    });
    // close() deletes the library's own page images.
    return await Promise.all(pages.map((page) => copyToCache(page.uri, 'image/jpeg')));
  } finally {
    await PdfPageImage.close(pdf.uri);
    files.deleteFile(pdf.uri);
  }
}

export const images: ImageService = { pickImages, renderStrips, renderPdfPages };
