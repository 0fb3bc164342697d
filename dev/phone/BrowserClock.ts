import type { Clock } from '@belfry/app/src/ports/Clock';

import { usePhone } from './phoneState';

/** Real time, plus however far the panel has run it forward. */
export class BrowserClock implements Clock {
  private request: { dueAt: number; wake: () => void; timer: number } | null = null;

  now(): number {
    return Date.now() + usePhone.getState().clockAheadMs;
  }

  uptime(): number {
    return performance.now() + usePhone.getState().clockAheadMs;
  }

  wakeIn(delayMs: number, wake: () => void): void {
    this.cancelWake();
    const timer = window.setTimeout(() => this.fire(wake), delayMs);
    this.request = { dueAt: this.now() + delayMs, wake, timer };
  }

  cancelWake(): void {
    window.clearTimeout(this.request?.timer);
    this.request = null;
  }

  /** Runs every wake on the way, so that the time passes as it would have by itself. */
  async runForward(
    ms: number,
    around: { before: (stepMs: number) => Promise<void>; after: () => Promise<void> },
  ): Promise<void> {
    for (let leftMs = ms; leftMs > 0;) {
      const stepMs = Math.min(leftMs, Math.max(0, (this.request?.dueAt ?? Infinity) - this.now()));
      leftMs -= stepMs;
      await around.before(stepMs);
      usePhone.setState(({ clockAheadMs }) => ({ clockAheadMs: clockAheadMs + stepMs }));
      if (this.request) {
        const { dueAt, wake } = this.request;
        if (dueAt <= this.now()) this.fire(wake);
        else this.wakeIn(dueAt - this.now(), wake);
      }
      await around.after();
    }
  }

  private fire(wake: () => void): void {
    this.cancelWake();
    wake();
  }
}
