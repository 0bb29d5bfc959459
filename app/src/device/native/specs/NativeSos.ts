import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type StoredTrigger = { id: string; triggeredAtMs: number };

export interface Spec extends TurboModule {
  isServiceConnected(): Promise<boolean>;
  /** `pattern` is `triplePress` or `longPress`. */
  applySettings(isEnabled: boolean, pattern: string, dialNumber: string | null): Promise<void>;
  openSystemSettings(): Promise<void>;
  getPendingTriggers(): Promise<StoredTrigger[]>;
  acknowledgeTrigger(triggerId: string): Promise<void>;
  /** `state` is `queued`, `delivered` or `inactive`. */
  setAlertState(state: string): Promise<void>;
  /** Emits the id of the stored trigger. */
  readonly onTriggerStored: CodegenTypes.EventEmitter<string>;
}

export const NativeSos = TurboModuleRegistry.getEnforcing<Spec>('GatefoldSos');
