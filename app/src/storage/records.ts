import { MARKET_KINDS } from '@belfry/contract';
import { z } from 'zod';

import { ALARM_STATES, FETCH_FAILURES, RING_ENDINGS, type Alarm } from '../engine/alarm';
import { INTERVAL_SEC, SNOOZE_MIN } from '../engine/limits';
import { THEME_CHOICES, type Settings } from '../engine/settings';
import { isValid } from '../engine/validation';

const time = z.codec(z.iso.datetime(), z.number(), {
  decode: (text) => Date.parse(text),
  encode: (ms) => new Date(ms).toISOString(),
});
const price = z.number().positive();
const timeRange = z.object({ from: time, to: time });

const firedReason = z.object({
  direction: z.enum(['up', 'down']),
  triggerPrice: z.number(),
  price,
  move: z.object({ from: price, spanSec: z.number() }).nullable(),
});

export const draftRecord = z.object({
  exchangeId: z.string(),
  exchangeName: z.string(),
  symbol: z.string(),
  pairBase: z.string(),
  pairQuote: z.string(),
  marketKind: z.enum(MARKET_KINDS),
  expiry: time.nullable(),
  strike: z.number().nullable(),
  optionSide: z.enum(['call', 'put']).nullable(),
  priceUnit: z.string(),

  type: z.enum(['hit', 'change']),
  upperLimit: z.number().nullable(),
  lowerLimit: z.number().nullable(),
  changeMode: z.enum(['amount', 'percent']).nullable(),
  changeThreshold: z.number().nullable(),
  timeFrameSec: z.number().nullable(),
  updateIntervalSec: z.number(),
  soundOverride: z.boolean().nullable(),
  vibrateOverride: z.boolean().nullable(),
  ringtoneUri: z.string().nullable(),
  snoozeOnRetrace: z.boolean(),
  retracePercent: z.number(),
  autoSnoozeMin: z.number().nullable(),
  note: z.string(),
});

export const alarmRecord = draftRecord.extend({
  id: z.string().min(1),
  position: z.int(),
  state: z.enum(ALARM_STATES),
  snoozeUntil: time.nullable(),
  lastPrice: price.nullable(),
  previousPrice: price.nullable(),
  lastFetchAt: time.nullable(),
  lastError: z.enum(FETCH_FAILURES).nullable(),
  failureCount: z.int().nonnegative(),

  firedAt: time.nullable(),
  firedReason: firedReason.nullable(),
  furthestPrice: price.nullable(),
  firingCount: z.int().nonnegative(),
  pastRings: z.array(
    z.object({
      firedAt: time,
      reason: firedReason,
      furthestPrice: price,
      endedAt: time,
      ending: z.enum(RING_ENDINGS),
    }),
  ),

  windowStart: time.nullable(),
  windowReady: z.boolean(),
  frozen: z.object({ baseline: z.object({ at: time, price }), since: time }).nullable(),
  spentRanges: z.array(timeRange),

  createdAt: time,
  updatedAt: time,
}) satisfies z.ZodType<Alarm>;

/** Not a refinement of the record, because zod would then encode every alarm twice. */
export function isCoherent(alarm: Alarm): boolean {
  const hasFired = alarm.firedAt !== null && alarm.firedReason !== null;
  return isValid(alarm) && (alarm.state !== 'ringing' || hasFired);
}

export const settingsRecord = z.object({
  soundOn: z.boolean(),
  vibrateOn: z.boolean(),
  ringtoneUri: z.string().nullable(),
  ringtones: z.array(z.object({ uri: z.string(), name: z.string() })),
  allowMobileData: z.boolean(),
  askedAboutMobileData: z.boolean(),
  defaultIntervalSec: z.int().min(INTERVAL_SEC.min).max(INTERVAL_SEC.max),
  autoSnoozeMin: z.int().min(0).max(SNOOZE_MIN.max).nullable(),
  snoozeMin: z.int().min(SNOOZE_MIN.min).max(SNOOZE_MIN.max),
  hideOfflineNotice: z.boolean(),
  rearmChangeAlarms: z.boolean(),
  locale: z.string(),
  theme: z.enum(THEME_CHOICES),
}) satisfies z.ZodType<Settings>;

const incidents = z.object({
  /** When the phone kept Belfry from watching. */
  unwatched: timeRange.extend({ inParts: z.boolean() }).nullable(),
  /** Records that were set aside, and of which there was no good copy. */
  unreadableCount: z.int(),
  restoredFromBackup: z.boolean(),
  failedToneUri: z.string().nullable(),
});

/** What went wrong while nobody was looking. Kept until the user has dismissed it. */
export type Incidents = z.infer<typeof incidents>;

export const NO_INCIDENTS: Incidents = {
  unwatched: null,
  unreadableCount: 0,
  restoredFromBackup: false,
  failedToneUri: null,
};

export const journalRecord = z.object({
  aliveAt: time,
  /** When the monitor was to run next; null if every alarm was Off. */
  wakeAt: time.nullable(),
  incidents,
});
export type Journal = z.infer<typeof journalRecord>;

export const backupRecord = z.object({
  format: z.int(),
  records: z.record(z.string(), z.unknown()).catch({}),
});

export function parseJson(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

export function decode<T>(record: z.ZodType<T>, text: string | null | undefined): T | undefined {
  return record.safeParse(parseJson(text)).data;
}

export function encode<T>(record: z.ZodType<T>, value: T): string {
  return JSON.stringify(z.encode(record, value));
}
