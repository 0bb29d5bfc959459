/** The start of `text` on one line, at most `maximumLength` code points long. */
export function createExcerpt(text: string, maximumLength = 160): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.length > maximumLength
    ? `${characters.slice(0, maximumLength - 1).join('')}…`
    : characters.join('');
}
