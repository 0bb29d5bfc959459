import { v7 as createUuidV7 } from 'uuid';
import { version } from '../../../package.json';
import { createLocationProvider } from '../shared/locationProvider';
import { SchematicMap } from '../shared/SchematicMap';
import { timerScheduler } from '../shared/timerScheduler';
import type { DeviceServices, KeyValueStorage, NetworkMonitor, SosTrigger } from '../types';
import { BrowserCamera, BrowserCodeScanner } from './BrowserCamera';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { feedback } from './feedback';
import { geolocationSource } from './geolocationSource';
import { createNotificationPresenter } from './notificationPresenter';
import { createPermissionManager } from './permissionManager';
import { photoLibrary } from './photoLibrary';
import { fileTransfer, sharing } from './sharing';

const localStorageAdapter: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    for (const type of ['online', 'offline'])
      addEventListener(type, reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

const doNothing = async (): Promise<void> => undefined;

/** A page receives no volume keys. */
const unsupportedSosTrigger: SosTrigger = {
  kind: 'unsupported',
  isServiceConnected: async () => false,
  applySettings: doNothing,
  openSystemSettings: doNothing,
  getPendingTriggers: async () => [],
  acknowledgeTrigger: doNothing,
  subscribeToTriggers: () => doNothing,
  setAlertState: doNothing,
};

async function hashText(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
}

function describeBrowser(): string {
  const findName = (names: Record<string, string>): string | undefined =>
    Object.entries(names).find(([token]) => navigator.userAgent.includes(token))?.[1];
  const browserName =
    findName({ 'Edg/': 'Edge', Firefox: 'Firefox', Chrome: 'Chrome', Safari: 'Safari' }) ?? 'Web';
  const systemName = findName({
    Android: 'Android',
    iPhone: 'iPhone',
    iPad: 'iPad',
    Windows: 'Windows',
    Mac: 'Mac',
    Linux: 'Linux',
  });
  return systemName ? `${browserName} (${systemName})` : browserName;
}

const DEFAULT_FONT_SIZE_PX = 16;

/** The browser's font size setting. The smallest captions would be unreadable below the default. */
function readFontScale(): number {
  const fontSizePx = parseFloat(getComputedStyle(document.documentElement).fontSize);
  return fontSizePx > DEFAULT_FONT_SIZE_PX ? fontSizePx / DEFAULT_FONT_SIZE_PX : 1;
}

export function createBrowserDeviceServices(): DeviceServices {
  const permissionManager = createPermissionManager();
  return {
    environment: {
      platform: 'browser',
      deviceName: describeBrowser(),
      appVersion: version,
      defaultServerUrl: location.origin,
      isServerUrlEditable: false,
      allowsCleartextServer: false,
      manualFontScale: readFontScale(),
    },
    secureStorage: localStorageAdapter,
    keyValueStorage: localStorageAdapter,
    networkMonitor,
    locationProvider: createLocationProvider(geolocationSource, permissionManager, timerScheduler),
    permissionManager,
    notificationPresenter: createNotificationPresenter(),
    sosTrigger: unsupportedSosTrigger,
    backgroundConnection: { isSupported: false, setEnabled: doNothing },
    scheduler: timerScheduler,
    randomSource: {
      getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
      createId: () => createUuidV7(),
    },
    hashText,
    crashReporter: { reportError: error => console.error(error), leaveBreadcrumb: doNothing },
    feedback,
    sharing,
    fileTransfer,
    photoLibrary,
    MapView: SchematicMap,
    CameraView: BrowserCamera,
    CodeScanner: BrowserCodeScanner,
    DateTimeInput: BrowserDateTimeInput,
  };
}
