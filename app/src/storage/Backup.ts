import type { BackupFile } from '../ports/Storage';
import { FORMAT_VERSION } from './keys';

const BYTES_PER_ALLOWANCE = 200;

/**
 * Keeps the file copy of the alarms and settings. The whole file is rewritten each time, so only
 * the user's own changes go in at once. The market's wait until enough checks have passed to pay
 * for the last write, and the cost per check stays the same however many alarms there are.
 */
export class Backup {
  private texts = new Map<string, string>();
  private isStale = false;
  private owedBytes = 0;

  constructor(readonly file: BackupFile) {}

  open(texts: Map<string, string>, written: string | null): void {
    this.texts = texts;
    this.isStale = this.text() !== written;
  }

  /** Null removes the record. */
  put(key: string, text: string | null): void {
    if (text === null) this.texts.delete(key);
    else this.texts.set(key, text);
    this.isStale = true;
  }

  hurry(): void {
    this.owedBytes = 0;
  }

  earnAllowance(): void {
    this.owedBytes -= BYTES_PER_ALLOWANCE;
  }

  /** Never rejects. A write that fails is tried again once it has been paid for. */
  async write(): Promise<void> {
    this.earnAllowance();
    if (!this.isStale || this.owedBytes > 0) return;
    const text = this.text();
    this.isStale = false;
    this.owedBytes = text.length;
    try {
      await this.file.write(text);
    } catch {
      this.isStale = true;
    }
  }

  private text(): string {
    const keys = [...this.texts.keys()].sort();
    const records = keys.map((key) => `${JSON.stringify(key)}:${this.texts.get(key)}`);
    return `{"format":${FORMAT_VERSION},"records":{${records.join(',')}}}`;
  }
}
