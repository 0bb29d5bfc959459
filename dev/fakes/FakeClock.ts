import type { Clock } from '@gatefold/server/context';

/** Follows the system clock, plus an offset, until `setTime` stops it. */
export class FakeClock implements Clock {
  private fixedTimeMs: number | undefined;
  private offsetMs = 0;

  now(): Date {
    return new Date((this.fixedTimeMs ?? Date.now()) + this.offsetMs);
  }

  /** With null, the clock follows the system clock again. */
  setTime(time: Date | string | null): void {
    this.fixedTimeMs = time === null ? undefined : new Date(time).getTime();
    this.offsetMs = 0;
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  /** The ISO 8601 instant `offsetMs` from now. */
  getInstant(offsetMs = 0): string {
    return new Date(this.now().getTime() + offsetMs).toISOString();
  }
}
