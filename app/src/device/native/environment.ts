import { Platform } from 'react-native';
import { getModel, getVersion } from 'react-native-device-info';
import type { DeviceEnvironment } from '../types';

export function createEnvironment(defaultServerUrl: string): DeviceEnvironment {
  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    // The name that a user gives a phone often holds a personal name; the model does not.
    deviceName: getModel(),
    appVersion: getVersion(),
    defaultServerUrl,
    isServerUrlEditable: true,
    allowsCleartextServer: __DEV__,
  };
}
