import type { SyncChanges } from '@/api/generated';
import { getStorageKeys } from '@/lib/storage';
import { mergeChanges, type Replica } from '@/sync/replica';
import { type StoredOutbox, writeSyncResult } from '@/sync/syncStorage';

import { buildChanges, HOUSEHOLD, SESSION } from './fixtures';

export function buildReplica(rows: Partial<SyncChanges> = {}): Replica {
  return mergeChanges(null, buildChanges(rows));
}

/** Writes what an earlier run of the app would have left in storage. */
export async function storeReplica(
  replica: Replica,
  { outbox = [], rejections = [] }: Partial<StoredOutbox> = {},
): Promise<void> {
  const keys = getStorageKeys(SESSION.userId, HOUSEHOLD.id);
  await writeSyncResult(keys, { outbox, rejections }, replica);
}
