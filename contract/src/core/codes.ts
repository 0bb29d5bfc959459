/** No 0, O, 1 or I. Its 32 characters divide 256, so a random byte maps to one without bias. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export type RandomBytesSource = (byteCount: number) => Uint8Array;

export function generateCode(length: number, getRandomBytes: RandomBytesSource): string {
  return Array.from(
    getRandomBytes(length),
    byte => CODE_ALPHABET[byte % CODE_ALPHABET.length],
  ).join('');
}

/** Drops the letter case and the separators that people type or paste. */
export function normalizeCode(text: string): string {
  return text.replace(/[\s._\u200b\u2010-\u2015-]/g, '').toUpperCase();
}

export function isValidCode(code: string, length: number): boolean {
  return code.length === length && [...code].every(character => CODE_ALPHABET.includes(character));
}

/** Splits a code into two halves for reading aloud. */
export function formatCode(code: string): string {
  const halfLength = Math.ceil(code.length / 2);
  return `${code.slice(0, halfLength)} ${code.slice(halfLength)}`;
}
