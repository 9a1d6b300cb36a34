import { useSheet } from '@/lib/hooks/useSheet';
import { useHouseholdMutation } from '@/sync/hooks';

interface DeleteSheetOptions {
  sendRequest: () => Promise<unknown>;
  onDeleted: () => void;
}

/** The state of a ConfirmSheet that sends a delete request. Spread `props` into the sheet. */
export function useDeleteSheet({ sendRequest, onDeleted }: DeleteSheetOptions) {
  const sheet = useSheet();
  const mutation = useHouseholdMutation(sendRequest);

  function handleSuccess(): void {
    sheet.close();
    onDeleted();
  }

  return {
    open(): void {
      mutation.reset();
      sheet.open();
    },
    props: {
      isOpen: sheet.isOpen,
      isBusy: mutation.isPending,
      error: mutation.error,
      onConfirm: () => mutation.mutate(undefined, { onSuccess: handleSuccess }),
      onClose: sheet.close,
    },
  };
}
