import { useTranslation } from 'react-i18next';

import { type Settlement, undoSettlement } from '@/api/generated';
import { useShowError, useShowSnackbar } from '@/context/SnackbarContext';
import { useConfirmation } from '@/lib/hooks/useConfirmation';
import { useHouseholdMutation } from '@/sync/hooks';

function requestUndo({ id }: Pick<Settlement, 'id'>) {
  return undoSettlement({ path: { id } });
}

/** Undoes a settlement: at once from the snackbar, or after a question from the history. */
export function useSettlementUndo() {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const showError = useShowError();
  const handleSuccess = () => showSnackbar({ message: t('settle.undo.done') });
  const confirmation = useConfirmation<Settlement>({
    sendRequest: requestUndo,
    onSuccess: handleSuccess,
  });
  const mutation = useHouseholdMutation(requestUndo);

  return {
    ...confirmation,
    showUndoSnackbar(settlementId: string): void {
      // The snackbar outlives the screen, and the callbacks of `mutate` would not.
      const onPress = () =>
        mutation.mutateAsync({ id: settlementId }).then(handleSuccess, showError);
      showSnackbar({
        message: t('settle.record.done'),
        action: { label: t('common.undo'), onPress },
      });
    },
  };
}
