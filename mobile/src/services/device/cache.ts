import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { LocalFile } from '@/services/types';

/** Copies the file at `uri` to the cache, under a unique name that needs no percent-encoding. */
export async function copyToCache(uri: string, mimeType: string): Promise<LocalFile> {
  const extension = /\/(\w+)$/.exec(mimeType)?.[1] ?? 'bin';
  const copy = new File(Paths.cache, `${randomUUID()}.${extension}`);
  await new File(uri).copy(copy);
  return { uri: copy.uri, name: copy.name, mimeType };
}
