import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type BackgroundPosition = {
  lat: number;
  lng: number;
  accuracyM: number;
  timestampMs: number;
  isMocked: boolean;
};

export interface Spec extends TurboModule {
  setEnabled(isEnabled: boolean): void;
  readonly onPosition: CodegenTypes.EventEmitter<BackgroundPosition>;
}

/** Null on Android. */
export const NativeBackgroundLocation = TurboModuleRegistry.get<Spec>('GatefoldBackgroundLocation');
