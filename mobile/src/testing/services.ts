import type { Services } from '@/services/types';

import { buildImageFile, createMockCamera } from './camera';

/** Services whose functions are Jest mocks, with secure storage in memory. */
export function createMockServices(): Services {
  const secureValues = new Map<string, string>();

  return {
    apiUrl: '',
    camera: createMockCamera(),
    DatePicker: jest.fn(() => null),
    files: {
      pickDocument: jest.fn(async () => null),
      appendToFormData: jest.fn(async () => undefined),
      getByteCount: async () => 1000,
      deleteFile: jest.fn(),
      deleteTemporaryFiles: jest.fn(async () => undefined),
      shareTextFile: jest.fn(async () => undefined),
    },
    images: {
      pickImages: jest.fn(async () => [buildImageFile('gallery')]),
      renderStrips: jest.fn(async (uri) => [buildImageFile(`resized-${uri}`)]),
      renderPdfPages: jest.fn(async () => [buildImageFile('pdf-page')]),
    },
    incomingShares: { takeFiles: jest.fn(async () => []), subscribe: jest.fn(() => jest.fn()) },
    isScreenReaderEnabled: async () => false,
    openPaymentApp: jest.fn(async () => undefined),
    reminders: {
      requestPermission: jest.fn(async () => true),
      scheduleWeeklyReminder: jest.fn(async () => undefined),
      cancelWeeklyReminder: jest.fn(async () => undefined),
      subscribeToPress: jest.fn(() => () => undefined),
    },
    requestGoogleIdToken: jest.fn(async () => 'id-token'),
    secureStorage: {
      getItem: async (key) => secureValues.get(key) ?? null,
      setItem: async (key, value) => void secureValues.set(key, value),
      removeItem: async (key) => void secureValues.delete(key),
    },
    setColorScheme: jest.fn(),
    shareText: jest.fn(async () => undefined),
  };
}
