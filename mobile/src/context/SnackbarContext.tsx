import { createContext, type ReactNode, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Snackbar } from '@/components/Shared/Snackbar';
import { TextLink } from '@/components/Shared/TextLink';
import { playHaptic } from '@/lib/haptics';
import { useRequiredContext } from '@/lib/hooks/useRequiredContext';

import { useServices } from './ServicesContext';

const VISIBLE_DURATION_MS = 5000;

interface SnackbarContent {
  message: string;
  leading?: ReactNode;
  action?: { label: string; onPress: () => void };
}

type ShowSnackbar = (content: SnackbarContent) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);
const SnackbarOffsetContext = createContext<((bottomOffset: number) => void) | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { isScreenReaderEnabled } = useServices();
  const [content, setContent] = useState<SnackbarContent | null>(null);
  // With a screen reader, an action stays until it is dismissed.
  const [isPersistent, setIsPersistent] = useState(false);
  const [bottomOffset, setBottomOffset] = useState(0);

  useEffect(() => {
    if (content) {
      AccessibilityInfo.announceForAccessibility(content.message);
      void isScreenReaderEnabled().then((isEnabled) =>
        setIsPersistent(isEnabled && content.action !== undefined),
      );
    }
  }, [content, isScreenReaderEnabled]);

  useEffect(() => {
    if (content && !isPersistent) {
      const timeoutId = setTimeout(() => setContent(null), VISIBLE_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [content, isPersistent]);

  function runAction(): void {
    setContent(null);
    content?.action?.onPress();
  }

  return (
    <SnackbarContext value={setContent}>
      <SnackbarOffsetContext value={setBottomOffset}>{children}</SnackbarOffsetContext>
      {content && (
        <Snackbar message={content.message} leading={content.leading} bottomOffset={bottomOffset}>
          {content.action && (
            <TextLink color="inverseAccentText" label={content.action.label} onPress={runAction} />
          )}
          {isPersistent && (
            <TextLink
              color="inverseAccentText"
              label={t('common.close')}
              onPress={() => setContent(null)}
            />
          )}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

/** The returned function keeps its identity, so memoised rows can depend on it. */
export function useShowSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarProvider');
}

/** Raises the snackbar by `bottomOffset`, for a screen that has both a Footer and the tab bar. */
export function useSnackbarOffset(bottomOffset: number): void {
  const setBottomOffset = useRequiredContext(SnackbarOffsetContext, 'SnackbarProvider');
  useEffect(() => {
    setBottomOffset(bottomOffset);
    return () => setBottomOffset(0);
  }, [bottomOffset, setBottomOffset]);
}

/** Returns a function that shows why an action failed, for actions that have no form. */
export function useShowError(): (error: unknown) => void {
  const showSnackbar = useShowSnackbar();

  return useCallback(
    (error) => {
      playHaptic('error');
      showSnackbar({ message: getErrorMessage(error) });
    },
    [showSnackbar],
  );
}
