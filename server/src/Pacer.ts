import { Fault } from './Fault';

interface Turn {
  /** How long the next turn must wait after this one starts. */
  costMs: number;
  /** The lowest goes first. */
  rank: number;
  /** A turn that has not come by then is refused. */
  patienceMs: number;
}

interface Waiter extends Turn {
  start(): void;
}

/** Spaces requests out to fit a rate limit. */
export class Pacer {
  private readonly waiting = new Set<Waiter>();
  private resting = false;

  wait(turn: Turn): Promise<void> {
    return new Promise((resolve, reject) => {
      const impatience = setTimeout(() => {
        this.waiting.delete(waiter);
        reject(new Fault('busy'));
      }, turn.patienceMs);
      const waiter: Waiter = {
        ...turn,
        start() {
          clearTimeout(impatience);
          resolve();
        },
      };
      this.waiting.add(waiter);
      if (!this.resting) this.startNext();
    });
  }

  private startNext(): void {
    this.resting = this.waiting.size > 0;
    if (!this.resting) return;
    const next = [...this.waiting].reduce((best, each) => (each.rank < best.rank ? each : best));
    this.waiting.delete(next);
    next.start();
    setTimeout(() => this.startNext(), next.costMs);
  }
}
