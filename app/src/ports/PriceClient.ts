import type { Exchange, Pair, Prices } from '@belfry/contract';

import type { FetchFailure } from '../engine/alarm';

/** Every call settles within 10 s, and rejects only with a FetchError. */
export interface PriceClient {
  listExchanges(): Promise<Exchange[]>;
  listPairs(exchangeId: string): Promise<Pair[]>;
  fetchPrices(exchangeId: string, symbols: readonly string[]): Promise<Prices>;
}

export class FetchError extends Error {
  readonly failure: FetchFailure;

  constructor(failure: FetchFailure, options?: ErrorOptions) {
    super(`Fetch failed: ${failure}`, options);
    this.failure = failure;
  }
}

export function failureOf(error: unknown): FetchFailure {
  return error instanceof FetchError ? error.failure : 'malformed';
}
