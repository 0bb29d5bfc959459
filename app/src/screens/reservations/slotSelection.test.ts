import { expect, test } from 'vitest';
import { toggleSlot } from './slotSelection';

const buildRange = ([startHour, endHour]) => ({
  start: `2027-03-02T${startHour}:00:00.000Z`,
  end: `2027-03-02T${endHour}:00:00.000Z`,
});

const SLOTS = [10, 11, 12, 13, 14, 15].map(hour => ({
  ...buildRange([hour, hour + 1]),
  available: hour !== 14,
}));

test.each([
  ['starts a selection', undefined, 11, [11, 12]],
  ['extends it forward', [10, 11], 12, [10, 13]],
  ['extends it backward', [12, 13], 11, [11, 13]],
  ['clears a single slot', [11, 12], 11, undefined],
  ['removes the first slot', [10, 13], 10, [11, 13]],
  ['removes the last slot', [10, 13], 12, [10, 12]],
  ['ends at an inner slot', [10, 13], 11, [10, 12]],
  ['restarts beyond a taken slot', [13, 14], 15, [15, 16]],
  ['restarts beyond maxSlotCount', [10, 11], 13, [13, 14]],
])('toggleSlot %s', (_title, hours, pressedHour, expectedHours) => {
  const slot = buildRange([pressedHour, pressedHour + 1]);
  expect(toggleSlot(SLOTS, hours && buildRange(hours), slot, 3)).toEqual(
    expectedHours && buildRange(expectedHours),
  );
});
