import { useSheet } from '@/lib/hooks/useSheet';
import { useHouseholdMutation } from '@/sync/hooks';

interface ConfirmationOptions<Subject> {
  sendRequest: (subject: Subject) => Promise<unknown>;
  onSuccess?: () => void;
}

/** The state of a ConfirmSheet that sends a request. Spread `sheetProps` into the sheet. */
export function useConfirmation<Subject = void>({
  sendRequest,
  onSuccess,
}: ConfirmationOptions<Subject>) {
  const sheet = useSheet<Subject>();
  const mutation = useHouseholdMutation(sendRequest);

  function handleSuccess(): void {
    sheet.close();
    onSuccess?.();
  }

  return {
    /** The argument of the last `open`. */
    subject: sheet.value,
    open(subject: Subject): void {
      mutation.reset();
      sheet.open(subject);
    },
    sheetProps: {
      isOpen: sheet.isOpen,
      isBusy: mutation.isPending,
      error: mutation.error,
      // Only an opened sheet can be confirmed, so it has its subject.
      onConfirm: () => mutation.mutate(sheet.value as Subject, { onSuccess: handleSuccess }),
      onClose: sheet.close,
    },
  };
}
