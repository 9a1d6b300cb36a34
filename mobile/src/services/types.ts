import type { ComponentType, Ref } from 'react';

import type { ImageLayout, Size } from '@/lib/domain/imageLayout';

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
  getByteCount: (uri: string) => Promise<number>;
  deleteFile: (uri: string) => void;
  /** Deletes every temporary file, including those of a run that was killed. */
  deleteTemporaryFiles: () => Promise<void>;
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

export interface CameraHandle {
  takePhoto: () => Promise<LocalFile>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** Runs for every frame that shows a product barcode. */
  onBarcodeRead?: (barcode: string) => void;
  onMountError: () => void;
}

export interface CameraService {
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
}

/** Every file in a result is a temporary copy. */
export interface ImageService {
  pickImages: (maxCount: number) => Promise<LocalFile[]>;
  /** Resolves to one JPEG for each strip of the layout. */
  renderStrips: (uri: string, getLayout: (size: Size) => ImageLayout) => Promise<LocalFile[]>;
  /** Resolves to one JPEG a page. Rejects a PDF that is locked, damaged or too long. */
  renderPdfPages: (uri: string) => Promise<LocalFile[]>;
}

/** Files that other apps share. A share is kept until it is taken, across signing in too. */
export interface IncomingShareService {
  /** Resolves to temporary copies of the pending share's files, or to none. */
  takeFiles: () => Promise<LocalFile[]>;
  /** Runs `listener` when a share arrives. Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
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
  camera: CameraService;
  DatePicker: ComponentType<DatePickerProps>;
  files: FileService;
  images: ImageService;
  incomingShares: IncomingShareService;
  isScreenReaderEnabled: () => Promise<boolean>;
  /** Rejects when no installed app handles `url`. */
  openPaymentApp: (url: string) => Promise<unknown>;
  reminders: ReminderService;
  /** Resolves to null when the user cancels. */
  requestGoogleIdToken: () => Promise<string | null>;
  secureStorage: SecureStorage;
  /** Themes the system's dialogs and pickers. `unspecified` follows the phone's setting. */
  setColorScheme: (scheme: 'dark' | 'light' | 'unspecified') => void;
  shareText: (message: string) => Promise<void>;
}
