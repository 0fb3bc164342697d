import type { StoreApi } from 'zustand/vanilla';

import type { Alarm, AlarmDraft } from '../engine/alarm';
import { SampleSeries, type ReadonlySeries } from '../engine/SampleSeries';
import type { NetworkKind } from '../engine/schedule';
import type { Ringtone, Settings } from '../engine/settings';
import { TEST_RING_ID } from '../engine/sound';
import type { UserEvent } from '../engine/transition';
import type { RingPress } from '../ports/AlarmNotifier';
import type { MonitorPorts } from '../ports/Ports';
import { NO_INCIDENTS, type Incidents } from '../storage/records';
import type { RemovedAlarm } from './AlarmBook';
import { MonitorLoop } from './MonitorLoop';
import type { MonitorState } from './state';

const NO_SAMPLES = new SampleSeries();

/** All that undoing a delete needs. */
export interface DeletedAlarm extends RemovedAlarm {
  totalSetBackMs: number;
}

/** The only writer of alarms and settings. One per process, for the screens and the background. */
export class Monitor {
  readonly store: Omit<StoreApi<MonitorState>, 'setState'>;
  private readonly loop: MonitorLoop;
  private starting: Promise<void> | null = null;
  /** Pressed before the alarms were loaded. */
  private readonly earlyPresses: RingPress[] = [];
  private testCount = 0;

  constructor(private readonly ports: MonitorPorts) {
    this.loop = new MonitorLoop(ports);
    this.store = this.loop.store;
  }

  /** Resumes from storage alone. Calling it again does nothing more. */
  start(): Promise<void> {
    return (this.starting ??= this.open());
  }

  /** Null when the list is full. Throws if the draft breaks a rule of `findProblems`. */
  create(draft: AlarmDraft): Alarm | null {
    const { book } = this.loop;
    if (book.isFull) return null;
    return this.loop.turn((now) => book.add(draft, this.ports.newId(), now)) ?? null;
  }

  send(id: string, event: UserEvent): void {
    this.loop.turn((now) => this.loop.apply(id, event, now));
  }

  /** The ringing screen's buttons. A press meant for an earlier firing is ignored. */
  press(...presses: RingPress[]): void {
    if (this.loop.state.phase !== 'ready') this.earlyPresses.push(...presses);
    this.loop.turn((now) => this.applyPresses(presses, now));
  }

  remove(id: string): DeletedAlarm | null {
    const removed = this.loop.turn(() => this.loop.book.remove(id));
    return removed ? { ...removed, totalSetBackMs: this.loop.timekeeper.totalSetBackMs } : null;
  }

  /** Undoes `remove`. False when the list is full. */
  restore(deleted: DeletedAlarm): boolean {
    const { book, poller, timekeeper } = this.loop;
    const { id } = deleted.alarm;
    if (book.get(id)) return true;
    if (book.isFull) return false;
    this.loop.turn((now) => {
      book.restore(deleted);
      poller.makeDue(id);
      const byMs = timekeeper.totalSetBackMs - deleted.totalSetBackMs;
      if (byMs > 0) this.loop.apply(id, { type: 'clockSetBack', byMs }, now);
    });
    return true;
  }

  move(id: string, toIndex: number): void {
    this.loop.turn(() => this.loop.book.move(id, toIndex));
  }

  changeSettings(changes: Partial<Settings>): void {
    this.loop.turn(() => this.putSettings(changes));
  }

  addRingtone(ringtone: Ringtone): void {
    const others = this.loop.state.settings.ringtones.filter(({ uri }) => uri !== ringtone.uri);
    this.loop.turn(() => {
      this.putSettings({ ringtones: [...others, ringtone] });
      this.forgetToneFailure(ringtone.uri);
    });
  }

