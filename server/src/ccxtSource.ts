import { exchanges } from 'ccxt';

import type { Source } from './source';

const CATALOGUE = [
  { id: 'binance', name: 'Binance', category: 'altcoin' },
  { id: 'bitstamp', name: 'Bitstamp', category: 'fiat' },
  { id: 'kraken', name: 'Kraken', category: 'fiat' },
  { id: 'kucoin', name: 'KuCoin', category: 'altcoin' },
] as const;

export function ccxtSources(relayUrl: string | undefined): Source[] {
  return CATALOGUE.map((entry) => ({
    ...entry,
    connect() {
      const exchange = new exchanges[entry.id]({ proxyUrl: relayUrl && `${relayUrl}/` });
      return {
        listMarkets: async () =>
          Object.values(await exchange.loadMarkets(true)).flatMap((market) => {
            if (!market?.spot || market.active === false) return [];
            const { symbol, base, quote } = market;
            return { symbol, base, quote, marketKind: 'spot' as const };
          }),
        fetchPrices: async () =>
          new Map(
            Object.entries(await exchange.fetchTickers()).flatMap(([symbol, { last }]) =>
              last ? [[symbol, last] as const] : [],
            ),
          ),
      };
    },
  }));
}
