import { DAY_MS, HOUR_MS, MINUTE_MS } from '@gatefold/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildPositionChanges, isWithinMergeWindow, resolveReportedTime } from './sosRules';

const START_MS = Date.parse('2027-03-01T18:00:00Z');
const getInstant = offsetMs => new Date(START_MS + offsetMs);

test('keeps the newest position in any arrival order', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(HOUR_MS), { minLength: 1 }), agesMs => {
      const alert = { lastLocationAt: null };
      for (const ageMs of agesMs) {
        const report = { lat: ageMs, lng: 0, locatedAt: getInstant(-ageMs) };
        Object.assign(alert, buildPositionChanges(alert.lastLocationAt, report, getInstant(0)));
      }
      expect(alert.lat).toBe(Math.min(...agesMs));
    }),
    { seed: 1 },
  );
});

test("merges by the time between triggers, whatever the offset of the phone's clock", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -60 * DAY_MS, max: 60 * DAY_MS }),
      fc.nat(2 * MINUTE_MS),
      (offsetMs, intervalMs) => {
        const getTriggerTime = timeMs =>
          resolveReportedTime(getInstant(timeMs + offsetMs), getInstant(timeMs));
        const alert = {
          openedAt: getInstant(0),
          lastTriggeredAt: getTriggerTime(0),
          acknowledgedAt: null,
        };
        expect(isWithinMergeWindow(alert, getTriggerTime(intervalMs), getInstant(intervalMs))).toBe(
          intervalMs < MINUTE_MS,
        );
      },
    ),
    { seed: 1 },
  );
});
