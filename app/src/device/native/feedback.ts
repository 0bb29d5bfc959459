import { AppState, Platform, Vibration } from 'react-native';
import type { Feedback } from '../types';
import { NativeAlarm } from './specs/NativeAlarm';

const VIBRATION_DURATION_MS = 80;

export function createFeedback(): Feedback {
  const activeAlarms = new Set<symbol>();

  // iOS stops audio playback in the background and does not resume it.
  AppState.addEventListener('change', state => {
    if (Platform.OS !== 'ios' || state !== 'active' || activeAlarms.size === 0) return;
    NativeAlarm.stopAlarm();
    NativeAlarm.startAlarm();
  });

  return {
    vibrate: () => Vibration.vibrate(VIBRATION_DURATION_MS),
    startAlarm() {
      const alarm = Symbol();
      activeAlarms.add(alarm);
      NativeAlarm.startAlarm();
      return () => {
        if (activeAlarms.delete(alarm) && activeAlarms.size === 0) NativeAlarm.stopAlarm();
      };
    },
  };
}
