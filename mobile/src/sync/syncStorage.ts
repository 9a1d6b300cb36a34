import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { CACHE_FORMAT_VERSION, parseStoredValue, type StorageKeys } from '@/lib/storage';

import type { OutboxEntry, Rejection } from './outbox';
import type { Replica } from './replica';

/** The outbox holds the only copy of its writes, so a new format needs a migration here. */
const OUTBOX_FORMAT_VERSION = 1;

const storedOutboxSchema = z.object({
  version: z.literal(OUTBOX_FORMAT_VERSION),
  outbox: z.array(z.custom<OutboxEntry>()),
  rejections: z.array(z.custom<Rejection>()),
});

const storedReplicaSchema = z.object({
  version: z.literal(CACHE_FORMAT_VERSION),
  replica: z.custom<Replica>(),
});

export interface StoredOutbox {
  outbox: OutboxEntry[];
  rejections: Rejection[];
}

/** Returns null for a missing or unreadable replica, which a full sync then replaces. */
export async function readReplica(keys: StorageKeys): Promise<Replica | null> {
  const text = await AsyncStorage.getItem(keys.replica).catch(() => null);
  return parseStoredValue(text, storedReplicaSchema)?.replica ?? null;
}

/** Throws for an unreadable outbox, so that it is never overwritten with an empty one. */
export async function readOutbox(keys: StorageKeys): Promise<StoredOutbox> {
  const text = await AsyncStorage.getItem(keys.outbox);
  if (text === null) {
    return { outbox: [], rejections: [] };
  }
  const { outbox, rejections } = storedOutboxSchema.parse(JSON.parse(text));
  return { outbox, rejections };
}

function serializeOutbox({ outbox, rejections }: StoredOutbox): string {
  return JSON.stringify({ version: OUTBOX_FORMAT_VERSION, outbox, rejections });
}

export async function writeOutbox(keys: StorageKeys, storedOutbox: StoredOutbox): Promise<void> {
  await AsyncStorage.setItem(keys.outbox, serializeOutbox(storedOutbox));
}

export async function writeSyncResult(
  keys: StorageKeys,
  storedOutbox: StoredOutbox,
  replica: Replica,
): Promise<void> {
  // multiSet is not atomic on iOS. With the outbox first, an interruption leaves an old replica,
  // and never an operation counted in both.
  await AsyncStorage.multiSet([
    [keys.outbox, serializeOutbox(storedOutbox)],
    [keys.replica, JSON.stringify({ version: CACHE_FORMAT_VERSION, replica })],
  ]);
}
