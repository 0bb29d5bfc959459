import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to true after `delayMs`, or to false when the timer is cancelled. */
  startTimer(timerId: number, delayMs: number): Promise<boolean>;
  cancelTimer(timerId: number): void;
}

/** Null on iOS. */
export const NativeScheduler = TurboModuleRegistry.get<Spec>('GatefoldScheduler');
