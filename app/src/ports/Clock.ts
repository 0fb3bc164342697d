export interface Clock {
  /** The phone's clock, in whole milliseconds. The user can set it. */
  now(): number;
  /** Milliseconds, sleep included, on a clock that nobody can set. */
  uptime(): number;
  /** Calls `wake` once after the delay, never from inside this call. Replaces any earlier request. */
  wakeIn(delayMs: number, wake: () => void): void;
  cancelWake(): void;
}
