import { onlineManager, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorStatus, hasErrorCode, isNetworkError } from '@/api/errors';
import {
  createExpense,
  type CreateExpenseRequest,
  type QueuedExpenseRequest,
} from '@/api/generated';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { playHaptic } from '@/lib/haptics';
import { useSheet } from '@/lib/hooks/useSheet';
import { useSyncEngine } from '@/sync/hooks';
import type { SyncEngine } from '@/sync/SyncEngine';

/** A proxy answers with these when the server is unreachable or its response was lost. */
const GATEWAY_STATUSES = [502, 503, 504];

/** Resolves to false when the server cannot be reached. */
async function postExpense(
  { getState, sync }: SyncEngine,
  body: CreateExpenseRequest,
): Promise<boolean> {
  const hasPendingOperations = (): boolean => getState().outbox.length > 0;
  // A bill's line can name an item whose creation is still in the outbox.
  if (onlineManager.isOnline() && hasPendingOperations()) {
    await sync();
  }
  if (!onlineManager.isOnline() || hasPendingOperations()) {
    return false;
  }
  try {
    await createExpense({ body });
    return true;
  } catch (error) {
    if (isNetworkError(error) || GATEWAY_STATUSES.includes(getErrorStatus(error) ?? 0)) {
      return false;
    }
    throw error;
  }
}

async function postOrEnqueueExpense(
  syncEngine: SyncEngine,
  body: QueuedExpenseRequest,
  replacedId: string | undefined,
): Promise<'saved' | 'queued'> {
  // POST /expenses ignores a repeated id, so it would lose a correction.
  if (!body.isCorrection && (await postExpense(syncEngine, body))) {
    if (replacedId) {
      await syncEngine.discardRejection(replacedId);
    }
    await syncEngine.sync();
    return 'saved';
  }
  await syncEngine.enqueueOperations([{ type: 'create_expense', payload: body }], replacedId);
  return 'queued';
}

export interface DuplicateWarning {
  isOpen: boolean;
  /** The expense that the server refused as a duplicate. */
  expense: CreateExpenseRequest | undefined;
  close: () => void;
  saveAnyway: () => void;
}

interface SaveExpenseOptions {
  /** The queued or rejected operation that holds an earlier version of the expense. */
  replacedId?: string;
  /** Replaces the snackbar's message when the server has stored the expense. */
  savedMessage?: string;
  onSaved: (body: CreateExpenseRequest) => void;
  onError: (error: unknown) => void;
}

/** Saves a new expense, through the outbox when the network fails. Render DuplicateBillSheet too. */
export function useSaveExpense({ replacedId, savedMessage, onSaved, onError }: SaveExpenseOptions) {
  const { t } = useTranslation();
  const syncEngine = useSyncEngine();
  const showSnackbar = useShowSnackbar();
  const duplicateSheet = useSheet<CreateExpenseRequest>();
  const mutation = useMutation({
    mutationFn: (body: QueuedExpenseRequest) => postOrEnqueueExpense(syncEngine, body, replacedId),
  });

  function saveExpense(body: QueuedExpenseRequest): void {
    // Callbacks passed to mutate run only for its last call, so a double tap finishes once.
    mutation.mutate(body, {
      onSuccess(outcome) {
        playHaptic('success');
        const message = outcome === 'saved' ? savedMessage : undefined;
        showSnackbar({ message: message ?? t(`expenses.outcomes.${outcome}`) });
        onSaved(body);
      },
      onError(error) {
        if (hasErrorCode(error, 'duplicate_bill')) {
          duplicateSheet.open(body);
        } else {
          onError(error);
        }
      },
    });
  }

  const duplicateWarning: DuplicateWarning = {
    isOpen: duplicateSheet.isOpen,
    expense: duplicateSheet.value,
    close: duplicateSheet.close,
    saveAnyway() {
      duplicateSheet.close();
      if (duplicateSheet.value) {
        saveExpense({ ...duplicateSheet.value, allowDuplicate: true });
      }
    },
  };

  return { saveExpense, isSaving: mutation.isPending, duplicateWarning };
}
