import type { Route } from './recordings';

export const BINANCE = {
  spot: {
    list: 'https://api.binance.com/api/v3/exchangeInfo',
    prices: 'https://api.binance.com/api/v3/ticker/24hr',
  },
  linear: {
    list: 'https://fapi.binance.com/fapi/v1/exchangeInfo',
    prices: 'https://fapi.binance.com/fapi/v1/ticker/24hr',
  },
  inverse: {
    list: 'https://dapi.binance.com/dapi/v1/exchangeInfo',
    prices: 'https://dapi.binance.com/dapi/v1/ticker/24hr',
  },
  option: {
    list: 'https://eapi.binance.com/eapi/v1/exchangeInfo',
    prices: 'https://eapi.binance.com/eapi/v1/mark',
  },
};

/** Replies in Binance's form, by URL: spot or perpetual markets against USDT, from coins' prices. */
export function binanceReplies(
  type: 'spot' | 'linear',
  prices: Record<string, number>,
): Record<string, unknown> {
  const coins = Object.entries(prices);
  const isSpot = type === 'spot';
  return {
    [BINANCE[type].list]: {
      symbols: coins.map(([coin]) => ({
        symbol: `${coin}USDT`,
        status: 'TRADING',
        baseAsset: coin,
        quoteAsset: 'USDT',
        ...(!isSpot && { contractType: 'PERPETUAL', marginAsset: 'USDT' }),
      })),
    },
    [BINANCE[type].prices]: coins.map(([coin, price]) => ({
      symbol: `${coin}USDT`,
      lastPrice: String(price),
      openPrice: (price * 0.99).toFixed(8),
      volume: '1250.5',
      ...(isSpot && { bidQty: '1.5' }),
    })),
  };
}

export const routesOf = (replies: Record<string, unknown>): Route[] =>
  Object.entries(replies).map(([urlPrefix, body]) => ({ urlPrefix, body }));
