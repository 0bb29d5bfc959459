import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import QuickCrypto from 'react-native-quick-crypto';
import { createLocationProvider } from '../shared/locationProvider';
import { SchematicMap } from '../shared/SchematicMap';
import type { DeviceServices } from '../types';
import { createAndroidPermissionManager } from './androidPermissionManager';
import { backgroundConnection } from './backgroundConnection';
import { createCrashReporter } from './crashReporter';
import { createEnvironment } from './environment';
import { createFeedback } from './feedback';
import { fileTransfer } from './fileTransfer';
import { createGeolocationSource } from './geolocationSource';
import { iosPermissionManager } from './iosPermissionManager';
import { createNetworkMonitor } from './networkMonitor';
import { createNotificationPresenter } from './notificationPresenter';
import { PhotoCamera } from './PhotoCamera';
import { photoLibrary } from './photoLibrary';
import { PlatformDateTimeInput } from './PlatformDateTimeInput';
import { PlatformMap } from './PlatformMap';
import { QrCodeScanner } from './QrCodeScanner';
import { randomSource } from './randomSource';
import { createScheduler } from './scheduler';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { sosTrigger } from './sosTrigger';
import { NativeBuildSettings } from './specs/NativeBuildSettings';

/** Call once, at module scope of the entry point: it registers process-wide handlers. */
export function createNativeDeviceServices(): DeviceServices {
  const { serverUrl, hasMapsApiKey, hasBugsnagApiKey } = NativeBuildSettings.getBuildSettings();
  const crashReporter = createCrashReporter(hasBugsnagApiKey);
  const isAndroid = Platform.OS === 'android';
  const keyValueStorage = createAsyncStorage('gatefold');
  const scheduler = createScheduler();
  const permissionManager = isAndroid ? createAndroidPermissionManager() : iosPermissionManager;

  return {
    environment: createEnvironment(serverUrl),
    secureStorage,
    keyValueStorage,
    networkMonitor: createNetworkMonitor(),
    locationProvider: createLocationProvider(
      createGeolocationSource(),
      permissionManager,
      scheduler,
    ),
    permissionManager,
    notificationPresenter: createNotificationPresenter(crashReporter),
    sosTrigger,
    backgroundConnection,
    scheduler,
    randomSource,
    hashText: async text => QuickCrypto.createHash('sha256').update(text).digest('hex'),
    crashReporter,
    feedback: createFeedback(),
    sharing,
    fileTransfer,
    photoLibrary,
    // Google Maps crashes the app when it mounts without a key.
    MapView: isAndroid && !hasMapsApiKey ? SchematicMap : PlatformMap,
    CameraView: PhotoCamera,
    CodeScanner: QrCodeScanner,
    DateTimeInput: PlatformDateTimeInput,
  };
}
