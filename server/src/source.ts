import type { Exchange, Pair } from '@belfry/contract';

import type { Segment } from './symbols';

export type Listing = Omit<Pair, 'lastPrice'>;

export type PriceRow = readonly [symbol: string, price: number | undefined];

/** One request to an exchange. Markets whose calls have the same key share it. */
export interface PriceCall {
  key: string;
  /** Set when the call prices one market alone: how far apart the exchange wants such calls. */
  spacingMs?: number;
  fetch(): Promise<PriceRow[]>;
}

export interface Market {
  listing: Listing;
  call: PriceCall;
}

export interface MarketList {
  markets: Market[];
  /** Whether the symbol may be missing only because its part of the list came back empty. */
  mayLack?(symbol: string): boolean;
}

/** Markets that are listed together, and so fail together. */
export interface Section {
  segment: Segment;
  load(): Promise<MarketList>;
}

/** An exchange as the proxy sees it. The entry point hands these in. */
export interface Source extends Exchange {
  sections: Section[];
}

/** An id as someone typed it, in the catalogue's spelling. */
export const exchangeIdOf = (typed: string): string => typed.trim().toLowerCase();
