import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { exportUserData } from '@/api/generated';
import { useUpdateProfile } from '@/components/Household/useUpdateProfile';
import { usePreferences } from '@/context/PreferencesContext';
import { useServices } from '@/context/ServicesContext';
import { useSessionStore } from '@/context/SessionContext';
import { useShowError, useShowSnackbar } from '@/context/SnackbarContext';
import { usePeople } from '@/lib/hooks/usePeople';
import { useSheet } from '@/lib/hooks/useSheet';

export function useSettingsController() {
  const { t } = useTranslation();
  const { files, reminders } = useServices();
  const { deleteAccount, signOut } = useSessionStore();
  const { preferences, updatePreferences } = usePreferences();
  const showSnackbar = useShowSnackbar();

  const downloadMutation = useMutation({
    async mutationFn() {
      const text = JSON.stringify((await exportUserData()).data, null, 2);
      await files.shareTextFile({
        name: 'samaan-my-data.json',
        mimeType: 'application/json',
        text,
      });
    },
    onError: useShowError(),
  });

  async function setIsReminderEnabled(isReminderEnabled: boolean): Promise<void> {
    if (isReminderEnabled && !(await reminders.requestPermission())) {
      showSnackbar({
        message: t('settings.notificationsBlocked'),
        action: { label: t('settings.openPhoneSettings'), onPress: openSettings },
      });
      return;
    }
    updatePreferences({ isReminderEnabled });
  }

  return {
    currentPerson: usePeople().currentPerson,
    preferences,
    updatePreferences,
    setIsReminderEnabled,
    updateProfile: useUpdateProfile(),
    downloadData: downloadMutation.mutate,
    isDownloading: downloadMutation.isPending,
    signOut,
    deleteAccount,
    nameSheet: useSheet(),
    upiSheet: useSheet(),
    signOutSheet: useSheet(),
    deletionSheet: useSheet(),
  };
}

export type SettingsController = ReturnType<typeof useSettingsController>;
