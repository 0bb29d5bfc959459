import { createRedactor, REDACTION_MARK, type Identifiers } from '../../../utils/createRedactor';

export const IDENTIFIER_FIELDS = ['fullName', 'email', 'phone'] as const;

export type IdentifierHistory = {
  memberId: string;
  /** Oldest first. */
  former: (Identifiers & { replacedAt: Date })[];
  current: Identifiers;
};

/** A text can refer to a member only by the identifiers that they had when it was written. */
export function getIdentifiersAt({ former, current }: IdentifierHistory, at: Date): Identifiers {
  return former.find(({ replacedAt }) => replacedAt >= at) ?? current;
}

/** Whether all of `text` is one of `identifiers`, whatever its letter case, accents or separators. */
export function matchesIdentifier(text: string | null, identifiers: Identifiers): boolean {
  return text !== null && createRedactor(identifiers)(text) === REDACTION_MARK;
}

/** Omits each identifier that one of `others` also has, such as a household's phone number. */
export function omitSharedIdentifiers(
  { fullName, email, phone }: Identifiers,
  others: readonly Identifiers[],
): Identifiers {
  const omitIfShared = (value: string | null): string | null =>
    others.some(other => matchesIdentifier(value, other)) ? null : value;
  return {
    fullName: omitIfShared(fullName),
    email: omitIfShared(email),
    phone: omitIfShared(phone),
  };
}
