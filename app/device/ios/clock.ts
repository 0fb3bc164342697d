import type { Clock } from '../../src/ports/Clock';

const SHORTEST_SLEEP_MS = 1000;

export function createClock(): Clock {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let leadMs = Date.now() - performance.now();
  let sleptMs = 0;
  return {
    now: () => Date.now(),
    uptime() {
      // This stands still while the phone sleeps, so what the date gains on it counts as sleep.
      const awakeMs = performance.now();
      const gainedMs = Date.now() - awakeMs - leadMs;
      leadMs += gainedMs;
      if (gainedMs > SHORTEST_SLEEP_MS) sleptMs += gainedMs;
      return awakeMs + sleptMs;
    },
    wakeIn(delayMs, wake) {
      clearTimeout(timer);
      timer = setTimeout(wake, delayMs);
    },
    cancelWake: () => clearTimeout(timer),
  };
}
