import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAmount, parseCents, serializeCents, splitByShare, sumIntegers } from './money';

test('serializes and parses any number of cents without loss', () => {
  fc.assert(
    fc.property(fc.bigInt(), cents => {
      expect(serializeCents(cents)).toMatch(/^-?\d+\.\d\d$/);
      expect(parseCents(serializeCents(cents))).toBe(cents);
    }),
    { seed: 1 },
  );
});

test.each([
  ['-60.00', '−60.00'],
  ['-250.00', '−250.00'],
  ['-1250.50', '−1,250.50'],
  ['9999999999.99', '9,999,999,999.99'],
])('formats %s as %s', (amount, expected) => {
  expect(formatAmount(amount)).toBe(expected);
});

test('splits 100.00 over three equal shares as 33.34, 33.33 and 33.33', () => {
  expect(splitByShare(10000n, ['1', '1.0', '1.000000'])).toEqual([3334n, 3333n, 3333n]);
});

test('any split sums to its total, and each part is within a cent of its exact value', () => {
  const positiveInteger = fc.bigInt({ min: 1n, max: 10n ** 12n - 1n });
  fc.assert(
    fc.property(
      positiveInteger,
      fc.array(positiveInteger, { minLength: 1, maxLength: 200, size: 'max' }),
      (totalCents, weights) => {
        const shares = weights.map(weight =>
          String(weight)
            .padStart(7, '0')
            .replace(/\d{6}$/, '.$&'),
        );
        const parts = splitByShare(totalCents, shares);
        expect(sumIntegers(parts)).toBe(totalCents);
        const totalWeight = sumIntegers(weights);
        const excesses = parts.map(
          (part, index) => part - (totalCents * weights[index]) / totalWeight,
        );
        expect(excesses.filter(excess => excess !== 0n && excess !== 1n)).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
