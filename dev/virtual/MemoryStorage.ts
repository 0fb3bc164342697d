import type { BackupFile, KeyValueStore } from '@belfry/app/src/ports/Storage';

export type WriteKind = 'set' | 'remove' | 'backup';

/** Carries out the writes of the store and the backup file in order, or refuses or stalls them. */
export class Disk {
  bytesWritten = 0;
  refuses: (kind: WriteKind) => boolean = () => false;
  private writesUntilStall = Infinity;
  private readonly stalled: (() => void)[] = [];

  get isStalled(): boolean {
    return this.stalled.length > 0;
  }

  /** Lets this many more writes through, the stalled ones first, and stalls the rest. */
  allow(writes: number): void {
    const released = this.stalled.splice(0, writes);
    this.writesUntilStall = writes - released.length;
    for (const release of released) release();
  }

  dropStalled(): void {
    this.stalled.length = 0;
    this.allow(Infinity);
  }

  /** `change` returns the number of bytes that it wrote. */
  async write(kind: WriteKind, change: () => number): Promise<void> {
    if (this.writesUntilStall > 0) this.writesUntilStall -= 1;
    else await new Promise<void>((release) => this.stalled.push(release));
    if (this.refuses(kind)) throw new Error('The disk refused the write');
    this.bytesWritten += change();
  }
}

function sizeOf(entries: Iterable<[string, string]>): number {
  let size = 0;
  for (const [key, text] of entries) size += Buffer.byteLength(key) + Buffer.byteLength(text);
  return size;
}

export class MemoryStore implements KeyValueStore {
  readonly entries = new Map<string, string>();
  /** In bytes. A write that would grow the store beyond it fails. */
  capacity = Infinity;

  constructor(private readonly disk: Disk) {}

  get size(): number {
    return sizeOf(this.entries);
  }

  keysFrom(prefix: string): string[] {
    return [...this.entries.keys()].filter((key) => key.startsWith(prefix));
  }

  getAllKeys(): Promise<string[]> {
    return Promise.resolve([...this.entries.keys()]);
  }

  multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return Promise.resolve(keys.map((key) => [key, this.entries.get(key) ?? null]));
  }

  multiSet(entries: [string, string][]): Promise<void> {
    return this.disk.write('set', () => {
      if (!this.fits(entries)) throw new Error('The disk is full');
      for (const [key, text] of entries) this.entries.set(key, text);
      return sizeOf(entries);
    });
  }

  multiRemove(keys: readonly string[]): Promise<void> {
    return this.disk.write('remove', () => {
      for (const key of keys) this.entries.delete(key);
      return 0;
    });
  }

  private fits(entries: [string, string][]): boolean {
    if (this.capacity === Infinity) return true;
    return sizeOf(new Map([...this.entries, ...entries])) <= Math.max(this.capacity, this.size);
  }
}

export class MemoryBackup implements BackupFile {
  text: string | null = null;

  constructor(private readonly disk: Disk) {}

  read(): Promise<string | null> {
    return Promise.resolve(this.text);
  }

  write(text: string): Promise<void> {
    return this.disk.write('backup', () => {
      this.text = text;
      return Buffer.byteLength(text);
    });
  }
}
