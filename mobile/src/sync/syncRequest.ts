import { hasErrorCode } from '@/api/errors';
import {
  applyOperations,
  getChanges,
  type OperationRequest,
  type SyncBatchResult,
} from '@/api/generated';

export interface SyncResponse extends SyncBatchResult {
  /** The changes replace the replica, rather than update it. */
  isFullSync: boolean;
}

/** Sends `operations`, if there are any, and fetches the changes after the cursor `since`. */
export async function requestSync(
  householdId: string,
  since: number,
  operations: OperationRequest[],
): Promise<SyncResponse> {
  const isFullSync = since === 0;
  try {
    if (operations.length === 0) {
      const { data: changes } = await getChanges({ query: { since, householdId } });
      return { results: [], changes, isFullSync };
    }
    const sentAt = new Date().toISOString();
    const { data } = await applyOperations({ body: { since, householdId, sentAt, operations } });
    return { ...data, isFullSync };
  } catch (error) {
    if (hasErrorCode(error, 'resync_required') && !isFullSync) {
      return requestSync(householdId, 0, operations);
    }
    throw error;
  }
}
