import { marketKey, type Alarm } from '../engine/alarm';
import type { SampleSeries } from '../engine/SampleSeries';
import type { KeyValueStore } from '../ports/Storage';
import { ChunkLog, type StoredChunk } from './ChunkLog';
import { parseChunkKey, SAMPLES_PREFIX } from './keys';

/** Few enough that only a part of the stored text is in memory at once. */
const CHUNKS_PER_READ = 500;

/** Keeps every alarm's samples. Nothing here rejects: a fault costs a window, never an alarm. */
export class SampleStore {
  private readonly store: KeyValueStore;
  private readonly logs = new Map<string, ChunkLog>();
  private readonly changed = new Set<ChunkLog>();
  private readonly unwantedKeys = new Set<string>();

  constructor(store: KeyValueStore) {
    this.store = store;
  }

  async load(alarms: readonly Alarm[], allKeys: readonly string[]): Promise<void> {
    const keysByAlarm = new Map(alarms.map((alarm) => [alarm.id, new Map<string, number>()]));
    for (const key of allKeys.filter((each) => each.startsWith(SAMPLES_PREFIX))) {
      const { alarmId, from } = parseChunkKey(key);
      const keys = keysByAlarm.get(alarmId);
      if (keys && Number.isFinite(from)) keys.set(key, from);
      else this.unwantedKeys.add(key);
    }

    let batch: Alarm[] = [];
    let batchKeys: string[] = [];
    for (const [index, alarm] of alarms.entries()) {
      batch.push(alarm);
      batchKeys.push(...keysByAlarm.get(alarm.id)!.keys());
      if (batchKeys.length < CHUNKS_PER_READ && index < alarms.length - 1) continue;
      const texts = await this.read(batchKeys);
      for (const each of batch) {
        const stored = [...keysByAlarm.get(each.id)!]
          .map(([key, from]): StoredChunk => ({ from, text: texts.get(key) ?? null }))
          .sort((a, b) => a.from - b.from);
        this.attach(each, new ChunkLog(each, stored));
      }
      batch = [];
      batchKeys = [];
    }
  }

  seriesOf(alarmId: string): SampleSeries | undefined {
    return this.logs.get(alarmId)?.series;
  }

  attach(alarm: Alarm, log: ChunkLog = new ChunkLog(alarm)): void {
    this.logs.set(alarm.id, log);
    this.markChanged(alarm);
  }

  /** Removes an alarm's samples from storage. Attaching the returned log brings them back. */
  detach(alarmId: string): ChunkLog | undefined {
    const log = this.logs.get(alarmId);
    if (!log) return undefined;
    this.logs.delete(alarmId);
    this.changed.delete(log);
    this.discard(log.evict());
    return log;
  }

  markChanged(alarm: Alarm): void {
    const log = this.logs.get(alarm.id);
    if (!log) return;
    log.market = marketKey(alarm);
    this.changed.add(log);
  }

  /** Resolves to whether there is more to write. What fails is tried again at the next sample. */
  async write(): Promise<boolean> {
    const changed = [...this.changed];
    this.changed.clear();
    for (const log of changed) this.discard(log.reconcile());
    const writes = changed.map((log) => log.nextWrite());
    const entries = writes.flatMap((write) => write.entries);
    for (const [key] of entries) this.unwantedKeys.delete(key);

    // A chunk that should be gone could overlap a new one, and be read in its place.
    if (!(await this.removeUnwanted()) || entries.length === 0) return false;
    try {
      await this.store.multiSet(entries);
    } catch {
      return false;
    }
    changed.forEach((log, index) => {
      if (this.logs.get(log.alarmId) !== log || this.changed.has(log)) return;
      if (writes[index]!.confirm() > 0) this.changed.add(log);
    });
    return this.changed.size > 0;
  }

  /** Frees the room of the largest stored window. False when there is nothing more to free. */
  async makeWay(): Promise<boolean> {
    const [largest] = [...this.logs.values()].sort((a, b) => b.footprint - a.footprint);
    if (this.unwantedKeys.size === 0 && largest?.footprint) {
      this.discard(largest.evict());
      // The fault may pass long before the alarm's next sample.
      this.changed.add(largest);
    }
    return this.unwantedKeys.size > 0 && this.removeUnwanted();
  }

  private discard(keys: readonly string[]): void {
    for (const key of keys) this.unwantedKeys.add(key);
  }

  private async removeUnwanted(): Promise<boolean> {
    const keys = [...this.unwantedKeys];
    try {
      if (keys.length > 0) await this.store.multiRemove(keys);
    } catch {
      return false;
    }
    for (const key of keys) this.unwantedKeys.delete(key);
    return true;
  }

  private async read(keys: readonly string[]): Promise<Map<string, string | null>> {
    return new Map(keys.length > 0 ? await this.store.multiGet(keys).catch(() => []) : []);
  }
}
