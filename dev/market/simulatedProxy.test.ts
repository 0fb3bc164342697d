import { exchangesSchema, MARKET_KINDS, pairsSchema } from '@belfry/contract';
import { CATALOGUE } from '@belfry/server/exchanges/catalogue';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { buildSimulatedProxy } from './buildSimulatedProxy';
import { CONTROL_PATH } from './control';

const BTC = { exchangeId: 'kraken', symbol: 'BTC/USD' };
const HOUR = 3_600_000;

let proxy;
beforeEach(async () => {
  proxy = await buildSimulatedProxy();
  await tell({ type: 'hold', on: true });
});
afterEach(async () => {
  vi.restoreAllMocks();
  await proxy.close();
});

const get = async (url) => (await proxy.inject(url)).json();
const tell = (body) => proxy.inject({ method: 'POST', url: CONTROL_PATH, body });
const askForBitcoin = () => get('/exchanges/kraken/prices?pairs=BTC/USD');

test('every exchange of the catalogue has priced pairs, and all four kinds occur', async () => {
  const exchanges = exchangesSchema.parse(await get('/exchanges'));
  expect(exchanges.map(({ id }) => id)).toEqual(CATALOGUE.map(({ id }) => id));
  const kinds = new Set();
  for (const { id } of exchanges) {
    const pairs = pairsSchema.parse(await get(`/exchanges/${id}/pairs`));
    expect(pairs.filter(({ lastPrice }) => !lastPrice)).toEqual([]);
    pairs.forEach(({ marketKind }) => kinds.add(marketKind));
  }
  expect(kinds).toEqual(new Set(MARKET_KINDS));
  expect(proxy.server.listening).toBe(false);
});

test.each([
  ['kraken', 'ETH/USD', 'spot'],
  ['bitstamp', 'BTC/USD', 'spot'],
  ['upbit', 'BTC/KRW', 'spot'],
  ['binance', 'BABYDOGE/USDT', 'spot'],
  ['binance', 'ETH/USDT:USDT', 'future'],
  ['bybit', 'SOL/USDT:USDT', 'future'],
  ['bullionvault', 'XAU/USD', 'bullion'],
])('%s lists %s as %s', async (id, symbol, marketKind) => {
  const pairs = await get(`/exchanges/${id}/pairs`);
  expect(pairs.find((pair) => pair.symbol === symbol)).toMatchObject({ marketKind });
});

test('Deribit has a chain of options as long as the real one', async () => {
  const pairs = await get('/exchanges/deribit/pairs');
  expect(pairs.filter(({ marketKind }) => marketKind === 'option')).toHaveLength(5040);
});

test('a price that is set or jolted shows on the very next request', async () => {
  await askForBitcoin();
  await tell({ type: 'price', ...BTC, price: 100 });
  expect((await askForBitcoin()).prices).toEqual({ 'BTC/USD': 100 });
  await tell({ type: 'jolt', ...BTC, percent: -6 });
  expect((await askForBitcoin()).prices).toEqual({ 'BTC/USD': 94 });
});

test.each([
  [{ type: 'unlist', ...BTC }, { unlisted: ['BTC/USD'] }],
  [{ type: 'fail', exchangeId: 'kraken' }, { reason: 'unavailable' }],
])('%o starts and ends on the very next request', async (command, reply) => {
  const { prices } = await askForBitcoin();
  await tell({ ...command, on: true });
  expect(await askForBitcoin()).toMatchObject(reply);
  await tell({ ...command, on: false });
  expect(await askForBitcoin()).toMatchObject({ prices, unlisted: [] });
});

test('prices wander a little as time passes, unless the market is held', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(0.9);
  await tell({ type: 'price', ...BTC, price: 1000 });
  await tell({ type: 'skip', ms: HOUR });
  expect((await askForBitcoin()).prices).toEqual({ 'BTC/USD': 1000 });
  await tell({ type: 'hold', on: false });
  await tell({ type: 'skip', ms: HOUR });
  expect((await askForBitcoin()).prices['BTC/USD']).toBeCloseTo(1009.5, 1);
});

test('a command that makes no sense is refused', async () => {
  expect((await tell({ type: 'jolt', ...BTC, percent: -100 })).statusCode).toBe(400);
  expect((await tell({ type: 'price', ...BTC, symbol: 'NO/NE', price: 1 })).statusCode).toBe(404);
});
