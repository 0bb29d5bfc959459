import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeWiegandNumber, findDenialReason, normalizePlate } from './accessRules';

const options = { seed: 20_270_301 };
const timeMs = Date.parse('2027-03-01T18:00:00Z');
const validGrant = {
  status: 'active',
  validFrom: null,
  validTo: null,
  intervals: null,
  isMemberActive: true,
  isDenylisted: false,
};
const violationsByPrecedence = [
  ['revoked', { status: 'revoked' }],
  ['denylisted', { isDenylisted: true }],
  ['member_inactive', { isMemberActive: false }],
  ['already_used', { status: 'used' }],
  ['expired', { validTo: new Date(timeMs - 1) }],
  ['not_yet_valid', { validFrom: new Date(timeMs + 1).toISOString() }],
  ['outside_schedule', { intervals: [] }],
  ['access_point_not_allowed', { isAccessPointAllowed: false }],
];

test('reports the violation with the highest precedence', () => {
  fc.assert(
    fc.property(fc.subarray(violationsByPrecedence), violations => {
      const grant = violations.reduceRight(
        (result, [, change]) => ({ ...result, ...change }),
        validGrant,
      );
      expect(findDenialReason(grant, timeMs)).toBe(violations[0]?.[0] ?? null);
    }),
    options,
  );
});

test('encodes a Wiegand pair so that both fields can be recovered', () => {
  fc.assert(
    fc.property(fc.nat(65_535), fc.nat(65_535), (facilityCode, cardNumber) => {
      const bits = BigInt(encodeWiegandNumber({ facilityCode, cardNumber }));
      expect([Number(bits >> 16n), Number(bits & 0xffffn)]).toEqual([facilityCode, cardNumber]);
    }),
    options,
  );
});

test('normalizes a plate regardless of letter case and separators', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[A-Z0-9]{1,9}$/),
      fc.constantFrom(' ', '-', '.', '–'),
      (plate, separator) => {
        expect(normalizePlate([...plate.toLowerCase()].join(separator))).toBe(plate);
      },
    ),
    options,
  );
});
