import type { Alarm } from './alarm';
import { FAILURES_UNTIL_ERROR } from './limits';
import type { Pause } from './schedule';

export interface WatchStatus {
  kind: 'idle' | 'watching' | 'failing' | Pause;
  /** How many alarms it is true of. */
  count: number;
}

/** True in Error, and of a ringing or snoozed alarm that would be in Error otherwise. */
export function cannotGetPrices(alarm: Alarm): boolean {
  if (alarm.state === 'off') return false;
  const exhausted = alarm.failureCount >= FAILURES_UNTIL_ERROR || alarm.lastError === 'unlisted';
  return alarm.state === 'error' || exhausted;
}

/** The list's header and the persistent notice both word this, so they cannot disagree. */
export function watchStatus(alarms: Iterable<Alarm>, pause: Pause | null): WatchStatus {
  const live = [...alarms].filter((alarm) => alarm.state !== 'off');
  if (live.length === 0) return { kind: 'idle', count: 0 };
  if (pause) return { kind: pause, count: live.length };
  const failing = live.filter(cannotGetPrices).length;
  return failing > 0
    ? { kind: 'failing', count: failing }
    : { kind: 'watching', count: live.length };
}
