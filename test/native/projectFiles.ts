import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../app');

// Every path parameter and result is relative to app/.

export function readAppFile(filePath: string): string {
  return readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8');
}

export function listAppFiles(directory: string): string[] {
  return readdirSync(path.join(APP_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .map(filePath => path.posix.join(directory, ...filePath.split(path.sep)))
    .filter(filePath => statSync(path.join(APP_DIRECTORY, filePath)).isFile());
}

export function listMissingPaths(baseDirectory: string, filePaths: string[]): string[] {
  return filePaths.filter(
    filePath => !existsSync(path.join(APP_DIRECTORY, baseDirectory, filePath)),
  );
}

/** Returns the distinct values of the first capture group. Throws on none, so no test passes vacuously. */
export function extractMatches(text: string, pattern: RegExp): string[] {
  const matches = [...text.matchAll(pattern)].map(match => match[1] ?? '');
  if (matches.length === 0) throw new Error(`pattern (${pattern.source}) has no match`);
  return [...new Set(matches)].sort();
}
