import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { LocalFile } from '@/services/types';

const APP_DIRECTORY_NAME = 'Samaan';
/** The cache directories in which the app and the Expo modules put the user's files. */
const TEMPORARY_DIRECTORY_NAMES = [
  APP_DIRECTORY_NAME,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];
/** Android's PDF renderer and iOS's image picker write `<UUID>.<extension>` to the cache itself. */
const TEMPORARY_FILE_NAME_PATTERN = /^[\da-f-]{36}\.\w+$/i;

/** Returns the file `name` in the app's cache directory, without creating the file. */
export function getCacheFile(name: string): File {
  const directory = new Directory(Paths.cache, APP_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

/** Copies the file at `uri` to the cache, under a unique name that needs no percent-encoding. */
export async function copyToCache(uri: string, mimeType: string): Promise<LocalFile> {
  const extension = /\/(\w+)$/.exec(mimeType)?.[1] ?? 'bin';
  const copy = getCacheFile(`${randomUUID()}.${extension}`);
  await new File(uri).copy(copy);
  return { uri: copy.uri, name: copy.name, mimeType };
}

/** Keeps the rest of the cache, which holds the fonts and the product images. */
export async function deleteTemporaryFiles(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    const { name } = entry;
    if (TEMPORARY_DIRECTORY_NAMES.includes(name) || TEMPORARY_FILE_NAME_PATTERN.test(name)) {
      entry.delete();
    }
  }
}
