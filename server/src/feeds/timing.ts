import pTimeout from 'p-timeout';

export const MINUTE = 60_000;

/** How long one fetch serves all callers. */
export const PRICES_FRESH_MS = 5000;

/** A phone gives up after 10 s, and its network needs some of them. */
export const DEADLINE_MS = 8000;

/** A time in the future means that the clock was set back, and says nothing about age. */
export const isRecent = (at: number, maxAgeMs: number, now: number): boolean =>
  at <= now && now - at < maxAgeMs;

/** Says whether the work ended in time. If not, it goes on, for whoever asks next. */
export async function waitAtMost(milliseconds: number, work: Promise<unknown>[]): Promise<boolean> {
  return (await pTimeout(Promise.all(work), { milliseconds, message: false })) !== undefined;
}
