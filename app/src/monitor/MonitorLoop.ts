import { createStore } from 'zustand/vanilla';

import { deadlineOf, pauseOf } from '../engine/schedule';
import type { AlarmEvent } from '../engine/transition';
import { wordsFor, type Words } from '../i18n/words';
import type { MonitorPorts } from '../ports/Ports';
import { AlarmStorage } from '../storage/AlarmStorage';
import { NewerFormatError } from '../storage/loadRecords';
import type { Incidents } from '../storage/records';
import { AlarmBook } from './AlarmBook';
import { Poller, type Outcomes } from './Poller';
import { Ringer } from './Ringer';
import { INITIAL_STATE, type MonitorState } from './state';
import { Timekeeper } from './Timekeeper';
import { WatchReporter } from './WatchReporter';

const STORAGE_RETRY_MS = 10_000;
/** Replies this close together reach the screens as one change. */
export const BURST_MS = 250;

/** An uncaught error would take the background service down, and every alarm with it. */
function contain<T>(work: () => T): T | undefined {
  try {
    return work();
  } catch (error) {
    console.error(error);
    return undefined;
  }
}

/** The one path that every change takes: engine, then ring, screens, next wake and storage. */
export class MonitorLoop {
  readonly store = createStore<MonitorState>(() => INITIAL_STATE);
  readonly storage: AlarmStorage;
  readonly book: AlarmBook;
  readonly poller: Poller;
  readonly timekeeper: Timekeeper;
  /** Runs ahead of the store within a turn. */
  state = INITIAL_STATE;

  private readonly ringer: Ringer;
  private readonly reporter: WatchReporter;
  private settledAt = -Infinity;
  private saving: Promise<boolean> = Promise.resolve(true);

  constructor(private readonly ports: MonitorPorts) {
    this.storage = new AlarmStorage(ports.store, ports.backup);
    this.book = new AlarmBook(this.storage);
    this.poller = new Poller(ports, this.book, (outcomes) => contain(() => this.receive(outcomes)));
    this.ringer = new Ringer(ports.notifier);
    this.reporter = new WatchReporter(ports.notices);
    this.timekeeper = new Timekeeper(ports.clock);
  }

  get words(): Words {
    return wordsFor(this.state.settings.locale, this.ports.systemLocales());
  }

  private get isPaused(): boolean {
    return pauseOf(this.state.network, this.state.settings) !== null;
  }

  /** Loads the alarms, and keeps trying if storage cannot be read. `first` joins the first turn. */
  async open(first: (now: number) => void): Promise<void> {
    let loaded;
    try {
      loaded = await this.storage.load(this.ports.clock.now());
    } catch (error) {
      const phase = error instanceof NewerFormatError ? 'newerFormat' : 'storageUnavailable';
      if (phase !== this.state.phase) {
        const reason = this.words.t(`blocked.${phase}.body`);
        contain(() => this.reporter.reportNotStarted(this.words, reason));
      }
      this.patch({ phase });
      this.publish();
      if (phase === 'storageUnavailable') {
        this.ports.clock.wakeIn(STORAGE_RETRY_MS, () => void this.open(first));
      }
      return;
    }
    const { alarms, settings, journal } = loaded;
    const lastFetches = alarms.map((alarm) => alarm.lastFetchAt ?? -Infinity);
    this.timekeeper.resume(Math.max(journal.aliveAt, ...lastFetches), journal.wakeAt);
    this.book.open(alarms);
    this.ringer.resume(alarms);
    this.patch({ phase: 'ready', settings, incidents: journal.incidents });
    this.turn((now) => {
      first(now);
      this.passDeadlines(now);
    });
    const { unreadableCount } = journal.incidents;
    if (unreadableCount) contain(() => this.reporter.reportUnreadable(this.words, unreadableCount));
  }

  /** Makes a change, and then everything that follows from it. */
  turn<T>(change: (now: number) => T): T | undefined {
    if (this.state.phase !== 'ready') return undefined;
    const now = this.readTime();
    const wasPaused = this.isPaused;
    try {
      return change(now);
    } finally {
      if (this.isPaused) this.poller.notePause();
      else if (wasPaused) this.poller.makeAllDue();
      this.settle(now);
    }
  }

  apply(id: string, event: AlarmEvent, now: number): void {
    const before = this.book.get(id);
    if (!before) return;
    const after = this.book.apply(before, event, now, this.state.settings);
    const wakes = after.state === 'active' && ['off', 'snoozed'].includes(before.state);
    if (wakes || event.type === 'edit') this.poller.makeDue(id);
    if (event.type === 'price') this.reporter.notePrice(id);
    if (after.pastRings !== before.pastRings) {
      contain(() => this.reporter.traceIfSelfQuieted(after, this.words));
    }
  }

