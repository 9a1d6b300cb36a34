import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

/** Increment when a cached API shape changes. Older caches are then fetched again. */
export const CACHE_FORMAT_VERSION = 1;

/** Android cannot read an AsyncStorage row above 2 MB. */
export const MAX_STORED_BYTES = 1_500_000;

export interface StorageKeys {
  replica: string;
  outbox: string;
  queries: string;
}

function getUserPrefix(userId: string): string {
  return `user/${userId}/`;
}

export function getStorageKeys(userId: string, householdId: string): StorageKeys {
  const prefix = `${getUserPrefix(userId)}household/${householdId}/`;
  return { replica: `${prefix}replica`, outbox: `${prefix}outbox`, queries: `${prefix}queries` };
}

export async function clearHouseholdStorage(userId: string, householdId: string): Promise<void> {
  await AsyncStorage.multiRemove(Object.values(getStorageKeys(userId, householdId)));
}

/** Deletes what the server can send again, and keeps the outbox. */
export async function clearHouseholdCaches(userId: string, householdId: string): Promise<void> {
  const { replica, queries } = getStorageKeys(userId, householdId);
  await AsyncStorage.multiRemove([replica, queries]);
}

export async function clearUserStorage(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getUserPrefix(userId))));
}

/** Returns the size of `value` as UTF-8 JSON. */
export function getByteLength(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Returns the stored value, or null when `text` is missing or does not match `schema`. */
export function parseStoredValue<Value>(text: string | null, schema: ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}
