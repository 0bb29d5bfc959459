import { expect, test } from 'vitest';
import { getDueDate, getNextDueDate, shiftMonth } from './dueDates';

test.each([
  ['2027-02', 31, '2027-02-28'],
  ['2028-02', 30, '2028-02-29'],
  ['2027-04', 31, '2027-04-30'],
  ['2027-12', 5, '2027-12-05'],
])('the due date of %s for day %i is %s', (month, dayOfMonth, expected) => {
  expect(getDueDate(month, dayOfMonth)).toBe(expected);
});

test('the next due date includes the given date and crosses the year', () => {
  expect(getNextDueDate('2027-12-05', 5)).toBe('2027-12-05');
  expect(getNextDueDate('2027-12-06', 5)).toBe('2028-01-05');
  expect(shiftMonth('2027-03', -5)).toBe('2026-10');
});
