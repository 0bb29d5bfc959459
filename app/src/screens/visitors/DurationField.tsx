import { DAY_MS, HOUR_MS } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ChoiceField } from '@components/inputs';
import { useLocalization } from '@hooks/useLocalization';

export const DEFAULT_DURATION_MS = 2 * HOUR_MS;

const DURATIONS_MS = [
  DEFAULT_DURATION_MS,
  6 * HOUR_MS,
  DAY_MS,
  7 * DAY_MS,
  30 * DAY_MS,
  90 * DAY_MS,
];

export function addDuration(instant: string, durationMs: number): string {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

type DurationFieldProps = {
  label: string;
  start: string;
  end: string;
  onChange(end: string): void;
};

/** Sets `end` to a common duration after `start`, in one tap. */
export function DurationField({ label, start, end, onChange }: DurationFieldProps): ReactElement {
  const { t, formatDuration } = useLocalization();
  const options = DURATIONS_MS.map(value => ({
    value,
    label:
      value < DAY_MS ? formatDuration(value) : t('visitors.dayCount', { count: value / DAY_MS }),
  }));
  return (
    <ChoiceField
      label={label}
      options={options}
      value={Date.parse(end) - Date.parse(start)}
      onChange={durationMs => onChange(addDuration(start, durationMs))}
    />
  );
}
