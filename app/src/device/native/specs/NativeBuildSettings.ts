import { TurboModuleRegistry, type TurboModule } from 'react-native';

type BuildSettings = { serverUrl: string; hasMapsApiKey: boolean; hasBugsnagApiKey: boolean };

export interface Spec extends TurboModule {
  getBuildSettings(): BuildSettings;
}

export const NativeBuildSettings = TurboModuleRegistry.getEnforcing<Spec>('GatefoldBuildSettings');
