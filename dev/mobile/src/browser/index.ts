import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services/types';

import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { images } from './images';
import { createIncomingShares } from './incomingShares';

async function openPaymentApp(url: string): Promise<void> {
  if (!window.confirm(`A phone would open ${url}\n\nCancel acts like a phone with no UPI app.`)) {
    throw new Error(`No app handles ${url}`);
  }
}

/** Stand-ins for the browser preview. */
export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    camera,
    DatePicker,
    files,
    images,
    incomingShares: createIncomingShares(),
    isScreenReaderEnabled: async () => false,
    openPaymentApp,
    reminders: {
      requestPermission: async () => true,
      scheduleWeeklyReminder: async () => undefined,
      cancelWeeklyReminder: async () => undefined,
      subscribeToPress: () => () => undefined,
    },
    requestGoogleIdToken: () => Promise.reject(new Error('Google sign-in requires a phone')),
    secureStorage: AsyncStorage,
    setColorScheme: () => undefined,
    shareText: async (message) => window.alert(message),
  };
}
