import {
  marketKey,
  UNSEEN_MARKET,
  type Alarm,
  type AlarmDraft,
  type FetchFailure,
  type RingEnding,
} from './alarm';
import { judgeFailure, judgePrice } from './judge';
import { endRing, resetBaseline } from './ring';
import type { SampleSeries } from './SampleSeries';
import type { Settings } from './settings';
import { refitWindow } from './window';

export type UserEvent =
  | { type: 'switchOn' | 'switchOff' | 'turnOff' | 'snooze' | 'endSnooze' }
  | { type: 'edit'; changes: Partial<AlarmDraft> };

export type AlarmEvent =
  | UserEvent
  | { type: 'price'; price: number }
  | { type: 'failure'; failure: FetchFailure }
  | { type: 'deadline' }
  | { type: 'clockSetBack'; byMs: number };

interface Context {
  now: number;
  settings: Settings;
  /** Updated in place: copying a 24 h window on every price would cost too much. */
  series: SampleSeries;
}

const REARMING_FIELDS = [
  'exchangeId',
  'symbol',
  'type',
  'upperLimit',
  'lowerLimit',
  'changeMode',
  'changeThreshold',
  'timeFrameSec',
] as const;
const WINDOW_FIELDS = ['type', 'timeFrameSec', 'updateIntervalSec'] as const;

/** Ends a ring or a snooze for good: the move that caused it will not ring again. */
function dismiss(alarm: Alarm, state: 'off' | 'active', ending: RingEnding, at: Context): Alarm {
  const fired = alarm.state === 'ringing' || alarm.state === 'snoozed' || alarm.frozen !== null;
  const settled = fired ? resetBaseline(endRing(alarm, ending, at.now), at.series) : alarm;
  return { ...settled, state, snoozeUntil: null };
}

function switchOn(alarm: Alarm): Alarm {
  if (alarm.state !== 'off') return alarm;
  return { ...alarm, state: 'active', failureCount: 0, lastError: null };
}

function snooze(alarm: Alarm, ending: RingEnding, { now, settings }: Context): Alarm {
  if (alarm.state !== 'ringing') return alarm;
  const snoozeUntil = now + settings.snoozeMin * 60_000;
  return { ...endRing(alarm, ending, now), state: 'snoozed', snoozeUntil };
}

function endSnooze(alarm: Alarm): Alarm {
  return alarm.state === 'snoozed' ? { ...alarm, state: 'active', snoozeUntil: null } : alarm;
}

function rearm(alarm: Alarm, context: Context): Alarm {
  const rearmed = dismiss(switchOn(alarm), 'active', 'edited', context);
  // A new limit does not bring an exchange back.
  return alarm.state === 'error' ? { ...rearmed, state: 'error' } : rearmed;
}

function edit(alarm: Alarm, changes: Partial<AlarmDraft>, context: Context): Alarm {
  const changed = (field: keyof AlarmDraft): boolean =>
    field in changes && changes[field] !== alarm[field];
  const settled = REARMING_FIELDS.some(changed) ? rearm(alarm, context) : alarm;
  const edited = { ...settled, ...changes, updatedAt: context.now };
  if (marketKey(edited) !== marketKey(alarm)) {
    context.series.clear();
    return { ...edited, ...UNSEEN_MARKET, state: 'active' };
  }
  return WINDOW_FIELDS.some(changed) ? refitWindow(alarm, edited, context.series) : edited;
}

/** Moves running times back with the clock, so that no snooze or ring grows longer. */
function setClockBack(alarm: Alarm, byMs: number, { now, series }: Context): Alarm {
  series.dropFrom(now);
  // A phone that boots in 1970 every time would otherwise wind these back to no date at all.
  const shift = (time: number): number => Math.max(0, time - byMs);
  const { snoozeUntil, firedAt, frozen, windowStart, lastFetchAt } = alarm;
  const lastSampleAt = series.last?.at ?? -Infinity;
  return {
    ...alarm,
    snoozeUntil: snoozeUntil && shift(snoozeUntil),
    firedAt: firedAt && shift(firedAt),
    // No surviving sample may pass for a later price than the last one.
    lastFetchAt: lastFetchAt && Math.max(shift(lastFetchAt), lastSampleAt),
    windowStart: windowStart === null ? null : (series.first?.at ?? now),
    frozen: frozen && {
      baseline: { ...frozen.baseline, at: shift(frozen.baseline.at) },
      since: Math.min(frozen.since, now),
    },
    spentRanges: alarm.spentRanges
      .filter((range) => range.from < now)
      .map((range) => ({ ...range, to: Math.min(range.to, now) })),
  };
}

/** The state table. An event that does not apply returns the very same alarm. */
export function transition(alarm: Alarm, event: AlarmEvent, context: Context): Alarm {
  switch (event.type) {
    case 'price':
      return judgePrice(alarm, context.series, { at: context.now, price: event.price });
    case 'failure':
      return judgeFailure(alarm, event.failure);
    case 'switchOn':
      return switchOn(alarm);
    case 'switchOff':
      return alarm.state === 'off' ? alarm : dismiss(alarm, 'off', 'switchedOff', context);
    case 'turnOff': {
      if (alarm.state !== 'ringing') return alarm;
      const staysOn = alarm.type === 'change' && context.settings.rearmChangeAlarms;
      return dismiss(alarm, staysOn ? 'active' : 'off', 'turnedOff', context);
    }
    case 'snooze':
      return snooze(alarm, 'snoozed', context);
    case 'endSnooze':
      return endSnooze(alarm);
    case 'deadline':
      return alarm.state === 'ringing' ? snooze(alarm, 'autoSnoozed', context) : endSnooze(alarm);
    case 'edit':
      return edit(alarm, event.changes, context);
    case 'clockSetBack':
      return setClockBack(alarm, event.byMs, context);
  }
}
