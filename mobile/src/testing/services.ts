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
    requestGoogleIdToken: jest.fn(async () => 'id-token'),
    secureStorage: {
      getItem: async (key) => secureValues.get(key) ?? null,
      setItem: async (key, value) => void secureValues.set(key, value),
      removeItem: async (key) => void secureValues.delete(key),
    },
    shareText: jest.fn(async () => undefined),
  };
}
