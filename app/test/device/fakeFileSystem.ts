/** Plays expo-file-system, as its Android source behaves, with a disk that can fail at any step. */
export const disk = { files: new Map<string, Buffer>(), stepsLeft: Infinity, isFull: false };
export const Paths = { document: 'file:///documents/' };

export function resetDisk() {
  Object.assign(disk, { files: new Map(), stepsLeft: Infinity, isFull: false });
  Paths.document = 'file:///documents/';
}

function step(change: () => unknown) {
  if (disk.stepsLeft-- <= 0) throw new Error('The process was killed');
  change();
}

export class File {
  uri: string;

  constructor(...parts: string[]) {
    this.uri = parts.join('');
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? null;
  }

  async bytes() {
    if (!this.exists) throw new Error('No such file');
    return disk.files.get(this.uri)!;
  }

  async text() {
    return (await this.bytes()).toString();
  }

  write(content: string | Uint8Array) {
    step(() => disk.files.set(this.uri, Buffer.from(content).subarray(0, 1)));
    if (disk.isFull) throw new Error('The disk is full');
    step(() => disk.files.set(this.uri, Buffer.from(content)));
  }

  delete() {
    if (!this.exists) throw new Error('No such file');
    step(() => disk.files.delete(this.uri));
  }

  async move(target: File, { overwrite = false } = {}) {
    const bytes = await this.bytes();
    if (target.exists && !overwrite) throw new Error('The target exists');
    if (target.exists) target.delete();
    step(() => disk.files.set(target.uri, bytes).delete(this.uri));
    this.uri = target.uri;
  }
}
