import { setImmediate } from 'node:timers/promises';

import type { Alarm, AlarmDraft, Sample } from '@belfry/app/src/engine/alarm';
import type { NetworkKind } from '@belfry/app/src/engine/schedule';
import { Monitor } from '@belfry/app/src/monitor/Monitor';
import type { MonitorState } from '@belfry/app/src/monitor/state';
import type { RingPress } from '@belfry/app/src/ports/AlarmNotifier';
import { AlarmStorage } from '@belfry/app/src/storage/AlarmStorage';

import { draftOf } from './drafts';
import { Disk, MemoryBackup, MemoryStore } from './MemoryStorage';
import { Outputs } from './Outputs';
import { ScriptedPrices } from './ScriptedPrices';
import { VirtualClock } from './VirtualClock';

/** The app's real monitor and storage code, on a phone that exists only in memory. */
export class VirtualPhone {
  readonly clock: VirtualClock;
  readonly disk = new Disk();
  readonly store = new MemoryStore(this.disk);
  readonly backup = new MemoryBackup(this.disk);
  readonly prices = new ScriptedPrices();
  outputs = new Outputs();

  private running: Monitor | null = null;
  private network: NetworkKind = 'wifi';
  private onNetwork: ((kind: NetworkKind) => void) | null = null;
  private nextId = '';

  /** At the default start, the epoch, ticks fall on multiples of every interval. */
  constructor(startAt = 0) {
    this.clock = new VirtualClock(startAt);
  }

  get isRunning(): boolean {
    return this.running !== null;
  }

  get monitor(): Monitor {
    if (!this.running) throw new Error('The app is not running');
    return this.running;
  }

  get state(): MonitorState {
    return this.monitor.store.getState();
  }

  /** Stores alarms, with their samples, as an earlier run would have left them. */
  async seed(alarms: readonly Alarm[], samplesOf?: (alarm: Alarm) => Sample[]): Promise<void> {
    const storage = new AlarmStorage(this.store, this.backup);
    await storage.load(this.clock.now());
    for (const alarm of alarms) {
      storage.samples.attach(alarm);
      storage.putAlarm(alarm);
      const series = storage.samples.seriesOf(alarm.id)!;
      for (const sample of samplesOf?.(alarm) ?? []) series.append(sample);
    }
    await storage.flush();
  }

  async start(): Promise<void> {
    this.running = new Monitor({
      clock: this.clock,
      store: this.store,
      backup: this.backup,
      prices: this.prices,
      notifier: this.outputs,
      notices: this.outputs,
      network: {
        read: () => Promise.resolve(this.network),
        subscribe: (listener) => (this.onNetwork = listener),
      },
      newId: () => this.nextId,
      systemLocales: () => [{ languageTag: 'en-GB' }],
    });
    await this.running.start();
  }

  /** Ends the process, once the writes under way have finished. */
  async kill(): Promise<void> {
    await this.running?.saved();
    await this.crash();
  }

  /** Ends the process now. Stalled writes and held replies are lost with it. */
  async crash(): Promise<void> {
    await this.idle();
    this.disk.dropStalled();
    this.prices.held.length = 0;
    this.running = this.onNetwork = null;
    this.clock.cancelWake();
    this.outputs = new Outputs();
  }

  async restart(): Promise<void> {
    await this.kill();
    await this.start();
  }

  add(id: string, fields: Partial<AlarmDraft>): Alarm | null {
    this.nextId = id;
    return this.monitor.create(draftOf(fields));
  }

  edit(id: string, changes: Partial<AlarmDraft>): void {
    this.monitor.send(id, { type: 'edit', changes });
  }

  alarm(id: string): Alarm {
    const alarm = this.state.alarms.get(id);
    if (!alarm) throw new Error(`There is no alarm "${id}"`);
    return alarm;
  }

  press(action: RingPress['action'], alarmId: string): void {
    const firing = this.state.alarms.get(alarmId)?.firingCount ?? 0;
    this.monitor.press({ action, alarmId, firing });
  }

  setNetwork(kind: NetworkKind): void {
    this.network = kind;
    this.onNetwork?.(kind);
  }

  /** Lets the app do all that it can without a wake, a held reply or a stalled write. */
  idle(): Promise<void> {
    return setImmediate();
  }

  /** Runs everything that falls up to and including `time`. */
  async runUntil(time: number): Promise<void> {
    do await this.running?.settled();
    while (this.clock.stepToward(time));
  }

  runFor(seconds: number): Promise<void> {
    return this.runUntil(this.clock.now() + seconds * 1000);
  }
}
