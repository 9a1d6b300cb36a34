import { t } from 'i18next';
import sum from 'lodash/sum';

import type { BillUpload } from '@/api/bills';
import { UserFacingError } from '@/api/errors';
import { MAX_UPLOAD_BYTES, PDF_MIME_TYPE } from '@/lib/constants/billUpload';
import { MAX_BILL_PAGE_COUNT } from '@/lib/constants/limits';
import { computeImageLayout } from '@/lib/domain/imageLayout';
import type { LocalFile, Services } from '@/services/types';

export type BillSource = { files: LocalFile[] } | { text: string };

type FileServices = Pick<Services, 'files' | 'images'>;

async function preparePdf(
  { files, images }: FileServices,
  pdfFile: LocalFile,
): Promise<BillUpload> {
  // A PDF that does not render is sent alone, and the server's refusal names the cause.
  const pages = await images.renderPdfPages(pdfFile.uri).catch(() => []);
  const byteCounts = await Promise.all(
    [pdfFile, ...pages].map(({ uri }) => files.getByteCount(uri)),
  );
  if (sum(byteCounts) <= MAX_UPLOAD_BYTES) {
    return { pages, pdfFile };
  }
  if (pages.length === 0) {
    throw new UserFacingError(t('scan.errors.tooLarge'));
  }
  return { pages };
}

async function prepareImages(
  { files, images }: FileServices,
  imageFiles: LocalFile[],
): Promise<BillUpload> {
  const imageCount = imageFiles.length;
  if (imageCount > MAX_BILL_PAGE_COUNT) {
    throw new UserFacingError(t('scan.errors.tooManyPhotos', { maxCount: MAX_BILL_PAGE_COUNT }));
  }
  const pages: LocalFile[] = [];
  try {
    // One image at a time, so that only one full-size bitmap is in memory.
    for (const { uri } of imageFiles) {
      const strips = await images.renderStrips(uri, (size) => computeImageLayout(size, imageCount));
      pages.push(...strips);
    }
  } catch (cause) {
    pages.forEach(({ uri }) => files.deleteFile(uri));
    throw new UserFacingError(t('scan.errors.notAnImage'), { cause });
  }
  return { pages, isContinuous: pages.length > imageCount };
}

/** The caller deletes the result's `pages`, which are new files. */
export async function prepareUpload(
  services: FileServices,
  source: BillSource,
): Promise<BillUpload> {
  if ('text' in source) {
    return { pages: [], text: source.text };
  }
  const pdfFile = source.files.find(({ mimeType }) => mimeType === PDF_MIME_TYPE);
  if (pdfFile && source.files.length > 1) {
    throw new UserFacingError(t('scan.errors.severalDocuments'));
  }
  return pdfFile ? preparePdf(services, pdfFile) : prepareImages(services, source.files);
}
