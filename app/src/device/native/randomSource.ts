import QuickCrypto from 'react-native-quick-crypto';
import { v7 as createUuidV7 } from 'uuid';
import type { RandomSource } from '../types';

export const randomSource: RandomSource = {
  getRandomBytes: byteCount => Uint8Array.from(QuickCrypto.randomBytes(byteCount)),
  // uuid reads the global `crypto`, which the entry point installs.
  createId: () => createUuidV7(),
};
