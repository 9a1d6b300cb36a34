import type { FileService, LocalFile } from '@/services/types';

import { extractBill, type ExtractedBill } from './generated';
import { buildMultipartOptions } from './http';

const EXTRACTION_TIMEOUT_MS = 30_000;

export interface BillUpload {
  pages: LocalFile[];
  isContinuous?: boolean;
  pdfFile?: LocalFile;
  text?: string;
}

interface UploadOptions {
  signal: AbortSignal;
  /** Receives the sent part of the request, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export async function uploadBill(
  files: FileService,
  { pages, isContinuous, pdfFile, text }: BillUpload,
  { signal, onProgress }: UploadOptions,
): Promise<ExtractedBill> {
  const formData = new FormData();
  for (const page of pages) {
    await files.appendToFormData(formData, 'pages', page);
  }
  if (pdfFile) {
    await files.appendToFormData(formData, 'pdfFile', pdfFile);
  }
  if (isContinuous) {
    formData.append('isContinuous', 'true');
  }
  if (text) {
    formData.append('text', text);
  }
  const { data } = await extractBill({
    ...buildMultipartOptions(formData),
    body: {},
    signal,
    timeout: EXTRACTION_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return data;
}
