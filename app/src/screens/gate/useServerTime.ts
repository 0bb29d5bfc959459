import { useCurrentTime } from '@hooks/useCurrentTime';
import { useAppSelector } from '@store/useAppSelector';

/** The time in milliseconds, corrected for the device's clock error and updated every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  return useCurrentTime(intervalMs) + useAppSelector(state => state.gate.cache?.clockOffsetMs ?? 0);
}
