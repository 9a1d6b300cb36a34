import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import orderBy from 'lodash/orderBy';

import { CACHE_FORMAT_VERSION, getByteLength, MAX_STORED_BYTES } from '@/lib/storage';

/** Spread into the options of a query that a cold start must show without a connection. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };

/** Serialises the most recently fetched queries that fit in one AsyncStorage row. */
export function serializeRecentQueries(client: PersistedClient): string {
  const queries = [];
  let totalBytes = 0;
  for (const query of orderBy(
    client.clientState.queries,
    ({ state }) => state.dataUpdatedAt,
    'desc',
  )) {
    const queryBytes = getByteLength(query);
    if (totalBytes + queryBytes <= MAX_STORED_BYTES) {
      queries.push(query);
      totalBytes += queryBytes;
    }
  }
  return JSON.stringify({
    ...client,
    clientState: { mutations: [], queries: queries.map(removeFailure) },
  });
}

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** A serialised AxiosError holds the request's Authorization header, so it is never stored. */
function removeFailure(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** The persister delays its writes, so `isWritable` stops one that would follow signing out. */
export function createPersistOptions(
  storageKey: string,
  isWritable: () => boolean,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        setItem: (key, value) => isWritable() && AsyncStorage.setItem(key, value),
      },
      key: storageKey,
      serialize: serializeRecentQueries,
    }),
    buster: String(CACHE_FORMAT_VERSION),
    maxAge: Infinity,
    dehydrateOptions: {
      // A query whose refetch failed still has data to show.
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  };
}
