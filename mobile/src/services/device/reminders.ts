import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { ReminderService } from '@/services/types';

const REMINDER_ID = 'weekly-suggestions';
/** expo-notifications numbers weekdays from 1 for Sunday. */
const MONDAY = 2;

export const reminders: ReminderService = {
  async requestPermission() {
    // Android 13 shows the permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await setNotificationChannelAsync(REMINDER_ID, {
        name: t('settings.reminder.title'),
        importance: AndroidImportance.DEFAULT,
      });
    }
    return (await requestPermissionsAsync()).granted;
  },

  async scheduleWeeklyReminder(content) {
    // A fixed identifier replaces the previous schedule.
    await scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content,
      trigger: {
        type: SchedulableTriggerInputTypes.WEEKLY,
        channelId: REMINDER_ID,
        weekday: MONDAY,
        hour: 9,
        minute: 0,
      },
    });
  },

  cancelWeeklyReminder: () => cancelScheduledNotificationAsync(REMINDER_ID),

  subscribeToPress(listener) {
    function handlePress(): void {
      clearLastNotificationResponse();
      listener();
    }
    if (getLastNotificationResponse()) {
      handlePress();
    }
    const subscription = addNotificationResponseReceivedListener(handlePress);
    return () => subscription.remove();
  },
};
