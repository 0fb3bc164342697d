import type { Alarm } from '../engine/alarm';
import type { Settings } from '../engine/settings';
import { reopenWindow } from '../engine/window';
import type { BackupFile, KeyValueStore } from '../ports/Storage';
import { Backup } from './Backup';
import { alarmKey, CACHE_PREFIX, FORMAT_KEY, JOURNAL_KEY, SETTINGS_KEY } from './keys';
import { loadRecords } from './loadRecords';
import { alarmRecord, encode, journalRecord, settingsRecord, type Journal } from './records';
import { SampleStore } from './SampleStore';

/** Saved as samples, and read back from them, so that a quiet tick rewrites no record. */
const QUOTE_FIELDS: (keyof Alarm)[] = ['lastPrice', 'previousPrice', 'lastFetchAt'];
const RECORD_FIELDS = alarmRecord.keyof().options.filter((field) => !QUOTE_FIELDS.includes(field));

function sameRecord(a: Alarm, b: Alarm): boolean {
  for (const field of RECORD_FIELDS) if (a[field] !== b[field]) return false;
  return true;
}

/** Takes changes at once, and writes them in order. What fails stays queued for the next flush. */
export class AlarmStorage {
  readonly samples: SampleStore;
  readonly backup: Backup;
  private readonly store: KeyValueStore;
  /** Null removes the key. */
  private pending = new Map<string, string | null>();
  private queue: Promise<unknown> = Promise.resolve();
  private nextFlush: Promise<boolean> | null = null;

  constructor(store: KeyValueStore, backup: BackupFile) {
    this.store = store;
    this.backup = new Backup(backup);
    this.samples = new SampleStore(store);
  }

  get hasUnsavedRecords(): boolean {
    return this.pending.size > 0;
  }

  async load(now: number): Promise<{ alarms: Alarm[]; settings: Settings; journal: Journal }> {
    const loaded = await loadRecords(this.store, this.backup.file, now);
    await this.samples.load(loaded.alarms, loaded.allKeys);
    this.pending = loaded.repairs;
    this.backup.open(loaded.texts, loaded.backupText);
    const alarms = loaded.alarms.map((stored) => {
      const alarm = reopenWindow(stored, this.samples.seriesOf(stored.id)!, now);
      this.putAlarm(alarm, stored);
      return alarm;
    });
    return { alarms, settings: loaded.settings, journal: loaded.journal };
  }

  putAlarm(alarm: Alarm, before?: Alarm): void {
    this.samples.markChanged(alarm);
    this.backup.earnAllowance();
    if (before && sameRecord(alarm, before)) return;
    this.put(alarmKey(alarm.id), encode(alarmRecord, alarm));
  }

  removeAlarm(id: string): void {
    this.put(alarmKey(id), null);
    this.backup.hurry();
  }

  putSettings(settings: Settings): void {
    this.put(SETTINGS_KEY, encode(settingsRecord, settings));
    this.backup.hurry();
  }

  putJournal(journal: Journal): void {
    this.pending.set(JOURNAL_KEY, encode(journalRecord, journal));
  }

  /** Resolves to whether every record put so far has been saved. Never rejects. */
  flush(): Promise<boolean> {
    this.queue = this.nextFlush ??= this.queue.then(async () => {
      this.nextFlush = null;
      if (!(await this.writeRecords())) return false;
      await this.backup.write();
      await this.writeSamples();
      return true;
    });
    return this.nextFlush;
  }

  private put(key: string, text: string | null): void {
    this.pending.set(key, text);
    this.backup.put(key, text);
  }

  private async writeSamples(): Promise<void> {
    // A sample saved ahead of the firing that it caused would bury the move after a kill.
    while (!this.hasUnsavedRecords && (await this.samples.write())) {
      // A long window yields to a newer change, whose flush carries on with it.
      if (this.nextFlush) return;
    }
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
    const format = this.pending.get(FORMAT_KEY);
    const writes = batch.filter(
      (entry): entry is [string, string] => entry[1] !== null && entry[0] !== FORMAT_KEY,
    );
    const removals = batch.filter(([, text]) => text === null).map(([key]) => key);
    try {
      // Writes go first: an unreadable record is removed only once it has been set aside.
      if (writes.length > 0) await this.store.multiSet(writes);
      if (removals.length > 0) await this.store.multiRemove(removals);
      // It marks the store as complete, and on iOS a batch can be written in part.
      if (format) await this.store.multiSet([[FORMAT_KEY, format]]);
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
}
