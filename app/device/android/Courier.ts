const RETRY_MS = 1000;

type Call = () => Promise<unknown>;

/**
 * Makes native calls for the monitor, which says each thing once and must never see an error.
 * A call that fails is repeated until it works, or until a newer one has the same subject.
 */
export class Courier {
  private readonly newest = new Map<string, Call>();

  send(subject: string, call: Call): void {
    this.newest.set(subject, call);
    // One turn of the monitor can stop hundreds of alarms, and only its outcome matters.
    queueMicrotask(() => void this.attempt(subject, call));
  }

  private async attempt(subject: string, call: Call): Promise<void> {
    const isNewest = (): boolean => this.newest.get(subject) === call;
    if (!isNewest()) return;
    try {
      await call();
      if (isNewest()) this.newest.delete(subject);
    } catch (error) {
      console.error(error);
      setTimeout(() => void this.attempt(subject, call), RETRY_MS);
    }
  }
}
