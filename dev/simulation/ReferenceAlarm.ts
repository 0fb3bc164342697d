import type { AlarmDraft, AlarmState, Direction, Sample } from '@belfry/app/src/engine/alarm';
import type { Settings } from '@belfry/app/src/engine/settings';
import Decimal from 'big.js';

// The alarm rules, written out a second time in the plainest way, to check the engine against.
// It must share no code with the engine, or the two would share their mistakes.

const TRIGGER = ['type', 'upperLimit', 'lowerLimit', 'changeMode', 'changeThreshold'] as const;

/** All that is known of an alarm but its samples. Fields are replaced, never changed in place. */
export interface Facts {
  draft: AlarmDraft;
  state: AlarmState;
  snoozeUntil: number | null;
  failures: number;
  firings: number;
  firing: { at: number; direction: Direction; trigger: Decimal } | null;
  frozen: { baseline: number; since: number } | null;
  /** Whether samples have been collected for one full frame. */
  warm: boolean;
  barred: readonly { from: number; to: number }[];
}

export class ReferenceAlarm {
  facts: Facts;
  samples: Sample[] = [];
  latest: Sample | null = null;
  /** Null while it is due at once. */
  checkedAt: number | null = null;

  constructor(
    readonly id: string,
    draft: AlarmDraft,
  ) {
    const unfired = { snoozeUntil: null, firings: 0, firing: null, frozen: null };
    this.facts = { draft, state: 'active', failures: 0, warm: false, barred: [], ...unfired };
  }

  get market(): string {
    return `${this.facts.draft.exchangeId} ${this.facts.draft.symbol}`;
  }

  /** The samples that have not left by age. */
  get window(): Sample[] {
    if (this.facts.draft.type === 'hit') return this.samples.slice(-120);
    return this.samplesFrom(this.newestAt - this.reach);
  }

  get dueAt(): number {
    const { state, draft } = this.facts;
    const { checkedAt } = this;
    if (state === 'off') return Infinity;
    if (checkedAt === null) return -Infinity;
    const next = (ms: number): number => checkedAt - (checkedAt % ms) + ms;
    const regular = next(draft.updateIntervalSec * 1000);
    return state === 'ringing' ? Math.min(regular, next(10_000)) : regular;
  }

  private get frame(): number {
    return (this.facts.draft.timeFrameSec ?? 0) * 1000;
  }

  private get reach(): number {
    return this.frame + (this.facts.draft.updateIntervalSec * 1000) / 2;
  }

  private get isArmed(): boolean {
    const { state, snoozeUntil } = this.facts;
    return state === 'active' || (state === 'snoozed' && snoozeUntil === null);
  }

  deadline(settings: Settings): number {
    const { state, draft, firing, snoozeUntil } = this.facts;
    const minutes = draft.autoSnoozeMin ?? settings.autoSnoozeMin;
    if (state === 'ringing' && firing && minutes) return firing.at + minutes * 60_000;
    return snoozeUntil ?? Infinity;
  }

  passDeadline(now: number, settings: Settings): void {
    if (this.deadline(settings) > now) return;
    if (this.facts.state === 'ringing') this.snooze(now, settings);
    else this.endSnooze();
  }

  price(at: number, price: number): void {
    const { facts } = this;
    facts.failures = 0;
    if (facts.state === 'error') facts.state = 'active';
    const rolling = facts.draft.type === 'change' ? this.rollingBaseline(at) : undefined;
    this.keep({ at, price });
    const baseline = facts.frozen?.baseline ?? rolling;
    const met = this.triggerMet(price, baseline);

    const reverses = facts.state === 'ringing' && met?.direction !== facts.firing?.direction;
    if (met && (this.isArmed || reverses)) {
      facts.state = 'ringing';
      facts.firing = { at, ...met };
      facts.firings += 1;
      if (baseline !== undefined) facts.frozen ??= { baseline, since: at };
    } else if (this.isArmed) {
      this.release(at);
    } else if (facts.state === 'ringing' && this.hasRetraced(price)) {
      facts.state = 'snoozed';
      this.release(at);
    }
  }

  fail(unlisted: boolean): void {
    this.facts.failures += 1;
    if (this.isArmed && (unlisted || this.facts.failures >= 3)) this.facts.state = 'error';
  }

  switchOn(): void {
    if (this.facts.state !== 'off') return;
    this.facts.state = 'active';
    this.facts.failures = 0;
    this.checkedAt = null;
  }

  switchOff(): void {
    this.dismiss('off');
  }

  turnOff(_now: number, { rearmChangeAlarms }: Settings): void {
    if (this.facts.state !== 'ringing') return;
    this.dismiss(this.facts.draft.type === 'change' && rearmChangeAlarms ? 'active' : 'off');
  }

  snooze(now: number, { snoozeMin }: Settings): void {
    if (this.facts.state !== 'ringing') return;
    this.facts.state = 'snoozed';
    this.facts.snoozeUntil = now + snoozeMin * 60_000;
  }

  endSnooze(): void {
    if (this.facts.state !== 'snoozed') return;
    this.facts.state = 'active';
    this.facts.snoozeUntil = null;
    this.checkedAt = null;
  }

