import { openURL } from 'expo-linking';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { AccessibilityInfo, Appearance, Share } from 'react-native';

import type { Services } from '@/services/types';

import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { requestGoogleIdToken } from './googleSignIn';
import { images } from './images';
import { incomingShares } from './incomingShares';
import { reminders } from './reminders';

async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    camera,
    DatePicker,
    files,
    images,
    incomingShares,
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    openPaymentApp: openURL,
    reminders,
    requestGoogleIdToken,
    secureStorage: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
    setColorScheme: Appearance.setColorScheme,
    shareText,
  };
}
