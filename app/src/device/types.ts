import type { ComponentType } from 'react';
import type {
  CameraViewProps,
  CodeScannerProps,
  DateTimeInputProps,
  LocalPhoto,
  MapViewProps,
} from './viewTypes';

export type Unsubscribe = () => void;

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** The keychain on a phone. It is readable while the screen is locked. */
export type SecureStorage = KeyValueStorage;

export type NetworkMonitor = {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type Position = {
  lat: number;
  lng: number;
  accuracyM: number;
  timestampMs: number;
  isMocked: boolean;
};

/** Never prompts: callers request the `location` permission through `PermissionManager`. */
export type LocationProvider = {
  /** Resolves to null when permission is denied or no fix arrives within `timeoutMs`. */
  getCurrentPosition(options: {
    timeoutMs: number;
    maximumAgeMs: number;
  }): Promise<Position | null>;
  watchPosition(listener: (position: Position) => void): Unsubscribe;
};

export type DevicePermission =
  'notifications' | 'location' | 'backgroundLocation' | 'batteryExemption' | 'camera';

/** `limited`: approximate location only. `blocked`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'limited' | 'denied' | 'blocked' | 'unsupported';

export type PermissionManager = {
  getStatus(permission: DevicePermission): Promise<PermissionStatus>;
  requestPermission(permission: DevicePermission): Promise<PermissionStatus>;
  /** Resolves to false where the platform has no settings page that an app can open. */
  openSettings(permission: DevicePermission): Promise<boolean>;
};

export type SystemNotification = {
  id: string;
  title: string;
  body: string;
  channel: { id: 'general' | 'sos'; name: string };
  data: Record<string, string>;
};

export type NotificationPresenter = {
  displayNotification(notification: SystemNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Also reports, once, the press that launched the app. */
  subscribeToPresses(listener: (data: Record<string, string>) => void): Unsubscribe;
};

export type SosTriggerPattern = 'triplePress' | 'longPress';
export type PendingSosTrigger = { id: string; triggeredAtMs: number };
export type SosTriggerSettings = {
  isEnabled: boolean;
  pattern: SosTriggerPattern;
  /** Number for the dial action of the "Not yet delivered" system notification. */
  dialNumber: string | null;
};

export type SosTrigger = {
  kind: 'volumeButton' | 'appIntent' | 'unsupported';
  isServiceConnected(): Promise<boolean>;
  applySettings(settings: SosTriggerSettings): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Triggers stay stored until acknowledged. Each `id` is a UUID. */
  getPendingTriggers(): Promise<PendingSosTrigger[]>;
  acknowledgeTrigger(id: string): Promise<void>;
  /** Calls `listener` after a trigger has been stored. */
  subscribeToTriggers(listener: () => void): Unsubscribe;
  /** Keeps the process and location access alive unless `state` is `inactive`. */
  setAlertState(state: 'queued' | 'delivered' | 'inactive'): Promise<void>;
};

/** Keeps the process, and so the push socket, alive in the background where the platform can. */
export type BackgroundConnection = {
  isSupported: boolean;
  setEnabled(isEnabled: boolean): Promise<void>;
};

/** Timers that also fire while the app is in the background, where JavaScript timers can pause. */
export type Scheduler = {
  scheduleCallback(delayMs: number, callback: () => void): Unsubscribe;
};

export type RandomSource = {
  getRandomBytes(byteCount: number): Uint8Array;
  /** Returns a UUIDv7. */
  createId(): string;
};

export type CrashReporter = {
  reportError(error: unknown): void;
  /** `message` must hold no personal data. */
  leaveBreadcrumb(message: string): void;
};

export type Feedback = {
  vibrate(): void;
  /** Repeats an alarm sound or vibration until the returned function is called. */
  startAlarm(): Unsubscribe;
};

export type Sharing = {
  /** Resolves to `copied` where there is no share sheet and the text went to the clipboard. */
  shareText(content: {
    title: string;
    message: string;
  }): Promise<'shared' | 'copied' | 'dismissed'>;
  composeSms(message: string): Promise<void>;
  copyText(text: string): Promise<void>;
  dialNumber(phoneNumber: string): Promise<void>;
};

export type HttpTarget = { url: string; headers: Record<string, string> };
/** Transfers resolve for every HTTP status, and reject on a network failure or a timeout. */
export type TransferResult = { status: number; bodyText: string };

export type FileTransfer = {
  /** On a 2xx status, opens the share sheet (phone) or saves the file (browser). */
  downloadFile(
    target: HttpTarget,
    file: { fileName: string; mimeType: string },
  ): Promise<TransferResult>;
};

export type PhotoLibrary = {
  /** Resolves to an empty array when the user cancels. */
  pickPhotos(selectionLimit: number): Promise<LocalPhoto[]>;
  /** POSTs `photo`, scaled down, as `image/jpeg`. `onProgress` receives a fraction from 0 to 1. */
  uploadPhoto(
    photo: LocalPhoto,
    target: HttpTarget,
    onProgress: (fraction: number) => void,
  ): Promise<TransferResult>;
  /** Resolves to an `Image` source for a URL that needs request headers. */
  loadImageSource(target: HttpTarget): Promise<{ uri: string; headers?: Record<string, string> }>;
};

export type DeviceEnvironment = {
  platform: 'android' | 'ios' | 'browser';
  deviceName: string;
  appVersion: string;
  defaultServerUrl: string;
  /** False in a browser, which uses the server that served the page. */
  isServerUrlEditable: boolean;
  allowsCleartextServer: boolean;
  /** The user's text size where the renderer ignores it, as in a browser. Default: 1. */
  manualFontScale?: number;
};

export type DeviceServices = {
  environment: DeviceEnvironment;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  locationProvider: LocationProvider;
  permissionManager: PermissionManager;
  notificationPresenter: NotificationPresenter;
  sosTrigger: SosTrigger;
  backgroundConnection: BackgroundConnection;
  scheduler: Scheduler;
  randomSource: RandomSource;
  /** SHA-256 of the UTF-8 bytes, in lowercase hexadecimal. */
  hashText(text: string): Promise<string>;
  crashReporter: CrashReporter;
  feedback: Feedback;
  sharing: Sharing;
  fileTransfer: FileTransfer;
  photoLibrary: PhotoLibrary;
  MapView: ComponentType<MapViewProps>;
  CameraView: ComponentType<CameraViewProps>;
  CodeScanner: ComponentType<CodeScannerProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
};
