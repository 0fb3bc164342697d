import type { MarketKind } from '@belfry/contract';

// Every time in the engine is milliseconds since the epoch, on the phone's clock.

export const ALARM_STATES = ['off', 'active', 'ringing', 'snoozed', 'error'] as const;
export type AlarmState = (typeof ALARM_STATES)[number];

export const FETCH_FAILURES = [
  'timeout',
  'unreachable',
  'exchange',
  'refused',
  'malformed',
  'noPrice',
  'unlisted',
] as const;
export type FetchFailure = (typeof FETCH_FAILURES)[number];

export const RING_ENDINGS = [
  'turnedOff',
  'switchedOff',
  'edited',
  'snoozed',
  'autoSnoozed',
  'retraced',
  'reversed',
] as const;
export type RingEnding = (typeof RING_ENDINGS)[number];

export type Direction = 'up' | 'down';

export type LimitField = 'upperLimit' | 'lowerLimit';

export interface Market {
  exchangeId: string;
  exchangeName: string;
  symbol: string;
  pairBase: string;
  pairQuote: string;
  marketKind: MarketKind;
  expiry: number | null;
  strike: number | null;
  optionSide: 'call' | 'put' | null;
  priceUnit: string;
}

export interface Trigger {
  type: 'hit' | 'change';
  upperLimit: number | null;
  lowerLimit: number | null;
  changeMode: 'amount' | 'percent' | null;
  changeThreshold: number | null;
  timeFrameSec: number | null;
}

/** Null follows the setting. */
export interface SoundChoice {
  soundOverride: boolean | null;
  vibrateOverride: boolean | null;
  ringtoneUri: string | null;
}

/** Everything that the user chooses. */
export interface AlarmDraft extends Market, Trigger, SoundChoice {
  updateIntervalSec: number;
  snoozeOnRetrace: boolean;
  retracePercent: number;
  /** Null follows the setting; 0 is never. */
  autoSnoozeMin: number | null;
  note: string;
}

export interface Sample {
  at: number;
  price: number;
}

export interface FiredReason {
  direction: Direction;
  /** The limit that was crossed. */
  triggerPrice: number;
  /** The price that crossed it. */
  price: number;
  /** For Price Change: where the move began, and how long before the firing. */
  move: { from: number; spanSec: number } | null;
}

export interface PastRing {
  firedAt: number;
  reason: FiredReason;
  furthestPrice: number;
  endedAt: number;
  ending: RingEnding;
}

/** From `from` up to, but not including, `to`. */
export interface TimeRange {
  from: number;
  to: number;
}

export interface Alarm extends AlarmDraft {
  id: string;
  position: number;
  state: AlarmState;
  /** Null while Snoozed means that it retraced. */
  snoozeUntil: number | null;

  lastPrice: number | null;
  previousPrice: number | null;
  lastFetchAt: number | null;
  lastError: FetchFailure | null;
  failureCount: number;

  firedAt: number | null;
  firedReason: FiredReason | null;
  furthestPrice: number | null;
  /** Tells one firing from the next, so that a late press cannot end a newer ring. */
  firingCount: number;
  /** Newest first. */
  pastRings: PastRing[];

  /** Samples from before this time belong to an earlier window. */
  windowStart: number | null;
  /** Whether a full frame has been collected. */
  windowReady: boolean;
  /** Set by a Price Change firing; `since` is the time of the sample that fired. */
  frozen: { baseline: Sample; since: number } | null;
  /** Oldest first. Their samples never serve as the baseline. */
  spentRanges: TimeRange[];

  createdAt: number;
  updatedAt: number;
}

export const DRAFT_DEFAULTS = {
  upperLimit: null,
  lowerLimit: null,
  changeMode: null,
  changeThreshold: null,
  timeFrameSec: null,
  soundOverride: null,
  vibrateOverride: null,
  ringtoneUri: null,
  snoozeOnRetrace: false,
  retracePercent: 0.5,
  autoSnoozeMin: null,
  note: '',
} satisfies Partial<AlarmDraft>;

/** What an alarm knows of a market that it has not fetched yet. */
export const UNSEEN_MARKET = {
  lastPrice: null,
  previousPrice: null,
  lastFetchAt: null,
  lastError: null,
  failureCount: 0,
  pastRings: [],
  windowStart: null,
  windowReady: false,
  frozen: null,
  spentRanges: [],
} satisfies Partial<Alarm>;

export function newAlarm(draft: AlarmDraft, id: string, position: number, now: number): Alarm {
  return {
    ...draft,
    ...UNSEEN_MARKET,
    id,
    position,
    state: 'active',
    snoozeUntil: null,
    firedAt: null,
    firedReason: null,
    furthestPrice: null,
    firingCount: 0,
    createdAt: now,
    updatedAt: now,
  };
}

export function marketKey(market: Pick<Market, 'exchangeId' | 'symbol'>): string {
  return `${market.exchangeId} ${market.symbol}`;
}

function isRetraced(alarm: Alarm): boolean {
  return alarm.state === 'snoozed' && alarm.snoozeUntil === null;
}

/** Whether a price that meets the trigger would start a ring. */
export function isArmed(alarm: Alarm): boolean {
  return alarm.state === 'active' || alarm.state === 'error' || isRetraced(alarm);
}

export function isGoodPrice(price: unknown): price is number {
  return typeof price === 'number' && price > 0 && price < Infinity;
}
