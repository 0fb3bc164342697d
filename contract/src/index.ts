import { z } from 'zod';

export const MAX_SYMBOLS_PER_REQUEST = 200;

export const CATEGORIES = ['fiat', 'altcoin', 'derivatives', 'bullion'] as const;
export type Category = (typeof CATEGORIES)[number];

export const MARKET_KINDS = ['spot', 'future', 'option', 'bullion'] as const;
export type MarketKind = (typeof MARKET_KINDS)[number];

export const exchangesSchema = z.array(
  z.object({ id: z.string(), name: z.string(), category: z.enum(CATEGORIES) }),
);
export type Exchange = z.infer<typeof exchangesSchema>[number];

export const pairsSchema = z.array(
  z.object({
    symbol: z.string(),
    base: z.string(),
    quote: z.string(),
    marketKind: z.enum(MARKET_KINDS),
    lastPrice: z.number().nullable(),
    /** A future without one is a perpetual. */
    expiry: z.iso.datetime().optional(),
    strike: z.number().optional(),
    optionSide: z.enum(['call', 'put']).optional(),
    /** Present only where the price is not in the quote currency. */
    priceUnit: z.string().optional(),
  }),
);
export type Pair = z.infer<typeof pairsSchema>[number];

export const pricesSchema = z.object({
  fetchedAt: z.iso.datetime({ offset: true }),
  // One unreadable price must not cost the other alarms theirs.
  prices: z.record(z.string(), z.number().nullable().catch(null)),
  unlisted: z.array(z.string()).optional(),
});
export type Prices = z.infer<typeof pricesSchema>;

/** Why an exchange gave no answer. */
export type ExchangeFault = 'timeout' | 'busy' | 'rate_limited' | 'unavailable' | 'bad_reply';

/** The body of every reply that is not a 200. */
export interface Refusal {
  reason: ExchangeFault | 'bad_request' | 'not_found' | 'too_many_requests' | 'internal';
  message: string;
}
