import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setEnabled(isEnabled: boolean): Promise<void>;
}

/** Null on iOS. */
export const NativePushConnection = TurboModuleRegistry.get<Spec>('GatefoldPushConnection');
