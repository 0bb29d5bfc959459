import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { getErrorCode } from '../utils/errors';
import type { FileStorage } from './types';

export async function createLocalFileStorage(directory: string): Promise<FileStorage> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  await access(directory, constants.W_OK);

  return {
    async writeFile(key, content) {
      const path = join(directory, key);
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path, content, { mode: 0o600, flush: true });
    },
    async readFile(key) {
      try {
        return await readFile(join(directory, key));
      } catch (error) {
        if (getErrorCode(error) === 'ENOENT') return null;
        throw error;
      }
    },
    deleteFile: key => rm(join(directory, key), { force: true }),
  };
}
