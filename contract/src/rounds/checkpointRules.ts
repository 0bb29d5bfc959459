import { HOUR_MS, MINUTE_MS } from '../core/durations';
import { calculateDistanceMeters, type Coordinates } from '../core/geo';
import type { Checkpoint } from './roundRoute.schemas';

/** A run that starts at most this long before a scheduled round counts as that round. */
export const ROUND_EARLY_START_MS = 15 * MINUTE_MS;
export const UNSCHEDULED_ROUND_ALLOWANCE_MS = 2 * HOUR_MS;

/** The round that a run counts as: of those that are open at `startedAtMs`, the one that starts nearest to it. */
export function selectScheduledRound<
  Round extends Record<'scheduledAt' | 'deadlineAt', Date | string>,
>(rounds: readonly Round[], startedAtMs: number): Round | undefined {
  const getOffsetMs = (instant: Date | string): number => new Date(instant).getTime() - startedAtMs;
  return rounds
    .filter(
      round =>
        getOffsetMs(round.scheduledAt) <= ROUND_EARLY_START_MS && getOffsetMs(round.deadlineAt) > 0,
    )
    .sort(
      (first, second) =>
        Math.abs(getOffsetMs(first.scheduledAt)) - Math.abs(getOffsetMs(second.scheduledAt)),
    )[0];
}

export function isWithinRadius(
  center: Coordinates & { radiusM: number },
  position: Coordinates,
): boolean {
  return calculateDistanceMeters(center, position) <= center.radiusM;
}

/** Includes `runId`, so that a stored `labelProof` is of no use in another run. */
export function buildLabelProofInput(runId: string, labelText: string): string {
  return `${runId}:${labelText}`;
}

/**
 * The unvisited GPS checkpoints that `position` checks off. One that overlaps an earlier checkpoint
 * requires a visit to its predecessor, so that the end of a loop is not checked off at its start.
 */
export function listReachedCheckpointIndexes(
  checkpoints: readonly Checkpoint[],
  visitedIndexes: readonly number[],
  position: Coordinates,
): number[] {
  const reachedIndexes: number[] = [];
  const isVisited = (index: number): boolean =>
    visitedIndexes.includes(index) || reachedIndexes.includes(index);
  let overlapsEarlierCheckpoint = false;

  checkpoints.forEach((checkpoint, index) => {
    if (checkpoint.usesQrLabel || !isWithinRadius(checkpoint, position)) return;
    if (!isVisited(index) && (!overlapsEarlierCheckpoint || isVisited(index - 1)))
      reachedIndexes.push(index);
    overlapsEarlierCheckpoint = true;
  });
  return reachedIndexes;
}
