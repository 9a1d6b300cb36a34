import { useDiscardGuard } from '@/components/Shared/DiscardGuard';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { playHaptic } from '@/lib/haptics';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { useEnqueueOperations } from '@/sync/hooks';
import type { OperationDraft } from '@/sync/outbox';

/** Queues an item form's operations and closes the screen. Render DiscardSheet with the guard. */
export function useItemSave(hasUnsavedChanges: boolean) {
  const navigation = useStackNavigation();
  const enqueueOperations = useEnqueueOperations();
  const showSnackbar = useShowSnackbar();
  const discardGuard = useDiscardGuard(hasUnsavedChanges);

  async function saveOperations(operations: OperationDraft[], message: string): Promise<void> {
    if (await enqueueOperations(...operations)) {
      playHaptic('success');
      showSnackbar({ message });
      discardGuard.allowLeaving();
      navigation.goBack();
    }
  }

  return { discardGuard, saveOperations };
}
