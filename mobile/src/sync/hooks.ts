import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useHouseholdContext } from '@/context/HouseholdContext';
import { useShowError } from '@/context/SnackbarContext';

import type { OperationDraft } from './outbox';
import type { Replica } from './replica';
import { SYNC_QUERY_OPTIONS, type SyncEngine, type SyncState } from './SyncEngine';

export function useSyncEngine(): SyncEngine {
  return useHouseholdContext().syncEngine;
}

/** Renders again only when the identity of the selected value changes. */
export function useSyncState<Value>(select: (state: SyncState) => Value): Value {
  return useQuery({ ...SYNC_QUERY_OPTIONS, select }).data as Value;
}

/** Selects from the household's rows, with pending operations applied. */
export function useReplica<Value>(select: (replica: Replica) => Value): Value {
  // HouseholdProvider renders its children only once there is a replica.
  return useSyncState((state) => select(state.replica as Replica));
}

/**
 * Returns a function that queues offline-capable writes and resolves to whether they were stored.
 * It shows a failure itself, and keeps its identity.
 */
export function useEnqueueOperations(): (...drafts: OperationDraft[]) => Promise<boolean> {
  const { enqueueOperations } = useSyncEngine();
  const showError = useShowError();

  return useCallback(
    async (...drafts) => {
      try {
        await enqueueOperations(drafts);
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [enqueueOperations, showError],
  );
}

/** Returns the handler for pull to refresh: it syncs and refetches the visible queries. */
export function useRefreshHousehold(): () => Promise<unknown> {
  const { sync } = useSyncEngine();
  const queryClient = useQueryClient();
  return useCallback(
    () => Promise.all([sync(), queryClient.refetchQueries({ type: 'active' })]),
    [queryClient, sync],
  );
}

/** A write that needs a connection. It settles once the replica reflects it. */
export function useHouseholdMutation<Result, Variables = void>(
  sendRequest: (variables: Variables) => Promise<Result>,
) {
  const { sync } = useSyncEngine();
  return useMutation({ mutationFn: sendRequest, onSuccess: sync });
}
