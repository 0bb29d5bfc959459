import {
  calculateDistanceMeters,
  SECOND_MS,
  type CheckpointVisitFlag,
  type Coordinates,
} from '@gatefold/contract';

/** 108 km/h, which allows for a round in a vehicle. */
const MAXIMUM_SPEED_M_PER_S = 30;

export type TimedPosition = Coordinates & { at: Date; accuracyM: number };

function isSpeedImpossible(first: TimedPosition, second: TimedPosition): boolean {
  const minimumDistanceM =
    calculateDistanceMeters(first, second) - first.accuracyM - second.accuracyM;
  const elapsedSeconds = Math.max(
    1,
    Math.abs(second.at.getTime() - first.at.getTime()) / SECOND_MS,
  );
  return minimumDistanceM / elapsedSeconds > MAXIMUM_SPEED_M_PER_S;
}

/** `otherVisits` is ordered by time, and can include later visits when uploads arrive out of order. */
export function listVisitFlags(
  visit: TimedPosition & { isMocked?: boolean },
  radiusM: number,
  otherVisits: readonly TimedPosition[],
): CheckpointVisitFlag[] {
  const adjacentVisits = [
    otherVisits.filter(({ at }) => at <= visit.at).at(-1),
    otherVisits.find(({ at }) => at > visit.at),
  ];
  const flags: CheckpointVisitFlag[] = [];
  if (visit.isMocked) flags.push('mocked_position');
  if (visit.accuracyM > radiusM) flags.push('low_accuracy');
  if (adjacentVisits.some(other => other && isSpeedImpossible(other, visit)))
    flags.push('impossible_speed');
  return flags;
}
