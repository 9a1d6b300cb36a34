import { useEffect, useEffectEvent, useState } from 'react';

import { uploadBill } from '@/api/bills';
import type { ExtractedBill } from '@/api/generated';
import { useServices } from '@/context/ServicesContext';
import { playHaptic } from '@/lib/haptics';
import type { LocalFile } from '@/services/types';

import { type BillSource, prepareUpload } from './prepareUpload';

export interface ExtractionProgress {
  /** Null until the pages are prepared. */
  uploadedFraction: number | null;
  previewUri?: string;
}

const INITIAL_PROGRESS: ExtractionProgress = { uploadedFraction: null };

/** Reads `source` while mounted; unmounting cancels. `onExtracted` takes ownership of `pages`. */
export function useBillExtraction(
  source: BillSource,
  onExtracted: (bill: ExtractedBill, pages: LocalFile[]) => void,
) {
  const services = useServices();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [error, setError] = useState<unknown>(null);
  const [retryCount, setRetryCount] = useState(0);

  const runExtraction = useEffectEvent(async (signal: AbortSignal) => {
    const upload = await prepareUpload(services, source);
    const previewUri = upload.pages[0]?.uri;
    const onProgress = (uploadedFraction: number) => setProgress({ uploadedFraction, previewUri });
    try {
      onProgress(0);
      onExtracted(await uploadBill(services.files, upload, { signal, onProgress }), upload.pages);
    } catch (uploadError) {
      upload.pages.forEach(({ uri }) => services.files.deleteFile(uri));
      throw uploadError;
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    runExtraction(controller.signal).catch((extractionError: unknown) => {
      if (!controller.signal.aborted) {
        playHaptic('error');
        setError(extractionError);
      }
    });
    return () => controller.abort();
  }, [retryCount]);

  function retryExtraction(): void {
    setProgress(INITIAL_PROGRESS);
    setError(null);
    setRetryCount(retryCount + 1);
  }

  return { progress, error, retryExtraction };
}
