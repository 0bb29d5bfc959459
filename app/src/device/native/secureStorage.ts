import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../types';

const buildServiceName = (key: string): string => `com.gatefold.app.${key}`;

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: buildServiceName(key) });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: buildServiceName(key),
      // A locked phone must be able to read the session token to send an SOS.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeItem(key) {
    await resetGenericPassword({ service: buildServiceName(key) });
  },
};
