import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhone } from './formatPhone';

test.each([
  ['+525512345678', '+52 55 1234 5678'],
  ['+12025550172', '+1 202 555 0172'],
  ['+4402079460000', '+4402079460000'],
  ['911', '911'],
  [null, null],
])('formats %j as %j', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test('adds only spaces', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\+?\d{2,15}$/), phone => {
      expect(formatPhone(phone).replaceAll(' ', '')).toBe(phone);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
