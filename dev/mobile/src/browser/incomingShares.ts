import type { IncomingShareService, LocalFile } from '@/services/types';

import { createLocalFile } from './files';

/** Dropping files on the page stands in for sharing them from another app. */
export function createIncomingShares(): IncomingShareService {
  const pendingFiles: LocalFile[] = [];

  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    pendingFiles.push(...Array.from(event.dataTransfer?.files ?? [], createLocalFile));
  });

  return {
    takeFiles: async () => pendingFiles.splice(0),
    subscribe(listener) {
      window.addEventListener('drop', listener);
      return () => window.removeEventListener('drop', listener);
    },
  };
}
