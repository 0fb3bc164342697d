import type { Exchange, MarketInterface, Ticker } from 'ccxt';

import type { Market, PriceCall, PriceRow } from '../../source';
import { listingOf } from './listingOf';
import { rawField, type Quirks, type TickerRequest } from './quirks';
import { throwAsFault } from './throwAsFault';

/** The markets that one call is asked for, by symbol. */
type Served = Map<string, MarketInterface>;

async function fetchPrices(
  exchange: Exchange,
  quirks: Quirks,
  request: TickerRequest,
  served: Served,
): Promise<PriceRow[]> {
  if (request.method === 'fetchMarkets') {
    const markets = (await exchange.fetchMarkets()).filter((market) => market !== undefined);
    return markets.map((market) => [market.symbol, Number(rawField(market, request.infoField))]);
  }
  const symbols = [...served.keys()];
  const tickers: Record<string, Ticker | undefined> =
    request.method === 'fetchTicker'
      ? { [symbols[0]!]: await exchange.fetchTicker(symbols[0]!) }
      : // A copy of the params, since ccxt may write to them.
        await exchange[request.method](request.symbolsBy ? symbols : undefined, {
          ...request.params,
        });
  // Only what was asked for: ccxt can file a perpetual that it does not know under a spot symbol.
  return [...served].map(([symbol, { option }]) => [
    symbol,
    tickers[symbol]?.[option || quirks.markPriced ? 'markPrice' : 'last'],
  ]);
}

/** The markets that can be watched, each with the call that prices it. */
export function marketsOf(exchange: Exchange, loaded: MarketInterface[], quirks: Quirks): Market[] {
  const calls = new Map<string, { call: PriceCall; served: Served }>();

  function callFor(market: MarketInterface): PriceCall {
    const request = quirks.request?.(market) ?? { method: 'fetchTickers' };
    const single = request.method === 'fetchTicker';
    const key = single ? market.symbol : JSON.stringify(request);
    const served = calls.get(key)?.served ?? new Map<string, MarketInterface>();
    const call = calls.get(key)?.call ?? {
      key,
      spacingMs: single ? exchange.rateLimit : undefined,
      fetch: () => fetchPrices(exchange, quirks, request, served).catch(throwAsFault),
    };
    calls.set(key, { call, served: served.set(market.symbol, market) });
    return call;
  }

  return loaded.flatMap((market) => {
    const listing = listingOf(market);
    return listing && !quirks.hide?.(market) ? { listing, call: callFor(market) } : [];
  });
}
