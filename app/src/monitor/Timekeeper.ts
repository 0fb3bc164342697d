import type { TimeRange } from '../engine/alarm';
import type { Clock } from '../ports/Clock';
import type { Incidents, Journal } from '../storage/records';

/** The two clocks drift apart by less than this between wakes. */
const DRIFT_MS = 2000;
/** The stored journal may lag by this much, which saves a write on most ticks. */
const JOURNAL_LAG_MS = 60_000;
const OVERSLEPT_MS = JOURNAL_LAG_MS + 45_000;

export interface TimeReading {
  now: number;
  setBackMs: number;
  /** The span, ending now, in which the monitor should have run and did not. */
  unwatched: TimeRange | null;
}

/** Notices a clock that was set back, and time in which the phone did not let the monitor run. */
export class Timekeeper {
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
    const lostMs = Math.round(this.aliveAt + (uptime - (this.uptime ?? uptime)) - now);
    const setBack = lostMs > DRIFT_MS || now < this.aliveAt;
    const overslept = this.wakeAt !== null && now - this.wakeAt > OVERSLEPT_MS;
    const unwatched = overslept ? { from: this.aliveAt, to: now } : null;
    this.aliveAt = now;
    this.uptime = uptime;
    return { now, setBackMs: setBack ? lostMs : 0, unwatched };
  }

  /** Notes when the monitor must run next. Returns the journal if it is worth storing. */
  expectWake(wakeAt: number | null, incidents: Incidents, writingAnyway: boolean): Journal | null {
    this.wakeAt = wakeAt;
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
