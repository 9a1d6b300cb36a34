import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import type { Category, ErrorBody, OperationRequest } from '@/api/generated';
import { MAX_OPERATIONS_PER_REQUEST } from '@/lib/constants/limits';
import { getByteLength } from '@/lib/storage';

import type { Replica } from './replica';

/** Below the server's 1 MB body limit. */
const MAX_BATCH_BYTES = 900_000;

type WithoutEnvelope<Operation> = Operation extends unknown
  ? Omit<Operation, 'id' | 'occurredAt'>
  : never;

/** A write as a screen describes it: `{ type, payload }`. */
export type OperationDraft = WithoutEnvelope<OperationRequest> & {
  /** The effect of a `void_stock_event`, which the replica cannot derive: it holds no events. */
  reversal?: { itemId: string; delta: number };
  /** The image of a `create_item`, which the server would derive from its product. */
  imageUrl?: string;
};

/** What an operation is about, kept so that it can be named after its row is deleted. */
export interface OperationSubject {
  name: string;
  category?: Category;
  imageUrl?: string;
  itemId?: string | null;
}

export type OutboxEntry = OperationDraft & {
  id: string;
  occurredAt: string;
  subject: OperationSubject;
};

export interface Rejection {
  entry: OutboxEntry;
  error: ErrorBody | undefined;
}

function describeItem(replica: Replica, itemId: string | null | undefined): OperationSubject {
  const item = itemId ? replica.pantryItems[itemId] : undefined;
  return { name: item?.name ?? '', category: item?.category, imageUrl: item?.imageUrl, itemId };
}

function describeCartLine(replica: Replica, lineId: string): OperationSubject {
  const line = replica.cartLines[lineId];
  return {
    name: line?.name ?? '',
    category: line?.category,
    imageUrl: line?.imageUrl,
    itemId: line?.itemId,
  };
}

function describeSubject(replica: Replica, draft: OperationDraft): OperationSubject {
  switch (draft.type) {
    case 'create_item':
      return {
        name: draft.payload.name,
        category: draft.payload.category,
        imageUrl: draft.imageUrl,
      };
    case 'update_item':
    case 'delete_item':
      return describeItem(replica, draft.payload.id);
    case 'create_stock_event':
    case 'dismiss_suggestion':
      return describeItem(replica, draft.payload.itemId);
    case 'void_stock_event':
      return describeItem(replica, draft.reversal?.itemId);
    case 'create_cart_line':
      return { ...describeItem(replica, draft.payload.itemId), name: draft.payload.name };
    case 'update_cart_line':
    case 'delete_cart_line':
    case 'stock_cart_line':
    case 'finish_old_stock':
      return describeCartLine(replica, draft.payload.id);
    case 'create_expense':
      return { name: draft.payload.title };
    case 'discard_expense':
      return { name: t('expenses.detail.title') };
  }
}

export function createEntry(replica: Replica, draft: OperationDraft): OutboxEntry {
  const entry: OutboxEntry = {
    ...draft,
    id: randomUUID(),
    occurredAt: new Date().toISOString(),
    subject: describeSubject(replica, draft),
  };
  // Removes undefined fields, so that the preview applies exactly what is stored and sent.
  return JSON.parse(JSON.stringify(entry));
}

/** Appends `entries`, or gives them the index and time of the entry `replacedId` if it is queued. */
export function insertEntries(
  outbox: OutboxEntry[],
  entries: OutboxEntry[],
  replacedId: string | undefined,
): OutboxEntry[] {
  const replacedEntry = outbox.find((entry) => entry.id === replacedId);
  if (!replacedEntry) {
    return [...outbox, ...entries];
  }
  const replacements = entries.map((entry) => ({ ...entry, occurredAt: replacedEntry.occurredAt }));
  return outbox.flatMap((entry) => (entry === replacedEntry ? replacements : entry));
}

/** Returns the oldest operations that fit in one request, without their local fields. */
export function selectBatch(outbox: OutboxEntry[]): OperationRequest[] {
  const batch: OperationRequest[] = [];
  let batchBytes = 0;
  for (const { subject, reversal, imageUrl, ...operation } of outbox.slice(
    0,
    MAX_OPERATIONS_PER_REQUEST,
  )) {
    batchBytes += getByteLength(operation);
    if (batchBytes > MAX_BATCH_BYTES && batch.length > 0) {
      break;
    }
    batch.push(operation);
  }
  return batch;
}
