import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listPairGroups, listPairTerms, listPrefixGroups, listRecordTerms } from './searchTerms';

/** A small alphabet makes words share their first letters. */
const wordArbitrary = fc.string({
  unit: fc.constantFrom(...'aÁbbn1'),
  minLength: 1,
  maxLength: 14,
});

test('a record has a term of each prefix group of a search that matches it', () => {
  fc.assert(
    fc.property(
      fc.array(wordArbitrary, { minLength: 1, maxLength: 12, size: 'max' }),
      wordArbitrary,
      fc.array(fc.tuple(fc.nat(), fc.nat(), fc.integer({ min: 2, max: 14 })), { minLength: 1 }),
      (words, identifier, selections) => {
        const searchWords = selections.map(([wordIndex, offset, length]) =>
          (
            words[wordIndex % (words.length + 1)] ?? identifier.slice(offset % identifier.length)
          ).slice(0, length),
        );
        const search = searchWords.filter(word => word.length > 1).join(' ');
        const recordTerms = listRecordTerms([words.join(' ')], [identifier]);
        const terms = [...recordTerms, ...listPairTerms(recordTerms)];

        for (const prefixes of [...listPrefixGroups(search), ...listPairGroups(search)])
          expect(terms.some(term => prefixes.some(prefix => term.startsWith(prefix)))).toBe(true);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('a pair is found in either order, and only in a record that has both words', () => {
  const [[pair]] = listPairGroups('GARCÍA maria');
  const listNamePairs = name => listPairTerms(listRecordTerms([name], []));

  expect(listNamePairs('María García Soto')).toContain(pair);
  expect(listNamePairs('María López Soto')).not.toContain(pair);
});

test('a long text has one pair term', () => {
  const text = 'alfa bravo charlie delta echo foxtrot golf';
  expect(listPairTerms(listRecordTerms([text], []))).toHaveLength(1);
});
