import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** `status` is `notDetermined`, `denied`, `whenInUse` or `always`. */
type LocationAuthorization = { status: string; isPrecise: boolean };

export interface Spec extends TurboModule {
  getAuthorization(): Promise<LocationAuthorization>;
  /** Resolves when the system prompt closes, or when the system shows none. */
  requestAuthorization(includesBackground: boolean): Promise<void>;
}

/** Null on Android. */
export const NativeLocationAuthorization = TurboModuleRegistry.get<Spec>(
  'GatefoldLocationAuthorization',
);
