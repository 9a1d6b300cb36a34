import type { ComponentType } from 'react';

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** A file that the app may read, and deletes when it is finished with it. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface FileService {
  /** Resolves to a temporary copy of the chosen file, or to null when the user cancels. */
  pickDocument: (mimeTypes: string[]) => Promise<LocalFile | null>;
  appendToFormData: (formData: FormData, fieldName: string, file: LocalFile) => Promise<void>;
  deleteFile: (uri: string) => void;
  /** Offers `text` as a file in the system's share sheet. */
  shareTextFile: (file: { name: string; mimeType: string; text: string }) => Promise<void>;
}

export interface ReminderService {
  /** Prompts if the user has not decided yet. Resolves to whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
  scheduleWeeklyReminder: (content: { title: string; body: string }) => Promise<void>;
  cancelWeeklyReminder: () => Promise<void>;
  /** Also reports the press that launched the app. Returns a function that unsubscribes. */
  subscribeToPress: (listener: () => void) => () => void;
}

/** Dates are ISO calendar dates. */
export interface DatePickerProps {
  title: string;
  isOpen: boolean;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (date: string) => void;
  onClose: () => void;
}

/** Everything that needs a phone. The entry point passes the implementations to App. */
export interface Services {
  apiUrl: string;
  DatePicker: ComponentType<DatePickerProps>;
  files: FileService;
  isScreenReaderEnabled: () => Promise<boolean>;
  reminders: ReminderService;
  /** Resolves to null when the user cancels. */
  requestGoogleIdToken: () => Promise<string | null>;
  secureStorage: SecureStorage;
  shareText: (message: string) => Promise<void>;
}
