import type { MarketInterface } from 'ccxt';

import type { Listing } from '../../source';
import { shapeOf } from '../../symbols';

/** Undefined for what an alarm cannot watch: halted markets, indexes and combinations. */
export function listingOf(market: MarketInterface): Listing | undefined {
  const { symbol, base, quote, settle, type, strike, optionType } = market;
  if (market.active === false || !base || !quote || shapeOf(symbol).type !== type) return undefined;

  const pair = { symbol, base, quote };
  // Some exchanges give these two an expiry that means nothing.
  if (type === 'spot') return { ...pair, marketKind: 'spot' };
  if (type === 'swap') return { ...pair, marketKind: 'future' };

  if (!market.expiry) return undefined;
  const expiry = new Date(market.expiry).toISOString();
  if (type === 'future') return { ...pair, marketKind: 'future', expiry };

  if (optionType !== 'call' && optionType !== 'put') return undefined;
  return {
    ...pair,
    marketKind: 'option',
    expiry,
    strike: Number(strike) || undefined,
    optionSide: optionType,
    // An option that settles in its own coin has its premium in that coin.
    priceUnit: settle === base ? settle : undefined,
  };
}