  /** Whatever used it goes back to the default. */
  removeRingtone(uri: string): void {
    this.loop.turn((now) => {
      const { ringtones, ringtoneUri } = this.loop.state.settings;
      this.putSettings({
        ringtones: ringtones.filter((ringtone) => ringtone.uri !== uri),
        ringtoneUri: ringtoneUri === uri ? null : ringtoneUri,
      });
      for (const alarm of this.loop.book.all.filter((each) => each.ringtoneUri === uri)) {
        this.loop.apply(alarm.id, { type: 'edit', changes: { ringtoneUri: null } }, now);
      }
      this.forgetToneFailure(uri);
    });
  }

  /** Rings as the draft would, or as the settings say, until turned off or a real alarm fires. */
  startTestRing(draft: AlarmDraft | null): void {
    this.loop.turn(() => this.loop.patch({ testRing: { draft, firing: ++this.testCount } }));
  }

  dismissIncident(incident: keyof Incidents): void {
    this.loop.turn(() => this.loop.noteIncidents({ [incident]: NO_INCIDENTS[incident] }));
  }

  setListVisible(visible: boolean): void {
    this.loop.poller.includesOff = visible;
    this.loop.tick();
  }

  /** Checks every alarm at once, and retries any failed save. */
  async checkNow(): Promise<void> {
    await this.start();
    this.loop.poller.makeAllDue();
    this.loop.tick();
    await this.settled();
  }

  /** Resolves to whether every change so far is in storage. */
  saved(): Promise<boolean> {
    return this.loop.saved();
  }

  /** Resolves once the requests under way have been answered, judged and saved. */
  async settled(): Promise<void> {
    await this.loop.poller.repliesIn();
    await this.saved();
  }

  /** Changes in place, always together with its alarm. */
  seriesOf(id: string): ReadonlySeries {
    return this.loop.storage.samples.seriesOf(id) ?? NO_SAMPLES;
  }

  private async open(): Promise<void> {
    const { network, notifier } = this.ports;
    notifier.listen({
      onPress: async (press) => {
        this.press(press);
        await this.until((state) => state.phase === 'ready');
        if (!(await this.saved())) await this.until((state) => !state.saveFailed);
      },
      onToneFailed: (uri) => this.loop.turn(() => this.loop.noteIncidents({ failedToneUri: uri })),
    });

    let heard = false;
    network.subscribe((kind) => {
      heard = true;
      this.setNetwork(kind);
    });
    // Not knowing the network is no reason to stop watching.
    const kind = await network.read().catch(() => 'wifi' as const);
    if (!heard) this.setNetwork(kind);

    await this.loop.open((now) => this.applyPresses(this.earlyPresses.splice(0), now));
  }

  private setNetwork(network: NetworkKind): void {
    if (this.loop.state.phase !== 'ready') this.loop.patch({ network });
    if (network !== this.loop.state.network) this.loop.turn(() => this.loop.patch({ network }));
  }

  private applyPresses(presses: readonly RingPress[], now: number): void {
    for (const { action, alarmId, firing } of presses) {
      if (alarmId === TEST_RING_ID) this.loop.patch({ testRing: null });
      if (this.loop.book.get(alarmId)?.firingCount !== firing) continue;
      this.loop.apply(alarmId, { type: action }, now);
    }
  }

  private putSettings(changes: Partial<Settings>): void {
    const settings = { ...this.loop.state.settings, ...changes };
    // Choosing anywhere answers the question that the first alarm would ask.
    if ('allowMobileData' in changes) settings.askedAboutMobileData = true;
    this.loop.storage.putSettings(settings);
    this.loop.patch({ settings });
  }

  private forgetToneFailure(uri: string): void {
    if (this.loop.state.incidents.failedToneUri !== uri) return;
    this.loop.noteIncidents({ failedToneUri: null });
  }

  private until(holds: (state: MonitorState) => boolean): Promise<void> {
    return new Promise((resolve) => {
      if (holds(this.loop.state)) return resolve();
      const unsubscribe = this.store.subscribe((state) => {
        if (!holds(state)) return;
        unsubscribe();
        resolve();
      });
    });
  }
}
