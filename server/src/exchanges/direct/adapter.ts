import { z } from 'zod';

import type { Listing, Market, PriceCall, Section } from '../../source';
import type { Segment } from '../../symbols';
import { PRICE_TIMEOUT_MS, type Upstream } from '../Upstream';

const METALS = ['XAU', 'XAG', 'XPT', 'XPD'];
/** The middle of a book wider than this is nobody's price. */
const WIDEST_SPREAD = 1.2;
/** No source that is asked pair by pair states a rate limit. */
const SPACING_MS = 200;

/** A source that ccxt does not cover. */
export type Adapter = (upstream: Upstream) => Section[];

/** A market in a ticker, unless its name could not be read, and its price. */
export type Row = readonly [listing: Listing | undefined, price?: number];

/** One unreadable price must not cost the other markets theirs. */
export const price = z.coerce.number().optional().catch(undefined);

export const getText = (upstream: Upstream, url: string): Promise<string> =>
  upstream.read(url, { timeout: PRICE_TIMEOUT_MS });

export const getJson = async <T>(
  upstream: Upstream,
  url: string,
  schema: z.ZodType<T>,
): Promise<T> => schema.parse(JSON.parse(await getText(upstream, url)));

/** Spot, or bullion where the base is a metal's ISO code. `names` is `[base, quote]`. */
export function outright(names: readonly string[]): Listing | undefined {
  const [base, quote, ...rest] = names.map((name) => name.toUpperCase());
  if (!base || !quote || base === quote || rest.length > 0) return undefined;
  const marketKind = METALS.includes(base) ? 'bullion' : 'spot';
  return { symbol: `${base}/${quote}`, base, quote, marketKind };
}

export function perpetual(names: readonly string[]): Listing | undefined {
  const pair = outright(names);
  return pair && { ...pair, symbol: `${pair.symbol}:${pair.quote}`, marketKind: 'future' };
}

/** For names with no separator, such as BTCZAR. The first quote that fits wins. */
export function splitAtQuote(name: string, quotes: readonly string[]): string[] {
  const quote = quotes.find((each) => name.endsWith(each));
  return quote ? [name.slice(0, -quote.length), quote] : [];
}

export function midpoint(bid = NaN, ask = NaN): number | undefined {
  const isSound = bid > 0 && ask > 0 && Math.max(ask / bid, bid / ask) <= WIDEST_SPREAD;
  // Rounded, to drop the noise that binary addition leaves.
  return isSound ? Number(((bid + ask) / 2).toPrecision(12)) : undefined;
}

/** A section that one ticker prices. The ticker also names the markets, unless `list` does. */
export function tickerSection(segment: Segment, read: () => Promise<Row[]>, list = read): Section {
  const call: PriceCall = {
    key: `${segment} ticker`,
    fetch: async () =>
      (await read()).flatMap(([listing, last]) =>
        listing ? [[listing.symbol, last] as const] : [],
      ),
  };
  return {
    segment,
    load: async () => ({
      markets: (await list()).flatMap(([listing]) => (listing ? { listing, call } : [])),
    }),
  };
}

/** A section that publishes no list of markets, and takes a request for each. */
export function perPairSection(
  symbols: readonly string[],
  read: (listing: Listing) => Promise<number | undefined>,
): Section {
  const marketOf = (listing: Listing): Market => ({
    listing,
    call: {
      key: listing.symbol,
      spacingMs: SPACING_MS,
      fetch: async () => [[listing.symbol, await read(listing)]],
    },
  });
  const markets = symbols.flatMap((symbol) => outright(symbol.split('/')) ?? []).map(marketOf);
  return { segment: 'all', load: () => Promise.resolve({ markets }) };
}
