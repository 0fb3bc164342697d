import type { Exchange, Pair } from '@belfry/contract';

import type { Market } from './alarm';

export function marketOf(exchange: Pick<Exchange, 'id' | 'name'>, pair: Pair): Market {
  return {
    exchangeId: exchange.id,
    exchangeName: exchange.name,
    symbol: pair.symbol,
    pairBase: pair.base,
    pairQuote: pair.quote,
    marketKind: pair.marketKind,
    expiry: pair.expiry === undefined ? null : Date.parse(pair.expiry),
    strike: pair.strike ?? null,
    optionSide: pair.optionSide ?? null,
    priceUnit: pair.priceUnit ?? pair.quote,
  };
}

/** The market alone, without the rest of the alarm that carries it. */
export function pickMarket(source: Market): Market {
  const { exchangeId, exchangeName, symbol, pairBase, pairQuote } = source;
  const { marketKind, expiry, strike, optionSide, priceUnit } = source;
  const contract = { marketKind, expiry, strike, optionSide, priceUnit };
  return { exchangeId, exchangeName, symbol, pairBase, pairQuote, ...contract };
}
