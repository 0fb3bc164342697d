import type { BackupFile, KeyValueStore } from '@belfry/app/src/ports/Storage';

export class MemoryStore implements KeyValueStore {
  readonly entries = new Map<string, string>();

  getAllKeys(): Promise<string[]> {
    return Promise.resolve([...this.entries.keys()]);
  }

  multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return Promise.resolve(keys.map((key) => [key, this.entries.get(key) ?? null]));
  }

  multiSet(entries: [string, string][]): Promise<void> {
    for (const [key, text] of entries) this.entries.set(key, text);
    return Promise.resolve();
  }

  multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.entries.delete(key);
    return Promise.resolve();
  }
}

export class MemoryBackup implements BackupFile {
  text: string | null = null;

  read(): Promise<string | null> {
    return Promise.resolve(this.text);
  }

  write(text: string): Promise<void> {
    this.text = text;
    return Promise.resolve();
  }
}
