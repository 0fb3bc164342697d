import type { TimeRange } from '../engine/alarm';
import type { Clock } from '../ports/Clock';
import type { Incidents, Journal } from '../storage/records';

/** The two clocks drift apart by less than this between wakes. */
const DRIFT_MS = 2000;
/** The stored journal may lag by this much, which saves a write on most ticks. */
const JOURNAL_LAG_MS = 60_000;
const OVERSLEPT_MS = JOURNAL_LAG_MS + 45_000;

interface TimeReading {
  now: number;
  setBackMs: number;
  /** The span, ending now, in which the monitor should have run and did not. */
  unwatched: TimeRange | null;
}

/** Notices a clock that was set back, and time in which the phone did not let the monitor run. */
export class Timekeeper {
  totalSetBackMs = 0;

  private aliveAt = -Infinity;
  private uptime: number | null = null;
  private wakeAt: number | null = null;
  private stored: Journal | null = null;

  constructor(private readonly clock: Clock) {}

  resume(aliveAt: number, wakeAt: number | null): void {
    this.aliveAt = aliveAt;
    this.wakeAt = wakeAt;
  }

  read(): TimeReading {
    const now = this.clock.now();
    const uptime = this.clock.uptime();
    // What the clock would show had nobody set it. Across a restart, only the clock can tell.
    const expected =
      this.uptime === null ? Math.max(now, this.aliveAt) : this.aliveAt + uptime - this.uptime;
    const lostMs = Math.round(expected - now);
    const setBackMs = lostMs > DRIFT_MS || now < this.aliveAt ? lostMs : 0;
    const overslept = this.wakeAt !== null && expected - this.wakeAt > OVERSLEPT_MS;
    const unwatched = overslept ? { from: this.aliveAt - lostMs, to: now } : null;
    this.aliveAt = now;
    this.uptime = uptime;
    this.totalSetBackMs += setBackMs;
    if (this.wakeAt !== null) this.wakeAt = overslept ? now : this.wakeAt - lostMs;
    return { now, setBackMs, unwatched };
  }

  /** Notes when the monitor must run next; null if it need not. */
  expectWake(wakeAt: number | null): void {
    this.wakeAt = wakeAt;
  }

  /** The journal, if it is worth storing. */
  takeJournal(incidents: Incidents, writingAnyway: boolean): Journal | null {
    const { wakeAt } = this;
    const storedWakeAt = this.stored?.wakeAt ?? null;
    const lags =
      wakeAt === null || storedWakeAt === null
        ? wakeAt !== storedWakeAt
        : Math.abs(wakeAt - storedWakeAt) >= JOURNAL_LAG_MS;
    if (!lags && !writingAnyway && incidents === this.stored?.incidents) return null;
    this.stored = { aliveAt: this.aliveAt, wakeAt, incidents };
    return this.stored;
  }
}
