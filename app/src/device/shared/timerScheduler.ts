import type { Scheduler } from '../types';

export const timerScheduler: Scheduler = {
  scheduleCallback(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
