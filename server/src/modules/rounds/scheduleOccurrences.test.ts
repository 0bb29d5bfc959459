import { expect, test } from 'vitest';
import { listOccurrences } from './scheduleOccurrences';

function listStartTimes(schedule, from, to) {
  return listOccurrences(
    { weekdays: [1, 2, 3, 4, 5, 6, 7], allowanceMinutes: 30, ...schedule },
    'America/New_York',
    new Date(from),
    new Date(to),
  ).map(({ scheduledAt }) => scheduledAt.toISOString().slice(0, 16));
}

test('keeps the local start time across a daylight-saving change', () => {
  expect(listStartTimes({ startTimes: ['08:00'] }, '2027-03-13', '2027-03-15')).toEqual([
    '2027-03-13T13:00',
    '2027-03-14T12:00',
  ]);
});

test('moves a skipped start time forward and merges it with an equal one', () => {
  expect(listStartTimes({ startTimes: ['02:30', '03:30'] }, '2027-03-14', '2027-03-15')).toEqual([
    '2027-03-14T07:30',
  ]);
});

test('lists a repeated local time once', () => {
  expect(listStartTimes({ startTimes: ['01:30'] }, '2027-11-07', '2027-11-08')).toHaveLength(1);
});

test('selects weekdays by the local date', () => {
  expect(
    listStartTimes({ weekdays: [1], startTimes: ['23:00'] }, '2027-03-01', '2027-03-08'),
  ).toEqual(['2027-03-02T04:00']);
});
