import type { Scheduler, Unsubscribe } from '@device/types';

export type Timer = {
  /** Replaces the pending run, if there is one. */
  start(delayMs: number): void;
  cancel(): void;
};

export function createTimer(scheduler: Scheduler, callback: () => void): Timer {
  let cancelRun: Unsubscribe | undefined;
  return {
    start(delayMs) {
      cancelRun?.();
      cancelRun = scheduler.scheduleCallback(Math.round(delayMs), callback);
    },
    cancel: () => cancelRun?.(),
  };
}
