const EXCERPT_LENGTH = 160;

/** The start of `text` on one line, at most `EXCERPT_LENGTH` code points long. */
export function createExcerpt(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.length > EXCERPT_LENGTH
    ? `${characters.slice(0, EXCERPT_LENGTH - 1).join('')}…`
    : characters.join('');
}
