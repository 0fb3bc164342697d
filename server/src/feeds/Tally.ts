import type { Prices } from '@belfry/contract';

import { BadRequest } from '../errors';
import type { Fault } from '../Fault';
import type { IndexedMarket } from './MarketIndex';
import { PRICES_FRESH_MS } from './timing';

export interface Perishable<T> {
  value: T;
  staleAt: number;
}

/** Gathers the answer to one request for prices, as its parts arrive. */
export class Tally {
  /** Some markets were left out because they must be asked for by name. */
  skipped = false;
  private readonly prices = new Map<string, number>();
  private readonly unlisted = new Set<string>();
  private fault: Fault | undefined;
  private oldestAt = Infinity;
  private firstExpiry = Infinity;

  /** `asked` is undefined when the caller wants every market. */
  constructor(private readonly asked: readonly string[] | undefined) {}

  add({ listing, expiresAt }: IndexedMarket, price: number | undefined, at: number): void {
    if (price !== undefined) this.prices.set(listing.symbol, price);
    this.oldestAt = Math.min(this.oldestAt, at);
    this.firstExpiry = Math.min(this.firstExpiry, expiresAt);
  }

  has({ listing }: IndexedMarket): boolean {
    return this.prices.has(listing.symbol);
  }

  unlist(symbol: string): void {
    this.unlisted.add(symbol);
  }

  fail(fault: Fault): void {
    this.fault ??= fault;
  }

  /** A failure costs only its own symbols, unless there is no price at all. */
  close(now: number): Perishable<Prices> {
    if (this.prices.size === 0) {
      if (this.fault) throw this.fault;
      if (this.skipped) {
        throw new BadRequest('This exchange prices one pair at a time. Name them with ?pairs=');
      }
    }
    const fetchedAt = Math.min(this.oldestAt, now);
    return {
      value: {
        fetchedAt: new Date(fetchedAt).toISOString(),
        prices: Object.fromEntries(this.prices),
        unlisted: this.asked?.filter((symbol) => this.unlisted.has(symbol)),
      },
      staleAt: Math.min(fetchedAt + PRICES_FRESH_MS, this.firstExpiry),
    };
  }
}
