import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { formatLocalDateTime, getZonedInstant } from './calendar';

test('cached offsets give the local time that Luxon gives, in both directions', () => {
  const zones = fc.constantFrom('America/Tijuana', 'Europe/Berlin', 'Australia/Lord_Howe');
  // These weeks hold a daylight-saving change of each zone.
  const times = fc.integer({ min: Date.UTC(2027, 2, 13), max: Date.UTC(2027, 3, 5) });
  fc.assert(
    fc.property(times, zones, (timeMs, zone) => {
      const expected = DateTime.fromMillis(timeMs, { zone }).toFormat('yyyy-MM-dd HH:mm:ss');
      expect(formatLocalDateTime(new Date(timeMs), zone)).toBe(expected);
      const instant = getZonedInstant(expected.slice(0, 10), expected.slice(11), zone);
      expect(formatLocalDateTime(instant, zone)).toBe(expected);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['2027-03-28', '2027-03-28T01:30:00.000Z'],
  ['2027-10-31', '2027-10-31T00:30:00.000Z'],
])('resolves the skipped or repeated 02:30 of %s in Berlin', (date, expected) => {
  expect(getZonedInstant(date, '02:30', 'Europe/Berlin').toISOString()).toBe(expected);
});
