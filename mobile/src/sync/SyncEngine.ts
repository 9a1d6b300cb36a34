import { onlineManager, type QueryClient, queryOptions, skipToken } from '@tanstack/react-query';
import { t } from 'i18next';
import keyBy from 'lodash/keyBy';

import { UserFacingError } from '@/api/errors';
import { LEDGER_QUERY_KEY, PANTRY_QUERY_KEY, SYNC_QUERY_KEY } from '@/api/queryKeys';
import { getByteLength, getStorageKeys, MAX_STORED_BYTES, type StorageKeys } from '@/lib/storage';

import { getRetryDelayMs } from './backoff';
import { createEntry, insertEntries, type OperationDraft, selectBatch } from './outbox';
import { applyPendingOperations } from './pending';
import { mergeChanges, type Replica } from './replica';
import { requestSync, type SyncResponse } from './syncRequest';
import {
  readOutbox,
  readReplica,
  type StoredOutbox,
  writeOutbox,
  writeSyncResult,
} from './syncStorage';

export interface SyncState extends StoredOutbox {
  /** The server's rows. Null until the first sync. */
  confirmedReplica: Replica | null;
  /** What screens show: `confirmedReplica` with the outbox applied. */
  replica: Replica | null;
  /** The failure of the last sync, or null. */
  error: unknown;
}

const INITIAL_STATE: SyncState = {
  confirmedReplica: null,
  replica: null,
  outbox: [],
  rejections: [],
  error: null,
};

export const SYNC_QUERY_OPTIONS = queryOptions({
  queryKey: [SYNC_QUERY_KEY],
  queryFn: skipToken,
  initialData: INITIAL_STATE,
  gcTime: Infinity,
  // mergeChanges already keeps the identity of unchanged rows.
  structuralSharing: false,
});

/** Keeps one user's replica of one household in step with the server, one request at a time. */
export class SyncEngine {
  private state = INITIAL_STATE;
  private readonly storageKeys: StorageKeys;
  private isRestored = false;
  private isStopped = false;
  private lastRun: Promise<void> = Promise.resolve();
  private hasQueuedRun = false;
  private failureCount = 0;
  private retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly queryClient: QueryClient,
    userId: string,
    private readonly householdId: string,
  ) {
    this.storageKeys = getStorageKeys(userId, householdId);
  }

  getState = (): SyncState => this.state;

  start(): Promise<void> {
    this.isStopped = false;
    return this.sync();
  }

  /** After this, the engine sends no request and writes no response to storage. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimeoutId);
  }

  /** Drains the outbox and fetches changes. A failure is kept in the state, and retried. */
  sync = (): Promise<void> => {
    // Calls that arrive during a run share the one run that follows it.
    if (!this.hasQueuedRun) {
      this.hasQueuedRun = true;
      this.lastRun = this.lastRun.then(() => {
        this.hasQueuedRun = false;
        return this.runSync();
      });
    }
    return this.lastRun;
  };

  /** Syncs unless the replica has reached `cursor`, as it has after this phone's own write. */
  syncToCursor = async (cursor: number): Promise<void> => {
    await this.lastRun;
    if (this.state.error || cursor !== this.state.confirmedReplica?.cursor) {
      await this.sync();
    }
  };

  /**
   * Shows `drafts` at once, and resolves when they are in storage. They replace the queued or
   * rejected operation `replacedId`, which must be one that does not affect the replica.
   */
  enqueueOperations = async (drafts: OperationDraft[], replacedId?: string): Promise<void> => {
    const { replica, outbox, rejections } = this.state;
    if (!replica) {
      throw new Error('enqueueOperations was called before the first sync');
    }
    const entries = drafts.map((draft) => createEntry(replica, draft));
    if (getByteLength([outbox, rejections, entries]) > MAX_STORED_BYTES) {
      throw new UserFacingError(t('sync.outboxFull'));
    }
    this.updateState({
      outbox: insertEntries(outbox, entries, replacedId),
      rejections: rejections.filter(({ entry }) => entry.id !== replacedId),
      replica: applyPendingOperations(replica, entries),
    });
    if (onlineManager.isOnline()) {
      void this.sync();
    }
    await writeOutbox(this.storageKeys, this.state).catch(() => {
      throw new UserFacingError(t('sync.storageFailed'));
    });
  };

  discardRejection = async (operationId: string): Promise<void> => {
    this.updateState({
      rejections: this.state.rejections.filter(({ entry }) => entry.id !== operationId),
    });
    await writeOutbox(this.storageKeys, this.state);
  };

  private async runSync(): Promise<void> {
    clearTimeout(this.retryTimeoutId);
    try {
      await this.restoreState();
      do {
        await this.syncBatch();
      } while (this.state.outbox.length > 0 && !this.isStopped);
      this.failureCount = 0;
    } catch (error) {
      if (!this.isStopped) {
        this.updateState({ error });
        this.retryTimeoutId = setTimeout(this.sync, getRetryDelayMs(this.failureCount));
        this.failureCount += 1;
      }
    }
  }

  private async restoreState(): Promise<void> {
    if (this.isRestored) {
      return;
    }
    const [confirmedReplica, { outbox, rejections }] = await Promise.all([
      readReplica(this.storageKeys),
      readOutbox(this.storageKeys),
    ]);
    this.isRestored = true;
    const replica = confirmedReplica && applyPendingOperations(confirmedReplica, outbox);
    this.updateState({ confirmedReplica, replica, outbox, rejections });
  }

  private async syncBatch(): Promise<void> {
    if (this.isStopped) {
      return;
    }
    const since = this.state.confirmedReplica?.cursor ?? 0;
    const response = await requestSync(this.householdId, since, selectBatch(this.state.outbox));
    if (!this.isStopped) {
      await this.applyResponse(response);
    }
  }

  /** Applies results and changes in one update, so that no operation is shown twice or not at all. */
  private async applyResponse({ results, changes, isFullSync }: SyncResponse): Promise<void> {
    const previous = this.state;
    if (
      !isFullSync &&
      results.length === 0 &&
      changes.cursor === previous.confirmedReplica?.cursor
    ) {
      this.updateState({ error: null });
      return;
    }

    const resultById = keyBy(results, 'id');
    const outbox = previous.outbox.filter((entry) => !resultById[entry.id]);
    const newRejections = previous.outbox
      .filter((entry) => resultById[entry.id]?.status === 'rejected')
      .map((entry) => ({ entry, error: resultById[entry.id]?.error }));
    const confirmedReplica = mergeChanges(isFullSync ? null : previous.confirmedReplica, changes);
    this.updateState({
      confirmedReplica,
      replica: applyPendingOperations(confirmedReplica, outbox),
      outbox,
      rejections: [...previous.rejections, ...newRejections],
      error: null,
    });

    if (changes.ledgerVersion !== previous.confirmedReplica?.ledgerVersion) {
      void this.queryClient.invalidateQueries({ queryKey: [LEDGER_QUERY_KEY] });
    }
    if (changes.pantryItems.length > 0) {
      void this.queryClient.invalidateQueries({ queryKey: [PANTRY_QUERY_KEY] });
    }
    await writeSyncResult(this.storageKeys, this.state, confirmedReplica);
  }

  private updateState(changes: Partial<SyncState>): void {
    this.state = { ...this.state, ...changes };
    this.queryClient.setQueryData(SYNC_QUERY_OPTIONS.queryKey, this.state);
  }
}
