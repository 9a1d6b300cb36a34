import { useMutation } from '@tanstack/react-query';

import { requestImportPreview } from '@/api/imports';
import { useServices } from '@/context/ServicesContext';
import { useShowError } from '@/context/SnackbarContext';
import { playHaptic } from '@/lib/haptics';
import { useTemporaryFiles } from '@/lib/hooks/useTemporaryFiles';
import type { LocalFile } from '@/services/types';

// Android labels a CSV file as text/comma-separated-values, application/vnd.ms-excel and more,
// and its picker disables a file whose type is not listed. The server checks the content.
const PICKER_MIME_TYPES = ['*/*'];

export function useSplitwiseImportController() {
  const { files } = useServices();
  const showError = useShowError();
  const [[file], replaceFiles] = useTemporaryFiles();
  const previewMutation = useMutation({
    mutationFn: (chosenFile: LocalFile) => requestImportPreview(files, chosenFile),
    onError: () => playHaptic('error'),
  });

  async function chooseFile(): Promise<void> {
    const chosenFile = await files.pickDocument(PICKER_MIME_TYPES).catch(showError);
    if (chosenFile) {
      replaceFiles([chosenFile]);
      previewMutation.mutate(chosenFile);
    }
  }

  return {
    file,
    preview: previewMutation.data,
    isReading: previewMutation.isPending,
    error: previewMutation.error,
    chooseFile,
    readFile: previewMutation.mutate,
  };
}
