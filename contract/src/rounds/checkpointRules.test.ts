import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../core/durations';
import { calculateDistanceMeters } from '../core/geo';
import { listReachedCheckpointIndexes, selectScheduledRound } from './checkpointRules';

const buildCheckpoint = (step, usesQrLabel = false) => ({
  lat: 19.4 + step * 0.0002,
  lng: -99.1,
  radiusM: 30,
  usesQrLabel,
});

test('checks off the end of a loop only after its predecessor', () => {
  const checkpoints = [0, 10, 20, 0].map(step => buildCheckpoint(step));
  expect(listReachedCheckpointIndexes(checkpoints, [], checkpoints[0])).toEqual([0]);
  expect(listReachedCheckpointIndexes(checkpoints, [0], checkpoints[0])).toEqual([]);
  expect(listReachedCheckpointIndexes(checkpoints, [0], checkpoints[2])).toEqual([2]);
  expect(listReachedCheckpointIndexes(checkpoints, [0, 2], checkpoints[0])).toEqual([3]);
});

test('never checks off a QR checkpoint by position', () => {
  const checkpoint = buildCheckpoint(0, true);
  expect(listReachedCheckpointIndexes([checkpoint], [], checkpoint)).toEqual([]);
});

test('walking any route in order checks off each checkpoint once, within its radius', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 12 }), { maxLength: 20 }), steps => {
      const checkpoints = steps.map(step => buildCheckpoint(step));
      const visitedIndexes = [];
      for (const position of checkpoints) {
        for (const index of listReachedCheckpointIndexes(checkpoints, visitedIndexes, position)) {
          expect(calculateDistanceMeters(checkpoints[index], position)).toBeLessThanOrEqual(30);
          visitedIndexes.push(index);
        }
      }
      expect(visitedIndexes.sort((first, second) => first - second)).toEqual([...steps.keys()]);
    }),
    { seed: 8 },
  );
});

test.each([
  [-16, undefined],
  [-15, 0],
  [29, 0],
  [50, 1],
  [120, undefined],
])(
  'a start %i minutes after the first of two hourly rounds selects index %s',
  (minutes, expectedIndex) => {
    const rounds = [0, 60].map(start => ({
      scheduledAt: new Date(start * MINUTE_MS),
      deadlineAt: new Date((start + 60) * MINUTE_MS),
    }));
    expect(selectScheduledRound(rounds, minutes * MINUTE_MS)).toBe(rounds[expectedIndex]);
  },
);
