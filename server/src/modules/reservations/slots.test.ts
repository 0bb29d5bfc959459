import { calculateOpenMinutes, HOUR_MS, MINUTE_MS } from '@gatefold/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, formatLocalDateTime } from '../../utils/calendar';
import { assertBookable } from './reservationRules';
import { findCalendarDates, listSlots } from './slots';

const PROPERTY_OPTIONS = { seed: 20270328, numRuns: 300 };
const ALL_DAY = { openTime: '00:00', closeTime: '00:00', slotMinutes: 60 };

// Lord Howe shifts by 30 minutes, Santiago at midnight, and Kathmandu never.
const OFFSET_CHANGES = [
  ['Europe/Berlin', '2027-03-28'],
  ['Europe/Berlin', '2027-10-31'],
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['America/Santiago', '2027-04-04'],
  ['America/Santiago', '2027-09-05'],
  ['Asia/Kathmandu', '2027-03-28'],
];

const dayArbitrary = fc
  .tuple(fc.constantFrom(...OFFSET_CHANGES), fc.integer({ min: -1, max: 1 }))
  .map(([[timeZone, date], dayOffset]) => ({ timeZone, date: addDays(date, dayOffset) }));

const timeArbitrary = fc
  .tuple(fc.oneof(fc.nat(3), fc.nat(23)), fc.constantFrom('00', '15', '30'))
  .map(([hour, minute]) => `${String(hour).padStart(2, '0')}:${minute}`);

const hoursArbitrary = fc
  .record({
    openTime: timeArbitrary,
    closeTime: fc.option(timeArbitrary),
    slotMinutes: fc.constantFrom(30, 45, 60, 90, 120, 240, 1440),
  })
  .map(hours => ({ ...hours, closeTime: hours.closeTime ?? hours.openTime }))
  .filter(hours => hours.slotMinutes <= calculateOpenMinutes(hours));

const formatTime = (instant, timeZone) => formatLocalDateTime(instant, timeZone).slice(11, 16);

const listStartTimes = (hours, date, timeZone = 'Europe/Berlin') =>
  listSlots(hours, date, timeZone).map(slot => formatTime(slot.start, timeZone));

test.each([
  ['2027-03-27', 24],
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('%s has %i hourly slots in Europe/Berlin', (date, slotCount) => {
  const durations = listSlots(ALL_DAY, date, 'Europe/Berlin').map(slot => slot.end - slot.start);
  expect(durations).toEqual(Array(slotCount).fill(HOUR_MS));
});

test.each(['2027-03-28', '2027-10-31'])('long slots keep their wall-clock times on %s', date => {
  const startTimes = listStartTimes({ ...ALL_DAY, slotMinutes: 360 }, date);
  expect(startTimes).toEqual(['00:00', '06:00', '12:00', '18:00']);
  expect(listStartTimes({ ...ALL_DAY, slotMinutes: 1440 }, date)).toEqual(['00:00']);
});

test('omits a last slot that would end after closeTime', () => {
  const hours = { openTime: '09:00', closeTime: '13:00', slotMinutes: 90 };
  expect(listStartTimes(hours, '2027-05-01')).toEqual(['09:00', '10:30']);
});

test('slots are adjacent and nonempty, and end before the next date starts', () => {
  fc.assert(
    fc.property(hoursArbitrary, dayArbitrary, (hours, { date, timeZone }) => {
      const slots = listSlots(hours, date, timeZone);
      const nextStart = listSlots(hours, addDays(date, 1), timeZone)[0]?.start ?? Infinity;
      expect(slots.slice(1).map(slot => slot.start)).toEqual(
        slots.slice(0, -1).map(slot => slot.end),
      );
      expect(slots.filter(slot => slot.start >= slot.end || slot.end > nextStart)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an offset change alters the length of at most three slots', () => {
  fc.assert(
    fc.property(hoursArbitrary, dayArbitrary, (hours, { date, timeZone }) => {
      const alteredSlots = listSlots(hours, date, timeZone).filter(
        slot => slot.end - slot.start !== hours.slotMinutes * MINUTE_MS,
      );
      expect(alteredSlots.length).toBeLessThanOrEqual(timeZone === 'Asia/Kathmandu' ? 0 : 3);
    }),
    PROPERTY_OPTIONS,
  );
});

test('adjacent slots are bookable on their date, and not when shifted by a minute', () => {
  fc.assert(
    fc.property(hoursArbitrary, dayArbitrary, fc.nat(5), fc.nat(50), (hours, day, index, count) => {
      const { date, timeZone } = day;
      const slots = listSlots(hours, date, timeZone).slice(index, index + count + 1);
      fc.pre(slots.length > 0);
      const area = { ...hours, capacity: 1, weekdays: [1, 2, 3, 4, 5, 6, 7], closures: [] };
      const request = { start: slots[0].start, end: slots.at(-1).end, guests: 1 };
      const shiftedRequest = { ...request, start: new Date(+request.start + MINUTE_MS) };

      expect(findCalendarDates(hours, request, timeZone)).toEqual([date]);
      expect(() => assertBookable(area, request, new Date(0), timeZone)).not.toThrow();
      expect(() => assertBookable(area, shiftedRequest, new Date(0), timeZone)).toThrow('align');
    }),
    PROPERTY_OPTIONS,
  );
});
