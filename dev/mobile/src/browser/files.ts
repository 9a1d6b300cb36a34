import type { FileService } from '@/services/types';

export const files: FileService = {
  pickDocument(mimeTypes) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    return new Promise((resolve) => {
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type } : null,
        );
      };
      input.click();
    });
  },

  async appendToFormData(formData, fieldName, { uri, name }) {
    const response = await fetch(uri);
    formData.append(fieldName, await response.blob(), name);
  },

  deleteFile: (uri) => URL.revokeObjectURL(uri),

  async shareTextFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
