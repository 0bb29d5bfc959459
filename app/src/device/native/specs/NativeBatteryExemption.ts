import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  isExempt(): Promise<boolean>;
  /** Resolves when the system dialog closes. */
  requestExemption(): Promise<void>;
}

/** Null on iOS. */
export const NativeBatteryExemption = TurboModuleRegistry.get<Spec>('GatefoldBatteryExemption');
