import { z } from 'zod';

import {
  getJson,
  outright,
  perpetual,
  price,
  splitAtQuote,
  tickerSection,
  type Adapter,
  type Row,
} from './adapter';

const lastBySymbol = z.array(z.object({ symbol: z.string(), last: price }));
const closeBySymbol = z.array(z.object({ symbol: z.string(), close: price }));

export const bitkub: Adapter = (upstream) => [
  tickerSection('all', async () => {
    const url = 'https://api.bitkub.com/api/v3/market/ticker';
    const rows = await getJson(upstream, url, lastBySymbol);
    return rows.map(({ symbol, last }) => [outright(symbol.split('_')), last]);
  }),
];

const COINDCX_QUOTES = [
  'INR',
  'USDT',
  'USDC',
  'TUSD',
  'BUSD',
  'DAI',
  'BTC',
  'ETH',
  'BNB',
  'XRP',
  'TRX',
];
const coindcxTicker = z.array(z.object({ market: z.string(), last_price: price }));

export const coindcx: Adapter = (upstream) => [
  tickerSection('all', async () => {
    const rows = await getJson(upstream, 'https://api.coindcx.com/exchange/ticker', coindcxTicker);
    return rows.map((row) => [outright(splitAtQuote(row.market, COINDCX_QUOTES)), row.last_price]);
  }),
];

const gmocoinTicker = z.object({ status: z.literal(0), data: lastBySymbol });

export const gmocoin: Adapter = (upstream) => [
  tickerSection('all', async () => {
    const url = 'https://api.coin.z.com/public/v1/ticker';
    const { data } = await getJson(upstream, url, gmocoinTicker);
    // BTC is spot against the yen, and BTC_JPY the leveraged market.
    return data.map(({ symbol, last }) => [
      symbol.includes('_') ? perpetual(symbol.split('_')) : outright([symbol, 'JPY']),
      last,
    ]);
  }),
];

const KORBIT = 'https://api.korbit.co.kr/v2';
const korbitPairs = z.object({
  data: z.array(z.object({ symbol: z.string(), status: z.string().optional() })),
});
const korbitTickers = z.object({ data: closeBySymbol });

export const korbit: Adapter = (upstream) => [
  tickerSection(
    'all',
    async () => {
      const { data } = await getJson(upstream, `${KORBIT}/tickers`, korbitTickers);
      return data.map(({ symbol, close }) => [outright(symbol.split('_')), close]);
    },
    async () => {
      const { data } = await getJson(upstream, `${KORBIT}/currencyPairs`, korbitPairs);
      const trading = data.filter(({ status }) => status !== 'stopped');
      return trading.map(({ symbol }) => [outright(symbol.split('_'))]);
    },
  ),
];

const paribuTicker = z.record(z.string(), z.object({ last: price }));

export const paribu: Adapter = (upstream) => [
  tickerSection('all', async () => {
    const rows = await getJson(upstream, 'https://www.paribu.com/ticker', paribuTicker);
    return Object.entries(rows).map(([name, { last }]) => [
      outright(name.replace(/_TL$/i, '_TRY').split('_')),
      last,
    ]);
  }),
];

const pionexTickers = z.object({
  result: z.literal(true),
  data: z.object({ tickers: closeBySymbol }),
});

export const pionex: Adapter = (upstream) => {
  async function read(query: string): Promise<Row[]> {
    const url = `https://api.pionex.com/api/v1/market/tickers${query}`;
    const { data } = await getJson(upstream, url, pionexTickers);
    return data.tickers.map(({ symbol, close }) => {
      const names = symbol.split('_');
      return [names[2] === 'PERP' ? perpetual(names.slice(0, 2)) : outright(names), close];
    });
  }
  return [tickerSection('spot', () => read('')), tickerSection('swap', () => read('?type=PERP'))];
};

const VALR_QUOTES = ['ZAR', 'USDC', 'USDT', 'EURC', 'BTC', 'ETH'];
const valrSummary = z.array(z.object({ currencyPair: z.string(), lastTradedPrice: price }));

export const valr: Adapter = (upstream) => [
  tickerSection('all', async () => {
    const url = 'https://api.valr.com/v1/public/marketsummary';
    const rows = await getJson(upstream, url, valrSummary);
    return rows.map(({ currencyPair, lastTradedPrice }) => {
      const names = splitAtQuote(currencyPair.replace(/PERP$/, ''), VALR_QUOTES);
      return [currencyPair.endsWith('PERP') ? perpetual(names) : outright(names), lastTradedPrice];
    });
  }),
];
