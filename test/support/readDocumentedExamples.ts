import { readFileSync } from 'node:fs';

/** The contents of the Markdown file's code blocks in `language`. */
export function readDocumentedExamples(path, language) {
  const blocks = readFileSync(path, 'utf8').matchAll(/^```(\w+)\n(.*?)^```$/gms);
  return [...blocks].filter(block => block[1] === language).map(block => block[2]);
}
