import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { IncomingFile, IncomingItem } from './import.types';
import type { Recognition } from './recognition.types';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface DatabaseConnection {
  /** Runs one statement. Rejects with StorageFullError when the disk is full. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
}

/** Android reports 'denied' until the first request; only iOS has 'undetermined'. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  /** Replaces a pending notification with the same id. title and body are plain text. */
  scheduleNotification(
    id: string,
    fireAt: Date,
    title: string,
    body: string,
    benefitId: string | null,
  ): Promise<void>;
  /** Cancels a pending notification. A delivered one stays in the tray. */
  cancelNotification(id: string): Promise<void>;
  getPendingNotificationIds(): Promise<string[]>;
  clearDeliveredNotifications(): Promise<void>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
  /** Reports each tap that has a benefitId once, including a tap made before the subscription. */
  subscribeToTaps(listener: (benefitId: string) => void): Unsubscribe;
}

export interface ImageRecognizer {
  recognizeImage(imageUri: string): Promise<Recognition>;
}

export type ImagePickerResult =
  | { status: 'picked'; files: IncomingFile[] }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface ImagePicker {
  pickImages(selectionLimit: number): Promise<ImagePickerResult>;
}

/** The private image directory. Writes reject with StorageFullError when the disk is full. */
export interface ImageStorage {
  /** sourceUri is an IncomingFile's uri or a result of getImageUri. */
  copyImage(sourceUri: string, fileName: string): Promise<void>;
  /** Deletes the temporary copy that the picker or the share extension made, if there is one. */
  releaseSource(sourceUri: string): Promise<void>;
  getByteCount(fileName: string): Promise<number>;
  /** Rejects when the file is not a decodable image. */
  getDimensions(fileName: string): Promise<{ width: number; height: number }>;
  getImageUri(fileName: string): string;
  readImage(fileName: string): Promise<Uint8Array>;
  writeImage(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Resolves when the file does not exist. */
  deleteImage(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
}

export interface ShareReceiver {
  /** Reports each share once, including a share made before the subscription. */
  subscribeToShares(listener: (items: IncomingItem[]) => void): Unsubscribe;
}

export interface WritableFile {
  appendBytes(bytes: Uint8Array): Promise<void>;
  /** Opens the system's save dialog. Resolves to false when the user cancels. */
  saveWithDialog(): Promise<boolean>;
}

export interface ReadableFile {
  byteCount: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export type FilePickerResult =
  | { status: 'picked'; file: ReadableFile }
  | { status: 'tooLarge' }
  | { status: 'cancelled' };

/** Writes reject with StorageFullError when the disk is full. */
export interface BackupFiles {
  createTemporaryFile(fileName: string): Promise<WritableFile>;
  /** Opens the system's file dialog. A file above maxByteCount is not copied. */
  pickFile(maxByteCount: number): Promise<FilePickerResult>;
  /** Deletes every copy that createTemporaryFile or pickFile made, in any launch. */
  deleteTemporaryFiles(): Promise<void>;
}

export interface Clipboard {
  /** Resolves to an empty string when the clipboard holds no text. */
  readText(): Promise<string>;
  writeText(text: string): void;
}

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface SettingsStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ScreenControl {
  /** Remembers the current brightness, unless it is already raised. */
  maximizeBrightness(): Promise<void>;
  /** Has no effect unless the brightness is raised. */
  restoreBrightness(): Promise<void>;
  setKeepAwake(isEnabled: boolean): void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  openNotificationSettings(): Promise<void>;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string | null;
}

export interface AppleSignIn {
  isAvailable(): boolean;
  /** Resolves to null when the user cancels. */
  requestCredential(rawNonce: string): Promise<AppleCredential | null>;
}

export type PickerMode = 'date' | 'time';

export interface InlinePickerProps {
  mode: PickerMode;
  value: Date;
  onChange(value: Date): void;
  label: string;
  language: string;
  accentColor: string;
  colorScheme: 'light' | 'dark';
}

/** Android's picker is a system dialog; the iOS picker is a view that the app presents. */
export type DateTimePicker =
  | {
      presentation: 'dialog';
      /** Resolves to null when the user cancels. */
      openDialog(mode: PickerMode, value: Date): Promise<Date | null>;
    }
  | { presentation: 'inline'; InlinePicker: ComponentType<InlinePickerProps> };

interface Locale {
  /** ISO 639 codes in order of preference, for example ['ko', 'en']. */
  getLanguageCodes(): string[];
  /** ISO 4217 codes in order of preference, for example ['KRW']. */
  getCurrencyCodes(): string[];
}

export interface Lifecycle {
  /** Reports changes only. The iOS 'inactive' state is not foreground. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Adapters {
  apiUrl: string;
  /** Defaults to axios's transport for the platform. */
  httpAdapter?: AxiosAdapter;
  appleSignIn: AppleSignIn;
  backupFiles: BackupFiles;
  clipboard: Clipboard;
  clock: { getNow(): Date };
  dateTimePicker: DateTimePicker;
  haptics: { triggerLightImpact(): void };
  imagePicker: ImagePicker;
  imageRecognizer: ImageRecognizer;
  imageStorage: ImageStorage;
  lifecycle: Lifecycle;
  locale: Locale;
  notifier: Notifier;
  /** Called again only after a rejection. */
  openDatabase(): Promise<DatabaseConnection>;
  /** Cryptographically random version 4 UUIDs, also used as sign-in nonces. */
  random: { generateUuid(): string };
  screen: ScreenControl;
  settingsStorage: SettingsStorage;
  shareReceiver: ShareReceiver;
  splash: { hideSplash(): void };
  systemSettings: SystemSettings;
  tokenStorage: TokenStorage;
}
