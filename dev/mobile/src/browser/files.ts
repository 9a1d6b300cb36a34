import type { FileService, LocalFile } from '@/services/types';

export function createLocalFile(file: File): LocalFile {
  return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type };
}

export function pickFiles(mimeTypes: string[], { multiple = false } = {}): Promise<LocalFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  input.multiple = multiple;
  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () => resolve(Array.from(input.files ?? [], createLocalFile));
    input.click();
  });
}

export const files: FileService = {
  pickDocument: async (mimeTypes) => (await pickFiles(mimeTypes))[0] ?? null,

  async appendToFormData(formData, fieldName, { uri, name }) {
    const response = await fetch(uri);
    formData.append(fieldName, await response.blob(), name);
  },

  async getByteCount(uri) {
    const response = await fetch(uri);
    return (await response.blob()).size;
  },

  deleteFile: (uri) => URL.revokeObjectURL(uri),

  // The browser revokes object URLs when the page unloads.
  deleteTemporaryFiles: async () => undefined,

  async shareTextFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