  patch(changes: Partial<MonitorState>): void {
    this.state = { ...this.state, ...changes };
  }

  noteIncidents(changes: Partial<Incidents>): void {
    this.patch({ incidents: { ...this.state.incidents, ...changes } });
  }

  readonly tick = (): void => {
    contain(() =>
      this.turn((now) => {
        this.passDeadlines(now);
        this.poller.poll(now, this.isPaused);
      }),
    );
  };

  /** Resolves to whether every change so far is in storage. */
  async saved(): Promise<boolean> {
    const { saving } = this;
    const saved = await saving;
    return saving === this.saving ? saved : this.saved();
  }

  /**
   * Every reply is judged and saved at once. Settling looks at every alarm, so ninety exchanges
   * answering together share it, unless a ring must begin.
   */
  private receive(outcomes: Outcomes): void {
    const { clock } = this.ports;
    const now = this.readTime();
    for (const [id, outcome] of outcomes) contain(() => this.apply(id, outcome, now));

    const { ring, testRing } = this.state;
    const beginsRing =
      (!ring || testRing) && outcomes.some(([id]) => this.book.get(id)?.state === 'ringing');
    const waitMs = Math.ceil(this.settledAt + BURST_MS - clock.uptime());
    if (beginsRing || waitMs <= 0 || !this.poller.awaitsReplies) return this.settle(now);
    clock.wakeIn(waitMs, this.tick);
    this.save();
  }

  private readTime(): number {
    const { now, setBackMs, unwatched } = this.timekeeper.read();
    if (setBackMs > 0) {
      const event = { type: 'clockSetBack', byMs: setBackMs } as const;
      for (const { id } of this.book.all) this.apply(id, event, now);
      this.poller.makeAllDue();
    }
    if (unwatched) {
      // A gap that the user has not seen yet must not be hidden by a later one.
      const earlier = this.state.incidents.unwatched;
      const from = Math.min(unwatched.from, earlier?.from ?? Infinity);
      this.noteIncidents({ unwatched: { ...unwatched, from, inParts: earlier !== null } });
    }
    return now;
  }

  private passDeadlines(now: number): void {
    for (const alarm of this.book.all) {
      if (deadlineOf(alarm, this.state.settings) > now) continue;
      this.apply(alarm.id, { type: 'deadline' }, now);
    }
  }

  private settle(now: number): void {
    const { clock } = this.ports;
    const alarms = this.book.all;
    this.settledAt = clock.uptime();
    this.patch({ alarms: this.book.snapshot });
    if (alarms.some((alarm) => alarm.state === 'ringing')) this.patch({ testRing: null });

    const reportInMs = contain(() => this.reporter.sync(this.state, this.words, this.settledAt));
    contain(() => this.settleRing());

    const workAt = Math.min(
      this.poller.nextDueAt(),
      now + (reportInMs ?? Infinity),
      ...alarms.map((alarm) => deadlineOf(alarm, this.state.settings)),
    );
    const wakeAt = Math.min(workAt, this.state.saveFailed ? now + STORAGE_RETRY_MS : Infinity);
    if (wakeAt === Infinity) clock.cancelWake();
    else clock.wakeIn(Math.max(0, Math.ceil(wakeAt - clock.now())), this.tick);

    const watching = alarms.some((alarm) => alarm.state !== 'off');
    this.timekeeper.expectWake(watching ? Math.max(now, workAt) : null);
    this.save();
    this.publish();
  }

  private settleRing(): void {
    let ring = this.ringer.derive(this.state, this.words);
    const begun = ring?.toneUri !== this.state.ring?.toneUri && ring?.toneUri;
    if (begun && begun === this.state.incidents.failedToneUri) {
      // The player tries the tone anew, and says so if it fails again.
      this.noteIncidents({ failedToneUri: null });
      ring = this.ringer.derive(this.state, this.words);
    }
    this.patch({ ring });
    this.ringer.sync(ring);
  }

  private save(): void {
    const { storage } = this;
    const journal = this.timekeeper.takeJournal(this.state.incidents, storage.hasUnsavedRecords);
    if (journal) storage.putJournal(journal);
    this.saving = storage.flush().then((saved) => {
      if (saved === this.state.saveFailed) this.turn(() => this.patch({ saveFailed: !saved }));
      return saved;
    });
  }

  private publish(): void {
    contain(() => this.store.setState(this.state, true));
  }
}
