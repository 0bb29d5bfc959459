import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  startAlarm(): void;
  stopAlarm(): void;
}

export const NativeAlarm = TurboModuleRegistry.getEnforcing<Spec>('GatefoldAlarm');
