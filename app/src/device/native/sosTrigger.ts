import { Platform } from 'react-native';
import type { SosTrigger } from '../types';
import { requestBackgroundLocation } from './backgroundLocation';
import { NativeSos } from './specs/NativeSos';

const APP_INTENTS_MINIMUM_IOS_VERSION = 16;

function getTriggerKind(): SosTrigger['kind'] {
  if (Platform.OS !== 'ios') return 'volumeButton';
  return parseInt(Platform.Version, 10) >= APP_INTENTS_MINIMUM_IOS_VERSION
    ? 'appIntent'
    : 'unsupported';
}

export const sosTrigger: SosTrigger = {
  kind: getTriggerKind(),
  isServiceConnected: () => NativeSos.isServiceConnected(),
  applySettings: ({ isEnabled, pattern, dialNumber }) =>
    NativeSos.applySettings(isEnabled, pattern, dialNumber),
  openSystemSettings: () => NativeSos.openSystemSettings(),
  getPendingTriggers: () => NativeSos.getPendingTriggers(),
  acknowledgeTrigger: id => NativeSos.acknowledgeTrigger(id),
  subscribeToTriggers(listener) {
    const subscription = NativeSos.onTriggerStored(() => listener());
    return () => subscription.remove();
  },
  setAlertState(state) {
    requestBackgroundLocation('sos', state !== 'inactive');
    return NativeSos.setAlertState(state);
  },
};
