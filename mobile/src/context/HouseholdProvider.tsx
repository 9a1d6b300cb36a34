import { useQueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useState } from 'react';

import { createPersistOptions } from '@/api/queryPersister';
import { getStorageKeys } from '@/lib/storage';
import { useSyncState } from '@/sync/hooks';
import { SyncEngine } from '@/sync/SyncEngine';
import { useSyncTriggers } from '@/sync/useSyncTriggers';

import { HouseholdContext } from './HouseholdContext';
import { useSessionStore } from './SessionContext';

interface HouseholdProviderProps {
  token: string;
  userId: string;
  householdId: string;
  /** Shown until there is a replica, from storage or from the first sync. */
  fallback: ReactNode;
  children: ReactNode;
}

/** Runs sync and the query cache for one user and household. Remount it when either changes. */
export function HouseholdProvider({
  token,
  userId,
  householdId,
  fallback,
  children,
}: HouseholdProviderProps) {
  const queryClient = useQueryClient();
  const { getSession } = useSessionStore();
  const hasReplica = useSyncState((state) => state.replica !== null);
  const [contextValue] = useState(() => ({
    userId,
    syncEngine: new SyncEngine(queryClient, userId, householdId),
  }));
  const [persistOptions] = useState(() =>
    createPersistOptions(
      getStorageKeys(userId, householdId).queries,
      () => getSession()?.householdId === householdId,
    ),
  );
  useSyncTriggers(contextValue.syncEngine, token);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <HouseholdContext value={contextValue}>{hasReplica ? children : fallback}</HouseholdContext>
    </PersistQueryClientProvider>
  );
}
