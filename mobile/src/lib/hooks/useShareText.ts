import { useServices } from '@/context/ServicesContext';
import { useShowError } from '@/context/SnackbarContext';

/** Returns a function that opens the share sheet, and shows a failure itself. */
export function useShareText(): (text: string) => void {
  const { shareText } = useServices();
  const showError = useShowError();
  return (text) => shareText(text).catch(showError);
}
