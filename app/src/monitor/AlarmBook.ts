import { newAlarm, type Alarm, type AlarmDraft } from '../engine/alarm';
import { MAX_ALARMS } from '../engine/limits';
import type { Settings } from '../engine/settings';
import { transition, type AlarmEvent } from '../engine/transition';
import { findProblems, isValid } from '../engine/validation';
import type { AlarmStorage } from '../storage/AlarmStorage';
import type { ChunkLog } from '../storage/ChunkLog';

export interface RemovedAlarm {
  alarm: Alarm;
  index: number;
  samples: ChunkLog | undefined;
}

function assertValid(draft: AlarmDraft): void {
  if (isValid(draft)) return;
  throw new RangeError(`Invalid alarm: ${JSON.stringify(findProblems(draft))}`);
}

/** The market and the clock would make these changes again, so the backup can wait for them. */
const REPEATABLE_EVENTS: AlarmEvent['type'][] = ['price', 'failure', 'deadline'];

/** The alarms in list order. Every change to one goes through the engine and into storage. */
export class AlarmBook {
  private readonly storage: AlarmStorage;
  private alarms = new Map<string, Alarm>();
  private copy: ReadonlyMap<string, Alarm> | null = null;

  constructor(storage: AlarmStorage) {
    this.storage = storage;
  }

  /** The same map until something changes. */
  get snapshot(): ReadonlyMap<string, Alarm> {
    return (this.copy ??= new Map(this.alarms));
  }

  get all(): Alarm[] {
    return [...this.alarms.values()];
  }

  get isFull(): boolean {
    return this.alarms.size >= MAX_ALARMS;
  }

  get(id: string): Alarm | undefined {
    return this.alarms.get(id);
  }

  open(alarms: readonly Alarm[]): void {
    this.alarms = new Map(alarms.map((alarm) => [alarm.id, alarm]));
    this.copy = null;
  }

  add(draft: AlarmDraft, id: string, now: number): Alarm {
    assertValid(draft);
    const alarm = newAlarm(draft, id, (this.all.at(-1)?.position ?? -1) + 1, now);
    this.storage.samples.attach(alarm);
    this.put(alarm);
    return alarm;
  }

  apply(alarm: Alarm, event: AlarmEvent, now: number, settings: Settings): Alarm {
    if (event.type === 'edit') assertValid({ ...alarm, ...event.changes });
    const series = this.storage.samples.seriesOf(alarm.id)!;
    const next = transition(alarm, event, { now, settings, series });
    if (next !== alarm) this.put(next, REPEATABLE_EVENTS.includes(event.type));
    return next;
  }

  remove(id: string): RemovedAlarm | null {
    const alarm = this.alarms.get(id);
    if (!alarm) return null;
    const index = this.all.indexOf(alarm);
    this.alarms.delete(id);
    this.copy = null;
    this.storage.removeAlarm(id);
    return { alarm, index, samples: this.storage.samples.detach(id) };
  }

  restore({ alarm, index, samples }: RemovedAlarm): void {
    this.storage.samples.attach(alarm, samples);
    this.put(alarm);
    this.move(alarm.id, index);
  }

  move(id: string, toIndex: number): void {
    const moved = this.alarms.get(id);
    if (!moved) return;
    const order = this.all.filter((alarm) => alarm !== moved);
    order.splice(Math.max(0, toIndex), 0, moved);
    this.open(order);
    order.forEach((alarm, position) => {
      if (alarm.position !== position) this.put({ ...alarm, position });
    });
  }

  private put(alarm: Alarm, backupCanWait = false): void {
    this.storage.putAlarm(alarm, this.alarms.get(alarm.id));
    if (!backupCanWait) this.storage.backup.hurry();
    this.alarms.set(alarm.id, alarm);
    this.copy = null;
  }
}
