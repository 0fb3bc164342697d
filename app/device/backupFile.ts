import type { BackupFile } from '../src/ports/Storage';
import { documentFile, writeWhole } from './documents';

const CURRENT = 'backup.json';
/** A move deletes its target first, so the new text waits here, whole, until the move is over. */
const NEXT = 'backup.next.json';

async function promoteNext(): Promise<void> {
  const next = documentFile(NEXT);
  if (next.exists) await next.move(documentFile(CURRENT), { overwrite: true });
}

export const backupFile: BackupFile = {
  async read() {
    const newest = [NEXT, CURRENT].map(documentFile).find((file) => file.exists);
    return newest ? await newest.text() : null;
  },
  async write(text) {
    // One left by an interrupted write may be the only copy.
    await promoteNext();
    await writeWhole(NEXT, text);
    await promoteNext();
  },
};
