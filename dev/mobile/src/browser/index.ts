import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services/types';

import { DatePicker } from './DatePicker';
import { files } from './files';

/** Stand-ins for the browser preview. */
export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    DatePicker,
    files,
    isScreenReaderEnabled: async () => false,
    reminders: {
      requestPermission: async () => true,
      scheduleWeeklyReminder: async () => undefined,
      cancelWeeklyReminder: async () => undefined,
      subscribeToPress: () => () => undefined,
    },
    requestGoogleIdToken: () => Promise.reject(new Error('Google sign-in requires a phone')),
    secureStorage: AsyncStorage,
    shareText: async (message) => window.alert(message),
  };
}
