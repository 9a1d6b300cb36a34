import { t } from 'i18next';

import type { FileService, LocalFile } from '@/services/types';

import { UserFacingError } from './errors';
import {
  type ImportPreview,
  type ImportResult,
  importSplitwiseFile,
  previewSplitwiseImport,
  type SplitwiseImportRequest,
} from './generated';
import { buildMultipartOptions } from './http';

const IMPORT_TIMEOUT_MS = 120_000;
/** A limit of the server that its OpenAPI schema cannot express. */
const MAX_FILE_MEGABYTES = 5;

async function buildUploadOptions(files: FileService, file: LocalFile, formData = new FormData()) {
  await files.appendToFormData(formData, 'file', file);
  return {
    ...buildMultipartOptions(formData),
    // formData is sent instead of body, whose generated type requires a Blob.
    body: {} as SplitwiseImportRequest,
    timeout: IMPORT_TIMEOUT_MS,
  };
}

export async function requestImportPreview(
  files: FileService,
  file: LocalFile,
): Promise<ImportPreview> {
  if ((await files.getByteCount(file.uri)) > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new UserFacingError(t('splitwise.errors.tooLarge', { megabytes: MAX_FILE_MEGABYTES }));
  }
  return (await previewSplitwiseImport(await buildUploadOptions(files, file))).data;
}

export async function requestImport(
  files: FileService,
  file: LocalFile,
  { participantIds, tripId }: Omit<SplitwiseImportRequest, 'file'>,
): Promise<ImportResult> {
  const formData = new FormData();
  participantIds.forEach((participantId) => formData.append('participantIds', participantId));
  if (tripId) {
    formData.append('tripId', tripId);
  }
  return (await importSplitwiseFile(await buildUploadOptions(files, file, formData))).data;
}
