import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { containsText } from '../queries';
import { parseSearch, requiresWordStart, SEPARATOR_PATTERN, splitTokens } from './searchTerms';

export type SearchColumns = {
  /** Names and sentences. A search word matches at the start of any of their words. */
  texts?: readonly string[];
  /** Unit labels, plates and codes. They match anywhere and ignore separators: "a3" finds "A-3". */
  identifiers?: readonly string[];
};

type Condition = RawBuilder<SqlBool>;

const SEPARATOR_LITERAL = sql.raw(`'${SEPARATOR_PATTERN.source.replaceAll('\\', '\\\\')}'`);

function joinConditions(conditions: Condition[], operator: 'and' | 'or'): Condition {
  return sql`(${sql.join(conditions, sql.raw(` ${operator} `))})`;
}

/** The first two tests decide most rows, at a fraction of the cost of the regular expression. */
function matchNormalized(
  column: string,
  parts: readonly string[],
  separator: '' | ' ',
  normalizedText: string,
): Condition {
  const value = sql.ref(column);
  const normalizedValue = sql`regexp_replace(${value}, ${SEPARATOR_LITERAL}, ${sql.lit(separator)})`;
  const pattern = `%${normalizedText}%`;
  return sql`(${value} like ${`%${parts.join('%')}%`}
    and (concat(' ', ${value}) like ${pattern} or concat(' ', ${normalizedValue}) like ${pattern}))`;
}

function matchText(column: string, word: string): Condition {
  const tokens = splitTokens(word);
  if (!tokens[0]) return containsText(column, word);
  const boundary = requiresWordStart(tokens[0]) ? ' ' : '';
  return matchNormalized(column, tokens, ' ', boundary + tokens.join(' '));
}

function matchIdentifier(column: string, text: string): Condition {
  const identifier = splitTokens(text).join('');
  return identifier
    ? matchNormalized(column, [...identifier], '', identifier)
    : containsText(column, text);
}

/** Matches the rows that have every word of `search`, in any order and in any of the columns. */
export function matchesSearch(
  { texts = [], identifiers = [] }: SearchColumns,
  search: string,
): Condition {
  const wordConditions = parseSearch(search).map(({ text, identifier }) =>
    joinConditions(
      [
        ...texts.map(column => matchText(column, text)),
        ...identifiers.map(column => matchIdentifier(column, identifier)),
      ],
      'or',
    ),
  );
  return joinConditions(wordConditions, 'and');
}
