import type { Services } from '@/services/types';

/** Services whose functions are Jest mocks, with secure storage in memory. */
export function createMockServices(): Services {
  const secureValues = new Map<string, string>();

  return {
    apiUrl: '',
    DatePicker: jest.fn(() => null),
    files: {
      pickDocument: jest.fn(async () => null),
      appendToFormData: jest.fn(async () => undefined),
      deleteFile: jest.fn(),
      shareTextFile: jest.fn(async () => undefined),
    },
    isScreenReaderEnabled: async () => false,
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
    shareText: jest.fn(async () => undefined),
  };
}
