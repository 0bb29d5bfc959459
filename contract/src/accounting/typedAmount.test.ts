import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listFieldErrors } from '../core/problem';
import { serializeCents } from './money';
import { typedAmountSchema } from './typedAmount';

const listErrors = text =>
  listFieldErrors(typedAmountSchema.safeParse(text).error?.issues ?? [], text);

test.each([
  '1250.5',
  '1,250.50',
  '1.250,50',
  '$ 1250,50',
  '1 250,5 €',
  'MXN 1250.50',
  'MX$01250.50',
])('reads %s as 1250.50', text => {
  expect(typedAmountSchema.parse(text)).toBe('1250.50');
});

test.each([
  ['1250', '1250.00'],
  ['1250.', '1250.00'],
  ['.5', '0.50'],
  ['1,250,000', '1250000.00'],
])('reads %s as %s', (text, expected) => {
  expect(typedAmountSchema.parse(text)).toBe(expected);
});

test.each(['1,250', '1.250', '$1,250'])('offers both readings of %s', text => {
  expect(listErrors(text)).toEqual([
    {
      path: '',
      code: 'ambiguous_amount',
      params: { integerReading: '1250.00', decimalReading: '1.25' },
    },
  ]);
});

test.each([
  '0',
  '0,00',
  '-5',
  '1e3',
  '5k',
  '5 mil',
  '1,25,0',
  '1,250,50',
  '1250.505',
  '$',
  '.',
  '10000000000',
])('rejects %s', text => {
  expect(listErrors(text)).toEqual([{ path: '', code: 'invalid_amount' }]);
});

test('reads any amount in the number format of several locales', () => {
  fc.assert(
    fc.property(
      fc.bigInt({ min: 1n, max: 10n ** 12n - 1n }),
      fc.constantFrom('en-US', 'es-MX', 'es-ES', 'fr-FR', 'de-DE'),
      (cents, locale) => {
        const amount = serializeCents(cents);
        const text = Number(amount).toLocaleString(locale, { minimumFractionDigits: 2 });
        expect(typedAmountSchema.parse(text)).toBe(amount);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('returns a valid amount or one error for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0159.,' $-eM") }), text => {
      const result = typedAmountSchema.safeParse(text);
      if (result.success) expect(result.data).toMatch(/^(0|[1-9]\d*)\.\d\d$/);
      else expect(result.error.issues).toHaveLength(1);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
