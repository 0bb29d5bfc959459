import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** `CHROMIUM_PATH`, or the first match on `PATH`. Undefined selects Playwright's own download. */
export function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  return (
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name => directories.map(directory => join(directory, name))).find(
      existsSync,
    )
  );
}
