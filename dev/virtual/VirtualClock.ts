import type { Clock } from '@belfry/app/src/ports/Clock';

/** A clock that moves only when told to. */
export class VirtualClock implements Clock {
  private elapsed = 0;
  private request: { dueAt: number; wake: () => void } | null = null;

  constructor(private offset = 0) {}

  /** How long until the next wake; Infinity if none was asked for. */
  get wakesInMs(): number {
    return this.request ? Math.max(0, this.request.dueAt - this.elapsed) : Infinity;
  }

  now(): number {
    return this.elapsed + this.offset;
  }

  uptime(): number {
    return this.elapsed;
  }

  wakeIn(delayMs: number, wake: () => void): void {
    this.request = { dueAt: this.elapsed + delayMs, wake };
  }

  cancelWake(): void {
    this.request = null;
  }

  /** Sets the phone's clock forward or back. No time passes. */
  jump(ms: number): void {
    this.offset += ms;
  }

  /** Runs the next wake if it falls by `time`; otherwise moves to `time` and returns false. */
  stepToward(time: number): boolean {
    const { request } = this;
    if (!request || request.dueAt + this.offset > time) {
      this.moveTo(time);
      return false;
    }
    this.moveTo(request.dueAt + this.offset);
    this.request = null;
    request.wake();
    return true;
  }

  /** Lets time pass without waking anything. */
  moveTo(time: number): void {
    this.elapsed = Math.max(this.elapsed, time - this.offset);
  }
}
