import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertToInstant, convertToLocalDateTime } from './dates';

test('converts a local time that exists to an instant with that local time', () => {
  const timeZones = fc.constantFrom(
    'America/Tijuana',
    'Europe/Berlin',
    'Asia/Kathmandu',
    'Pacific/Auckland',
  );
  fc.assert(
    fc.property(
      fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) }),
      timeZones,
      (timeMs, timeZone) => {
        const local = convertToLocalDateTime(timeMs, timeZone);
        expect(convertToLocalDateTime(convertToInstant(local, timeZone), timeZone)).toEqual(local);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['2027-03-28', '12:00', '2027-03-28T10:00:00.000Z'],
  ['2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
])('converts %s %s in Berlin across a daylight-saving change', (date, time, expected) => {
  expect(convertToInstant({ date, time }, 'Europe/Berlin')).toBe(expected);
});
