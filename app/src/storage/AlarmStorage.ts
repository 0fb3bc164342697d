import type { Alarm } from '../engine/alarm';
import type { Settings } from '../engine/settings';
import { reopenWindow } from '../engine/window';
import type { BackupFile, KeyValueStore } from '../ports/Storage';
import { alarmKey, CACHE_PREFIX, FORMAT_VERSION, JOURNAL_KEY, SETTINGS_KEY } from './keys';
import { loadRecords } from './loadRecords';
import { alarmRecord, encode, journalRecord, settingsRecord, type Journal } from './records';
import { SampleStore } from './SampleStore';

type Field = keyof Alarm;

/** Saved as samples, and read back from them, so that a quiet tick rewrites no record. */
const QUOTE_FIELDS = new Set<Field>(['lastPrice', 'previousPrice', 'lastFetchAt']);
/** Not worth rewriting the whole backup for. */
const PASSING_FIELDS = new Set<Field>([
  'lastError',
  'failureCount',
  'furthestPrice',
  'windowStart',
  'windowReady',
  'spentRanges',
]);

/** Takes changes at once, and writes them in order. What fails stays queued for the next flush. */
export class AlarmStorage {
  readonly samples: SampleStore;
  private readonly store: KeyValueStore;
  private readonly backup: BackupFile;
  /** Null removes the key. */
  private pending = new Map<string, string | null>();
  private texts = new Map<string, string>();
  private backupIsStale = false;
  private queue: Promise<unknown> = Promise.resolve();
  private nextFlush: Promise<boolean> | null = null;

  constructor(store: KeyValueStore, backup: BackupFile) {
    this.store = store;
    this.backup = backup;
    this.samples = new SampleStore(store);
  }

  get hasUnsavedRecords(): boolean {
    return this.pending.size > 0;
  }

  async load(now: number): Promise<{ alarms: Alarm[]; settings: Settings; journal: Journal }> {
    const loaded = await loadRecords(this.store, this.backup, now);
    await this.samples.load(loaded.alarms, loaded.allKeys);
    this.pending = loaded.repairs;
    this.texts = loaded.texts;
    this.backupIsStale = this.backupText() !== loaded.backupText;
    const alarms = loaded.alarms.map((stored) => {
      const alarm = reopenWindow(stored, this.samples.seriesOf(stored.id)!);
      this.putAlarm(alarm, stored);
      return alarm;
    });
    return { alarms, settings: loaded.settings, journal: loaded.journal };
  }

  putAlarm(alarm: Alarm, before?: Alarm): void {
    this.samples.markChanged(alarm);
    const changed = (Object.keys(alarm) as Field[]).filter(
      (field) => alarm[field] !== before?.[field] && !QUOTE_FIELDS.has(field),
    );
    if (changed.length === 0) return;
    const lasting = changed.some((field) => !PASSING_FIELDS.has(field));
    this.put(alarmKey(alarm.id), encode(alarmRecord, alarm), lasting);
  }

  removeAlarm(id: string): void {
    this.put(alarmKey(id), null, true);
  }

  putSettings(settings: Settings): void {
    this.put(SETTINGS_KEY, encode(settingsRecord, settings), true);
  }

  putJournal(journal: Journal): void {
    this.pending.set(JOURNAL_KEY, encode(journalRecord, journal));
  }

  /** Resolves to whether every record put so far has been saved. Never rejects. */
  flush(): Promise<boolean> {
    this.queue = this.nextFlush ??= this.queue.then(async () => {
      this.nextFlush = null;
      const saved = await this.writeRecords();
      if (!saved) return false;
      await this.writeBackup();
      // A long window yields to a newer change, whose flush carries on with it.
      while ((await this.samples.write()) && !this.nextFlush);
      return true;
    });
    return this.nextFlush;
  }

  private put(key: string, text: string | null, lasting: boolean): void {
    this.pending.set(key, text);
    if (text === null) this.texts.delete(key);
    else this.texts.set(key, text);
    this.backupIsStale ||= lasting;
  }

  private async writeRecords(): Promise<boolean> {
    // A second try tells a passing fault from a full store, where caches and samples make way.
    if ((await this.tryRecords()) || (await this.tryRecords())) return true;
    if ((await this.dropCaches().catch(() => false)) && (await this.tryRecords())) return true;
    while (await this.samples.makeWay()) {
      if (await this.tryRecords()) return true;
    }
    return false;
  }

  private async tryRecords(): Promise<boolean> {
    const batch = [...this.pending];
    const writes = batch.filter((entry): entry is [string, string] => entry[1] !== null);
    const removals = batch.filter(([, text]) => text === null).map(([key]) => key);
    try {
      // Writes go first: an unreadable record is removed only once it has been set aside.
      if (writes.length > 0) await this.store.multiSet(writes);
      if (removals.length > 0) await this.store.multiRemove(removals);
    } catch {
      return false;
    }
    for (const [key, text] of batch) {
      if (this.pending.get(key) === text) this.pending.delete(key);
    }
    return true;
  }

  private async dropCaches(): Promise<boolean> {
    const keys = (await this.store.getAllKeys()).filter((key) => key.startsWith(CACHE_PREFIX));
    if (keys.length > 0) await this.store.multiRemove(keys);
    return keys.length > 0;
  }

  private async writeBackup(): Promise<void> {
    if (!this.backupIsStale) return;
    this.backupIsStale = false;
    try {
      await this.backup.write(this.backupText());
    } catch {
      this.backupIsStale = true;
    }
  }

  private backupText(): string {
    const records = [...this.texts].map(([key, text]) => `${JSON.stringify(key)}:${text}`);
    return `{"format":${FORMAT_VERSION},"records":{${records.sort().join(',')}}}`;
  }
}
