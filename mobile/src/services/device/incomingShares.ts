import { addEventListener } from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  type ResolvedSharePayload,
} from 'expo-sharing';

import { APP_SCHEME } from '@/lib/constants/app';
import type { IncomingShareService, LocalFile } from '@/services/types';

import { copyToCache } from './cache';

/** The link that expo-sharing opens on both platforms when a share arrives. */
const SHARE_URL = `${APP_SCHEME}://expo-sharing`;

/** Skips a caption or link that was shared along with the file. */
function copyPayloadFile(payload: ResolvedSharePayload): Promise<LocalFile>[] {
  const { contentUri, contentMimeType } = payload;
  return contentUri?.startsWith('file:') ? [copyToCache(contentUri, contentMimeType ?? '')] : [];
}

export const incomingShares: IncomingShareService = {
  async takeFiles() {
    try {
      const payloads = await getResolvedSharedPayloadsAsync();
      return await Promise.all(payloads.flatMap(copyPayloadFile));
    } finally {
      // This also deletes the library's copies of the files.
      clearSharedPayloads();
    }
  },

  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => {
      if (url.startsWith(SHARE_URL)) {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
