import { foldText } from '@gatefold/contract';

// Stored terms depend on this file. A change to them needs a migration that rebuilds the index.

/** The same in JavaScript, MySQL and MariaDB. A combining mark belongs to the character before it. */
export const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}][^\p{L}\p{N}]*/u;

const TERM_LENGTH_LIMIT = 12;
const IDENTIFIER_MARK = '#';
const PAIR_MARK = '+';

/** A record with more stems has `ANY_PAIR_TERM` in place of its pairs, which grow quadratically. */
const PAIRED_STEM_LIMIT = 6;
const ANY_PAIR_TERM = '*';

/** The collation equates these letters, and Unicode does not decompose them. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', ς: 'σ' };

export function splitTokens(text: string): string[] {
  return text.split(SEPARATOR_PATTERN).filter(Boolean);
}

/** Keeps the letters and digits of `text`, in lowercase and without accents. */
export function compactText(text: string): string {
  return foldText(splitTokens(text).join('').normalize('NFKC')).replace(
    /[^a-z\d]/gu,
    character => BASE_LETTERS[character] ?? character.replace(/[^\p{L}\p{N}]/u, ''),
  );
}

/** Numbers, codes and scripts without spaces also match in the middle of a token. */
export function requiresWordStart(token: string): boolean {
  return /^[a-z]+$/.test(compactText(token));
}

function truncateTerm(term: string): string {
  return term.length > TERM_LENGTH_LIMIT ? [...term].slice(0, TERM_LENGTH_LIMIT).join('') : term;
}

function listSuffixes(text: string): string[] {
  return [...compactText(text)].map((_, index, characters) =>
    characters.slice(index, index + TERM_LENGTH_LIMIT).join(''),
  );
}

/** The distinct terms of a record. A search word that matches it is the prefix of one of them. */
export function listRecordTerms(
  texts: readonly string[],
  identifiers: readonly string[],
): string[] {
  const textTerms = texts
    .flatMap(splitTokens)
    .flatMap(token => (requiresWordStart(token) ? compactText(token) : listSuffixes(token)));
  const identifierTerms = identifiers.flatMap(listSuffixes).map(term => IDENTIFIER_MARK + term);
  return [...new Set([...textTerms, ...identifierTerms].map(truncateTerm))];
}

/** The first four letters of each term that starts with as many. */
function listStems(terms: readonly string[]): string[] {
  const stems = terms.flatMap(term => /^[a-z]{4}/.exec(term.replace(IDENTIFIER_MARK, '')) ?? []);
  return [...new Set(stems)];
}

function listStemPairs(stems: readonly string[]): string[] {
  return stems.flatMap(first =>
    stems.filter(second => first < second).map(second => PAIR_MARK + first + second),
  );
}

/** A term for each two words of a record, because a full name is rarer than any of its words. */
export function listPairTerms(recordTerms: readonly string[]): string[] {
  const stems = listStems(recordTerms);
  return stems.length > PAIRED_STEM_LIMIT ? [ANY_PAIR_TERM] : listStemPairs(stems);
}

/** A record must have `text` in one of its texts, or `identifier` in one of its identifiers. */
type SearchWord = { text: string; identifier: string };

export function parseSearch(search: string): SearchWord[] {
  // A single character counts only with its neighbors, so that "A 3" does not find the unit A-13.
  return [...new Set(search.split(' '))].map(text => ({
    text,
    identifier: text.length > 1 ? text : search,
  }));
}

/** For each token of `search`, the prefixes of which a matching record has at least one as a term. */
export function listPrefixGroups(search: string): string[][] {
  return parseSearch(search).flatMap(({ text, identifier }) =>
    splitTokens(text)
      .map(compactText)
      .filter(Boolean)
      .map(token => [token, IDENTIFIER_MARK + compactText(identifier)].map(truncateTerm)),
  );
}

/** `listPrefixGroups` for the terms of `listPairTerms`. It has one group, or none for a single word. */
export function listPairGroups(search: string): string[][] {
  const stems = listStems(splitTokens(search).map(compactText)).slice(0, 2);
  return listStemPairs(stems).map(pair => [pair, ANY_PAIR_TERM]);
}
