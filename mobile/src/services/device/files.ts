import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from '@/services/types';

import { deleteTemporaryFiles, getCacheFile } from './cache';

export const files: FileService = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
    };
  },

  async appendToFormData(formData, fieldName, { uri, name, mimeType }) {
    // React Native uploads the file that such an object names. The DOM typings know only Blob.
    formData.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },

  getByteCount: async (uri) => new File(uri).size,

  deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) {
      file.delete();
    }
  },

  deleteTemporaryFiles,

  async shareTextFile({ name, mimeType, text }) {
    // It stays until the next start: on Android the receiving app reads it after shareAsync returns.
    const file = getCacheFile(name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