  edit(draft: AlarmDraft): void {
    const { facts, frame: oldFrame, market: oldMarket } = this;
    const old = facts.draft;
    const differs = (field: keyof AlarmDraft): boolean => draft[field] !== old[field];
    if (([...TRIGGER, 'timeFrameSec', 'exchangeId', 'symbol'] as const).some(differs)) {
      this.switchOn();
      this.dismiss(facts.state === 'error' ? 'error' : 'active');
    }
    this.samples = this.window;
    this.checkedAt = null;
    facts.draft = draft;
    if (this.market !== oldMarket) {
      facts.state = 'active';
      facts.failures = 0;
      this.startWindow();
    } else if (draft.type === 'hit') {
      facts.warm = false;
    } else if ((['type', 'timeFrameSec', 'updateIntervalSec'] as const).some(differs)) {
      this.keepWhatServes(facts.warm && this.frame <= oldFrame);
    }
  }

  setClockBack(byMs: number, now: number): void {
    const { facts, latest } = this;
    this.samples = this.window.filter((sample) => sample.at < now);
    this.latest = latest && { ...latest, at: Math.max(latest.at - byMs, this.newestAt) };
    this.checkedAt = null;
    facts.snoozeUntil &&= facts.snoozeUntil - byMs;
    facts.firing &&= { ...facts.firing, at: facts.firing.at - byMs };
    facts.frozen &&= { ...facts.frozen, since: Math.min(facts.frozen.since, now) };
    facts.barred = facts.barred.map(({ from, to }) => ({ from, to: Math.min(to, now) }));
  }

  private get newestAt(): number {
    return this.samples.at(-1)?.at ?? -Infinity;
  }

  private samplesFrom(time: number): Sample[] {
    return this.samples.slice(this.samples.findLastIndex(({ at }) => at < time) + 1);
  }

  private keep(sample: Sample): void {
    if (sample.at === this.newestAt) this.samples.pop();
    this.samples.push(sample);
    this.latest = sample;
  }

  private startWindow(): void {
    this.samples = [];
    this.facts.warm = false;
    this.facts.barred = [];
  }

  private keepWhatServes(staysWarm: boolean): void {
    const all = this.samples;
    this.samples = [];
    for (const sample of all) {
      if (sample.at - this.newestAt > 2 * this.frame) this.samples = [];
      this.samples.push(sample);
    }
    const span = this.newestAt - (this.samples[0]?.at ?? Infinity);
    this.facts.warm = span >= this.frame || (staysWarm && this.samples.length === all.length);
  }

  private rollingBaseline(now: number): number | undefined {
    const previous = this.samples.at(-1);
    if (previous && now - previous.at > 2 * this.frame) this.startWindow();
    let candidates = this.samplesFrom(now - this.reach);
    if (candidates.length === 0) candidates = this.samples.slice(-1);
    if (!this.facts.warm) {
      candidates = this.window;
      if (now - (candidates[0]?.at ?? now) < this.frame) return undefined;
      this.facts.warm = true;
    }
    const { barred } = this.facts;
    return candidates.find(({ at }) => !barred.some(({ from, to }) => from <= at && at < to))
      ?.price;
  }

  private triggerMet(
    price: number,
    baseline?: number,
  ): { direction: Direction; trigger: Decimal } | null {
    const { type, upperLimit, lowerLimit, changeMode, changeThreshold } = this.facts.draft;
    const exact = new Decimal(price);
    if (type === 'hit') {
      if (upperLimit && exact.gte(upperLimit))
        return { direction: 'up', trigger: Decimal(upperLimit) };
      if (lowerLimit && exact.lte(lowerLimit))
        return { direction: 'down', trigger: Decimal(lowerLimit) };
      return null;
    }
    if (baseline === undefined) return null;
    const unit = changeMode === 'percent' ? Decimal(baseline).times(0.01) : Decimal(1);
    const allowed = unit.times(changeThreshold ?? 0);
    if (exact.minus(baseline).abs().lte(allowed)) return null;
    return price > baseline
      ? { direction: 'up', trigger: Decimal(baseline).plus(allowed) }
      : { direction: 'down', trigger: Decimal(baseline).minus(allowed) };
  }

  private hasRetraced(price: number): boolean {
    const { draft, firing, frozen } = this.facts;
    if (!draft.snoozeOnRetrace || !firing) return false;
    const insideOf = (level: Decimal): Decimal =>
      level.minus(price).times(firing.direction === 'up' ? 1 : -1);
    if (frozen && insideOf(Decimal(frozen.baseline)).gte(0)) return true;
    const inside = insideOf(firing.trigger);
    return inside.gt(0) && inside.times(100).gte(firing.trigger.times(draft.retracePercent));
  }

  private release(now: number): void {
    const { facts } = this;
    if (facts.frozen) facts.barred = [...facts.barred, { from: facts.frozen.since, to: now }];
    facts.frozen = null;
  }

  private dismiss(state: AlarmState): void {
    const { facts, latest } = this;
    const fired = facts.state === 'ringing' || facts.state === 'snoozed' || facts.frozen;
    if (fired && latest && this.samples.length > 0) {
      // The latest price is the new baseline, even if a fault has taken its sample.
      const isLost = this.samples.at(-1)?.price !== latest.price;
      if (isLost) this.keep({ ...latest, at: Math.max(latest.at, this.newestAt) });
      facts.barred = [{ from: -Infinity, to: this.newestAt }];
    }
    Object.assign(facts, { state, snoozeUntil: null, frozen: null });
  }
}
