import type { ExchangeFault } from '@belfry/contract';

const MESSAGES: Record<ExchangeFault, string> = {
  timeout: 'The exchange did not answer in time.',
  busy: 'More pairs are being watched than the exchange allows to be fetched.',
  rate_limited: 'The exchange is limiting requests.',
  unavailable: 'The exchange could not be reached, or refused the request.',
  bad_reply: 'The exchange sent an empty or unreadable reply.',
};

/** A failure of an exchange. Its message is fit for callers; its cause is for the log alone. */
export class Fault extends Error {
  constructor(
    readonly reason: ExchangeFault,
    cause?: unknown,
  ) {
    super(MESSAGES[reason], { cause: typeof cause === 'string' ? new Error(cause) : cause });
  }

  /** Trouble on the way is a Fault already, so any other error arose from reading the reply. */
  static from(error: unknown): Fault {
    return error instanceof Fault ? error : new Fault('bad_reply', error);
  }

  /** Cut short, since ccxt puts whole replies into its messages. */
  get detail(): string {
    return (this.cause instanceof Error ? this.cause.message : this.message).slice(0, 300);
  }
}
