import type { BackgroundConnection } from '../types';
import { NativePushConnection } from './specs/NativePushConnection';

export const backgroundConnection: BackgroundConnection = {
  isSupported: Boolean(NativePushConnection),
  async setEnabled(isEnabled) {
    await NativePushConnection?.setEnabled(isEnabled);
  },
};
