import type { FileStorage } from '@gatefold/server/gateways/types';

export class InMemoryFileStorage implements FileStorage {
  readonly files = new Map<string, Buffer>();

  async writeFile(key: string, content: Buffer): Promise<void> {
    this.files.set(key, content);
  }

  async readFile(key: string): Promise<Buffer | null> {
    return this.files.get(key) ?? null;
  }

  async deleteFile(key: string): Promise<void> {
    this.files.delete(key);
  }
}
