import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createNaturalSortKey, expandUnitRange, UNIT_RANGE_LIMIT } from './unitLabels';

test.each([
  ['A-9', 'a-11', ['A-9', 'A-10', 'A-11']],
  ['T2-08', 'T2-10', ['T2-08', 'T2-09', 'T2-10']],
  ['1B', '2B', ['1B', '2B']],
  [' 101', '102 ', ['101', '102']],
])('expands %s to %s', (firstLabel, lastLabel, expected) => {
  expect(expandUnitRange(firstLabel, lastLabel)).toEqual(expected);
});

test.each([
  ['A-1', 'B-9'],
  ['A-9', 'A-1'],
  ['A-1', 'A-1'],
  ['A', 'F'],
  ['1-1', '2-9'],
  ['A-1', 'A-9-1'],
  ['1', '1001'],
  ['9007199254740993', '9007199254740999'],
  ['', ''],
])('rejects the range "%s" to "%s"', (firstLabel, lastLabel) => {
  expect(expandUnitRange(firstLabel, lastLabel)).toBeNull();
});

test('a range has the expected length and is in natural order', () => {
  fc.assert(
    fc.property(
      fc.nat(20_000),
      fc.integer({ min: 2, max: UNIT_RANGE_LIMIT }),
      (firstNumber, labelCount) => {
        const sortKeys = expandUnitRange(
          `A-${firstNumber}`,
          `A-${firstNumber + labelCount - 1}`,
        ).map(createNaturalSortKey);
        expect(new Set(sortKeys).size).toBe(labelCount);
        expect([...sortKeys].sort()).toEqual(sortKeys);
      },
    ),
    { seed: 4 },
  );
});
