import { useTranslation } from 'react-i18next';

import { type Settlement, undoSettlement } from '@/api/generated';
import { useShowError, useShowSnackbar } from '@/context/SnackbarContext';
import { useSheet } from '@/lib/hooks/useSheet';
import { useHouseholdMutation } from '@/sync/hooks';

/** Undoes a settlement: at once from the snackbar, or after a question from the history. */
export function useSettlementUndo() {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const showError = useShowError();
  const sheet = useSheet<Settlement>();
  const mutation = useHouseholdMutation((id: string) => undoSettlement({ path: { id } }));

  function handleSuccess(): void {
    sheet.close();
    showSnackbar({ message: t('settle.undo.done') });
  }

  return {
    sheet,
    isPending: mutation.isPending,
    error: mutation.error,
    openSheet(settlement: Settlement): void {
      mutation.reset();
      sheet.open(settlement);
    },
    confirmUndo: (settlementId: string) =>
      mutation.mutate(settlementId, { onSuccess: handleSuccess }),
    showUndoSnackbar(settlementId: string): void {
      // The snackbar outlives the screen, and the callbacks of `mutate` would not.
      const onPress = () => mutation.mutateAsync(settlementId).then(handleSuccess, showError);
      showSnackbar({
        message: t('settle.record.done'),
        action: { label: t('common.undo'), onPress },
      });
    },
  };
}
