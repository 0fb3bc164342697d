import { expect, test } from 'vitest';

import { marketOf } from '../../engine/market';
import { marketDetail, marketTitle } from '../../i18n/marketWording';
import { wordsFor } from '../../i18n/words';
import { createPairSearch } from './pairSearch';

const words = wordsFor('en', []);
const exchange = { id: 'x', name: 'X' };
const pair = (symbol, marketKind = 'spot', more = {}) => {
  const [base, quote] = symbol.split(/[/:]/);
  return { symbol, base, quote, marketKind, lastPrice: null, ...more };
};
const expiry = '2027-03-26T08:00:00.000Z';
const option = { expiry, strike: 80000, priceUnit: 'BTC' };
const call = pair('BTC/USD:BTC-270326-80000-C', 'option', { ...option, optionSide: 'call' });
const future = pair('BTC/USD:BTC-270326', 'future', { expiry });
const gold = pair('XAU/USD', 'bullion');
const search = createPairSearch(words, exchange, [
  pair('BTC/USD:BTC-270326-80000-P', 'option', { ...option, optionSide: 'put' }),
  pair('BTC/USD:BTC-270326-18000-P', 'option', { ...option, strike: 18000, optionSide: 'put' }),
  pair('BTC/USD:BTC-270326-180000-C', 'option', { ...option, strike: 180000, optionSide: 'call' }),
  { ...call, symbol: 'BTC/USD:BTC-270226-80000-C', expiry: '2027-02-26T08:00:00.000Z' },
  call,
  future,
  gold,
  pair('BTC/USD:BTC', 'future'),
  ...['AIXBT/USD', 'LTC/USD', 'WBTC/USD', 'ETH/BTC', 'BTC/AUD', 'BTC/USDT', 'BTC/USD'].map(
    (symbol) => pair(symbol),
  ),
]);

test.each([
  'btcusd',
  'btc-usd',
  'BTC USD',
  'btc/usd',
  'BTC_USD',
  'xbt',
  'XBTUSD',
  'bitcoin',
  'btc',
  '',
])('"%s" finds BTC/USD first', (query) => {
  expect(search(query)[0].symbol).toBe('BTC/USD');
});

test.each([
  ['btcusdt', 'BTC/USDT'],
  ['wbtc', 'WBTC/USD'],
  ['btc perp', 'BTC/USD:BTC'],
  ['gold', gold.symbol],
  ['litecoin', 'LTC/USD'],
  ['btc 80 000 put', 'BTC/USD:BTC-270326-80000-P'],
  ['BTC-26MAR27-80000-P', 'BTC/USD:BTC-270326-80000-P'],
  ['BTC-26MAR27-80000-C', call.symbol],
  ['BTC-26MAR27', future.symbol],
  [call.symbol, call.symbol],
  ['BTC/USD:BTC-270326-80000-P', 'BTC/USD:BTC-270326-80000-P'],
])('"%s" finds %s first', (query, symbol) => {
  expect(search(query)[0].symbol).toBe(symbol);
});

test.each(['BTC 26 Mar 2027 80,000 Call', 'btc mar 80000 call', 'march 80 000 call'])(
  '"%s" finds that month and strike alone',
  (query) => expect(search(query)).toEqual([call]),
);

test('a coin that is not listed is not corrected into another', () => {
  expect(search('gitcoin')).toEqual([]);
});

test.each([
  ['BTC 26 Mar 2027 80,000 Call', 'Mark price in BTC', call],
  ['BTC/USD 26 Mar 2027', 'Future · settled in BTC', future],
  ['SOL/USDT', 'Perpetual', pair('SOL/USDT:USDT', 'future')],
  ['XAU/USD', 'per troy ounce', gold],
])('a market is named "%s", "%s"', (title, detail, listed) => {
  const market = marketOf(exchange, listed);
  expect([marketTitle(words, market), marketDetail(words, market)]).toEqual([title, detail]);
});
