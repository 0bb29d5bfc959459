import { timerScheduler } from '../shared/timerScheduler';
import type { Scheduler } from '../types';
import { NativeScheduler } from './specs/NativeScheduler';

export function createScheduler(): Scheduler {
  const nativeScheduler = NativeScheduler;
  // On iOS, JavaScript timers fire for as long as the process runs.
  if (!nativeScheduler) return timerScheduler;

  let lastTimerId = 0;
  return {
    scheduleCallback(delayMs, callback) {
      const timerId = ++lastTimerId;
      let isCancelled = false;
      void nativeScheduler.startTimer(timerId, delayMs).then(hasElapsed => {
        if (hasElapsed && !isCancelled) callback();
      });
      return () => {
        isCancelled = true;
        nativeScheduler.cancelTimer(timerId);
      };
    },
  };
}
