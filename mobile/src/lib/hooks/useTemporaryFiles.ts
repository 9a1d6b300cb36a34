import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { LocalFile } from '@/services/types';

/** State that owns its files: one is deleted when it leaves the state, and all are on unmount. */
export function useTemporaryFiles(initialFiles: LocalFile[] = []) {
  const { deleteFile } = useServices().files;
  const [files, setFiles] = useState(initialFiles);
  const ownedFiles = useRef(initialFiles);
  const isMounted = useRef(true);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      ownedFiles.current.forEach(({ uri }) => deleteFile(uri));
    };
  }, [deleteFile]);

  function replaceFiles(newFiles: LocalFile[]): void {
    // A photo can arrive after the user has left the screen.
    const unusedFiles = isMounted.current
      ? ownedFiles.current.filter((file) => !newFiles.includes(file))
      : newFiles;
    unusedFiles.forEach(({ uri }) => deleteFile(uri));
    ownedFiles.current = newFiles;
    setFiles(newFiles);
  }

  return [files, replaceFiles] as const;
}
