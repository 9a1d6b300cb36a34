import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { useSheet } from '@/lib/hooks/useSheet';

export interface DiscardGuard {
  isOpen: boolean;
  keepEditing: () => void;
  discardChanges: () => void;
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Intercepts leaving the screen while `hasUnsavedChanges`. Render DiscardSheet with the result. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const sheet = useSheet<NavigationAction>();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      sheet.open(data.action);
    }
  });

  return {
    isOpen: sheet.isOpen,
    keepEditing: sheet.close,
    discardChanges() {
      sheet.close();
      if (sheet.value) {
        navigation.dispatch(sheet.value);
      }
    },
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}

/** The guard of a form in a sheet. Pass `requestClose` as the sheet's `onClose`. */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean, onClose: () => void) {
  const sheet = useSheet();

  return {
    isOpen: sheet.isOpen,
    keepEditing: sheet.close,
    requestClose: hasUnsavedChanges ? () => sheet.open() : onClose,
    discardChanges() {
      sheet.close();
      onClose();
    },
  };
}

export function DiscardSheet({ guard }: { guard: Omit<DiscardGuard, 'allowLeaving'> }) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      isOpen={guard.isOpen}
      icon="create-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={guard.discardChanges}
      onClose={guard.keepEditing}
    />
  );
}
