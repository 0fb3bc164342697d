import { describe, expect, test } from 'vitest';

import { startProxy } from './proxy';

const PIONEX = 'https://api.pionex.com/api/v1/market/tickers';
const GMO_COIN = 'https://api.coin.z.com/public/v1/ticker';
const BULLIONVAULT = 'https://www.bullionvault.com/view_market_xml.do';

const orders = (limits) => limits.map((limit) => `<price quantity="1" limit="${limit}"/>`).join('');
const pitch = (securityId, currency, bids, asks) =>
  `<pitch securityId="${securityId}" considerationCurrency="${currency}">
    <buyPrices>${orders(bids)}</buyPrices><sellPrices>${orders(asks)}</sellPrices>
  </pitch>`;
const vaults = (...pitches) =>
  `<?xml version="1.0"?><envelope><message type="MARKET_DEPTH"><market>
    <pitches>${pitches.join('')}</pitches>
  </market></message></envelope>`;

// Each source's replies, and the [symbol, kind, price] of every market that they give.
const BULK_SOURCES = [
  [
    'bitkub',
    {
      'https://api.bitkub.com/api/v3/market/ticker': [
        { symbol: 'BTC_THB', last: '2400000.5' },
        { symbol: 'ETH_THB', last: 'n/a' },
      ],
    },
    [
      ['BTC/THB', 'spot', 2_400_000.5],
      ['ETH/THB', 'spot', null],
    ],
  ],
  [
    'coindcx',
    {
      'https://api.coindcx.com/exchange/ticker': [
        { market: 'BTCINR', last_price: '6000000' },
        { market: 'BTCINR_insta' },
        { market: 'DOTUSDT', last_price: 6.7 },
      ],
    },
    [
      ['BTC/INR', 'spot', 6_000_000],
      ['DOT/USDT', 'spot', 6.7],
    ],
  ],
  [
    'gmocoin',
    {
      [GMO_COIN]: {
        status: 0,
        data: [
          { symbol: 'BTC', last: '10500000' },
          { symbol: 'BTC_JPY', last: '10510000' },
        ],
      },
    },
    [
      ['BTC/JPY', 'spot', 10_500_000],
      ['BTC/JPY:JPY', 'future', 10_510_000],
    ],
  ],
  [
    'korbit',
    {
      'https://api.korbit.co.kr/v2/currencyPairs': {
        data: [
          { symbol: 'btc_krw', status: 'launched' },
          { symbol: 'old_krw', status: 'stopped' },
        ],
      },
      'https://api.korbit.co.kr/v2/tickers': {
        data: [
          { symbol: 'btc_krw', close: '97000000' },
          { symbol: 'old_krw', close: '3' },
        ],
      },
    },
    [['BTC/KRW', 'spot', 97_000_000]],
  ],
  [
    'paribu',
    { 'https://www.paribu.com/ticker': { BTC_TL: { last: 2_900_000 } } },
    [['BTC/TRY', 'spot', 2_900_000]],
  ],
  [
    'pionex',
    {
      [PIONEX]: { result: true, data: { tickers: [{ symbol: 'BTC_USDT', close: '70000' }] } },
      [`${PIONEX}?type=PERP`]: {
        result: true,
        data: { tickers: [{ symbol: 'BTC_USDT_PERP', close: '70100' }] },
      },
    },
    [
      ['BTC/USDT', 'spot', 70_000],
      ['BTC/USDT:USDT', 'future', 70_100],
    ],
  ],
  [
    'valr',
    {
      'https://api.valr.com/v1/public/marketsummary': [
        { currencyPair: 'BTCZAR', lastTradedPrice: '1300000' },
        { currencyPair: 'BTCZARPERP', lastTradedPrice: '1301000' },
      ],
    },
    [
      ['BTC/ZAR', 'spot', 1_300_000],
      ['BTC/ZAR:ZAR', 'future', 1_301_000],
    ],
  ],
  [
    'uphold',
    {
      'https://api.uphold.com/v0/ticker/USD': [
        { pair: 'XAUUSD', currency: 'USD', bid: '4100.1', ask: '4100.2' },
        { pair: 'DOGE-USD', currency: 'USD', bid: '0.21', ask: '0.22' },
      ],
    },
    [
      ['XAU/USD', 'bullion', 4100.15],
      ['DOGE/USD', 'spot', 0.215],
    ],
  ],
  [
    'bullionvault',
    {
      [BULLIONVAULT]: vaults(
        // The best orders of all vaults meet at 132,000 a kilogram.
        pitch('AUXLN', 'USD', [131_900, 131_000], [132_400]),
        pitch('AUXZU', 'USD', [90_000], [132_100]),
        // Neither a one-sided book nor a very wide one has a price.
        pitch('AGXLN', 'GBP', [1200], []),
        pitch('PTXLN', 'EUR', [30_000], [50_000]),
      ),
    },
    [
      ['XAU/USD', 'bullion', 4105.6589],
      ['XAG/GBP', 'bullion', null],
      ['XPT/EUR', 'bullion', null],
    ],
  ],
];

test.each(BULK_SOURCES)('%s names and prices its markets', async (id, replies, markets) => {
  const proxy = await startProxy(replies);
  const pairs = await proxy.pairs(id);
  expect(pairs.map((pair) => [pair.symbol, pair.marketKind, pair.lastPrice])).toEqual(markets);
  const [[symbol, , price]] = markets;
  expect((await proxy.ask(id, symbol)).body.prices).toEqual({ [symbol]: price });
  expect(new Set(proxy.urls())).toEqual(new Set(Object.keys(replies)));
});

test.each([
  ['goldapi', 'https://api.gold-api.com/price/XAG', { symbol: 'XAG', price: 48.62 }],
  [
    'swissquote',
    'https://forex-data-feed.swissquote.com/public-quotes/bboquotes/instrument/XAG/USD',
    [{ spreadProfilePrices: [{ spreadProfile: 'prime', bid: 48.6, ask: 48.64 }] }],
  ],
])('%s is asked for one metal at a time', async (id, url, reply) => {
  const proxy = await startProxy({ [url]: reply });
  expect((await proxy.ask(id, 'XAG/USD')).body.prices).toEqual({ 'XAG/USD': 48.62 });
  expect(await proxy.pairs(id)).toContainEqual(
    expect.objectContaining({ symbol: 'XAG/USD', marketKind: 'bullion' }),
  );
  expect(proxy.urls()).toEqual([url]);
});

describe('a failure sent with status 200', () => {
  test.each([
    ['pionex', { [PIONEX]: { result: false, code: 'MARKET_PARAMETER_ERROR' } }],
    ['gmocoin', { [GMO_COIN]: { status: 5, data: [{ symbol: 'BTC', last: '1' }] } }],
    ['bullionvault', { [BULLIONVAULT]: vaults() }],
  ])('by %s is a bad reply', async (id, replies) => {
    const proxy = await startProxy(replies);
    const reply = await proxy.ask(id, 'BTC/JPY');
    expect(reply).toMatchObject({ status: 502, body: { reason: 'bad_reply' } });
  });
});
