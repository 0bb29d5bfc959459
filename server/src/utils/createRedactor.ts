/** One character, so that a redacted text never outgrows its column. */
export const REDACTION_MARK = '…';
/** A shorter number is an extension, which is indistinguishable from a quantity. */
const PHONE_MINIMUM_DIGIT_COUNT = 7;
const NATIONAL_DIGIT_COUNT = 9;
const PHONE_SEPARATORS = '[ ().-]{0,3}';
/** Omits the letters of uncased scripts, several of which have no spaces between words. */
const WORD_CHARACTER = '[\\p{Ll}\\p{Lu}\\p{M}\\p{N}]';

export type Identifiers = Record<'email' | 'fullName' | 'phone', string | null>;

/** Matches `text` in decomposed form, with or without diacritics. */
function buildTextPattern(text: string): string {
  return [...text.normalize('NFD').replace(/\p{M}/gu, '').trim().replace(/ +/g, ' ')]
    .map(character =>
      character === ' ' ? '\\s+' : `\\u{${character.codePointAt(0)?.toString(16)}}\\p{M}*`,
    )
    .join('');
}

/** Matches `phone` with any separators, and with or without its leading country code. */
function buildPhonePattern(phone: string): string {
  const digits = [...phone.replace(/\D/g, '')];
  if (digits.length < PHONE_MINIMUM_DIGIT_COUNT) return '';
  const prefix = digits
    .slice(0, -NATIONAL_DIGIT_COUNT)
    .map(digit => `(?:${digit}${PHONE_SEPARATORS})?`)
    .join('');
  return `\\(?\\+?${prefix}${digits.slice(-NATIONAL_DIGIT_COUNT).join(PHONE_SEPARATORS)}`;
}

/** Returns a function that removes the identifiers from a text, where they stand as whole words. */
export function createRedactor({ email, fullName, phone }: Identifiers): (text: string) => string {
  const patterns = [
    buildTextPattern(email ?? ''),
    buildTextPattern(fullName ?? ''),
    buildPhonePattern(phone ?? ''),
  ].filter(Boolean);
  if (patterns.length === 0) return text => text;
  const expression = new RegExp(
    `(?<!${WORD_CHARACTER})(?:${patterns.join('|')})(?!${WORD_CHARACTER})`,
    'giu',
  );
  return text => text.normalize('NFD').replace(expression, REDACTION_MARK).normalize();
}
