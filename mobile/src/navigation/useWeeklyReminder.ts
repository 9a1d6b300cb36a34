import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '@/context/PreferencesContext';
import { useServices } from '@/context/ServicesContext';
import { useReplica } from '@/sync/hooks';

import { useStackNavigation } from './useStackNavigation';

/** Keeps the Monday reminder scheduled while it is enabled, and opens Cart when it is pressed. */
export function useWeeklyReminder(): void {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { reminders } = useServices();
  const { preferences, updatePreferences } = usePreferences();
  // Permission is requested only once there is something to be reminded of.
  const hasItems = useReplica((replica) => Object.keys(replica.pantryItems).length > 0);
  const shouldSchedule = preferences.isReminderEnabled && hasItems;
  const title = t('settings.reminder.title');
  const body = t('settings.reminder.body');

  const handlePermission = useEffectEvent(async (isGranted: boolean) => {
    if (!isGranted) {
      updatePreferences({ isReminderEnabled: false });
    } else if (shouldSchedule) {
      await reminders.scheduleWeeklyReminder({ title, body });
    }
  });

  useEffect(() => {
    if (shouldSchedule) {
      void reminders.requestPermission().then((isGranted) => handlePermission(isGranted));
    } else {
      void reminders.cancelWeeklyReminder();
    }
  }, [reminders, shouldSchedule, title]);

  useEffect(
    () =>
      reminders.subscribeToPress(() =>
        navigation.navigate('Tabs', { screen: 'Cart' }, { pop: true }),
      ),
    [navigation, reminders],
  );
}
