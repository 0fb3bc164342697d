import type { Exchange, Pair } from '@belfry/contract';

export type Listing = Omit<Pair, 'lastPrice'>;

export interface Connection {
  listMarkets(): Promise<Listing[]>;
  fetchPrices(): Promise<Map<string, number>>;
}

/** An exchange as the proxy sees it. The entry point hands these in. */
export interface Source extends Exchange {
  connect(): Connection;
}
