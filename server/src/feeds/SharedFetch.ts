import pTimeout from 'p-timeout';
import type { Logger } from 'pino';

import { Fault } from '../Fault';
import { isRecent, MINUTE } from './timing';

const FIRST_BACK_OFF_MS = 2500;
const LONGEST_BACK_OFF_MS = 30_000;
const WAIT_AFTER_HANG_MS = 2000;

export interface Context {
  now: () => number;
  log: Logger;
}

export interface Answer<T> {
  value: T;
  /** When the exchange answered. */
  at: number;
}

/** One request to an exchange, shared by everyone who wants it, and backed off while it fails. */
export class SharedFetch<T> {
  last: Answer<T> | undefined;
  private failure: { fault: Fault; at: number; inARow: number } | undefined;
  private pending: Promise<Answer<T> | Fault> | undefined;

  constructor(
    private readonly name: string,
    private readonly context: Context,
  ) {}

  recent(maxAgeMs: number): Answer<T> | undefined {
    const { last } = this;
    return last && isRecent(last.at, maxAgeMs, this.context.now()) ? last : undefined;
  }

  async get(maxAgeMs: number, fetch: () => Promise<T>): Promise<Answer<T> | Fault> {
    return this.recent(maxAgeMs) ?? this.pending ?? this.backingOff() ?? this.start(fetch);
  }

  private backingOff(): Fault | undefined {
    if (!this.failure) return undefined;
    const { fault, at, inARow } = this.failure;
    const pauseMs = Math.min(FIRST_BACK_OFF_MS * 2 ** (inARow - 1), LONGEST_BACK_OFF_MS);
    return isRecent(at, pauseMs, this.context.now()) ? fault : undefined;
  }

  private start(fetch: () => Promise<T>): Promise<Answer<T> | Fault> {
    const { failure } = this;
    const attempt = this.attempt(fetch).finally(() => (this.pending = undefined));
    const hung =
      failure?.fault.reason === 'timeout' && isRecent(failure.at, MINUTE, this.context.now());
    // What just hung will likely hang again, and would hold up the rest of each reply.
    this.pending = hung
      ? pTimeout(attempt, { milliseconds: WAIT_AFTER_HANG_MS, fallback: () => failure.fault })
      : attempt;
    return this.pending;
  }

  private async attempt(fetch: () => Promise<T>): Promise<Answer<T> | Fault> {
    const { context, name } = this;
    try {
      this.last = { value: await fetch(), at: context.now() };
      if (this.failure) context.log.info({ fetch: name }, 'exchange recovered');
      this.failure = undefined;
      return this.last;
    } catch (error) {
      const fault = Fault.from(error);
      const { reason, detail } = fault;
      // A request that never got its turn has cost the exchange nothing.
      if (reason !== 'busy') {
        this.failure = { fault, at: context.now(), inARow: (this.failure?.inARow ?? 0) + 1 };
      }
      context.log.warn({ fetch: name, reason, detail }, 'exchange failed');
      return fault;
    }
  }
}
