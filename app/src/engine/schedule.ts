import type { Alarm } from './alarm';
import { RINGING_INTERVAL_SEC } from './limits';
import type { Settings } from './settings';

export type NetworkKind = 'wifi' | 'mobile' | 'offline';
export type Pause = 'offline' | 'mobile';

export function pauseOf(network: NetworkKind, settings: Settings): Pause | null {
  if (network === 'wifi' || (network === 'mobile' && settings.allowMobileData)) return null;
  return network;
}

function nextMultiple(time: number, stepSec: number): number {
  const step = stepSec * 1000;
  return (Math.floor(time / step) + 1) * step;
}

/** Checks fall on multiples of the interval, so that alarms share requests whenever they began. */
export function nextCheckAfter(alarm: Alarm, checkedAt: number): number {
  const regular = nextMultiple(checkedAt, alarm.updateIntervalSec);
  if (alarm.state !== 'ringing') return regular;
  return Math.min(regular, nextMultiple(checkedAt, RINGING_INTERVAL_SEC));
}

/** When the clock alone will change the alarm's state; Infinity if never. */
export function deadlineOf(alarm: Alarm, settings: Settings): number {
  if (alarm.state === 'snoozed') return alarm.snoozeUntil ?? Infinity;
  if (alarm.state !== 'ringing' || alarm.firedAt === null) return Infinity;
  const minutes = alarm.autoSnoozeMin ?? settings.autoSnoozeMin;
  return minutes ? alarm.firedAt + minutes * 60_000 : Infinity;
}

/** Room for a reply that takes its whole timeout. */
export const REPLY_ALLOWANCE_MS = 15_000;

export function isStale(alarm: Alarm, now: number): boolean {
  if (alarm.lastFetchAt === null) return false;
  return now - alarm.lastFetchAt > alarm.updateIntervalSec * 1000 + REPLY_ALLOWANCE_MS;
}
