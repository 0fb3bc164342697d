import { gunzipSync } from 'node:zlib';

import { exchangesSchema, MAX_SYMBOLS_PER_REQUEST } from '@belfry/contract';
import { describe, expect, test, vi } from 'vitest';

import { Feeds } from '../src/feeds/Feeds';
import { BINANCE, binanceReplies, MINUTE, SECOND, startProxy } from './proxy';

const SPOT = binanceReplies('spot', { BTC: 70_000, ETH: 3400.5, BABYDOGE: 0.00000000172 });
const WITH_PERPETUALS = { ...SPOT, ...binanceReplies('linear', { BTC: 70_100 }) };
const coins = (count) => Array.from({ length: count }, (_, index) => `C${index}`);

describe('the routes', () => {
  test('/health and /exchanges answer without asking any exchange', async () => {
    const proxy = await startProxy();
    expect((await proxy.get('/health')).body).toEqual({ status: 'ok' });
    const { body } = await proxy.get('/exchanges');
    expect(exchangesSchema.parse(body)).toEqual(body);
    expect(body).toContainEqual({ id: 'kraken', name: 'Kraken', category: 'fiat' });
    expect(proxy.requests).toEqual([]);
  });

  test('/pairs lists each market with its last price', async () => {
    const proxy = await startProxy(binanceReplies('spot', { BTC: 70_000 }));
    expect(await proxy.pairs('binance')).toEqual([
      { symbol: 'BTC/USDT', base: 'BTC', quote: 'USDT', marketKind: 'spot', lastPrice: 70_000 },
    ]);
  });

  test('/prices gives every price, stamped with when the exchange answered', async () => {
    const proxy = await startProxy(SPOT);
    await proxy.ask('binance', 'BTC/USDT');
    const answeredAt = proxy.requests.at(-1).at;
    await proxy.wait(SECOND);
    const { body, headers } = await proxy.get('/exchanges/binance/prices');
    expect(body).toEqual({
      fetchedAt: new Date(answeredAt).toISOString(),
      prices: { 'BTC/USDT': 70_000, 'ETH/USDT': 3400.5, 'BABYDOGE/USDT': 0.00000000172 },
    });
    expect(headers['cache-control']).toBe('no-store');
  });

  test('?pairs= gives only those, and names the unlisted', async () => {
    const proxy = await startProxy(SPOT);
    const { body } = await proxy.ask('binance', 'ETH/USDT', 'GONE/USDT', 'GONE/USDT');
    expect(body.prices).toEqual({ 'ETH/USDT': 3400.5 });
    expect(body.unlisted).toEqual(['GONE/USDT']);
  });

  test('ids and symbols may be typed in either case, with spaces around them', async () => {
    const proxy = await startProxy(SPOT);
    const { body } = await proxy.ask('Binance', 'btc/usdt', ' ETH/USDT');
    expect(body.prices).toEqual({ 'BTC/USDT': 70_000, 'ETH/USDT': 3400.5 });
  });

  test.each([
    ['gzip, br', 'gzip'],
    ['gzip;q=0', undefined],
    ['', undefined],
  ])('a long reply to a caller who accepts "%s" is encoded as %s', async (accepted, encoding) => {
    const prices = Object.fromEntries(coins(100).map((coin) => [coin, 2]));
    const proxy = await startProxy(binanceReplies('spot', prices));
    const { headers, rawPayload } = await proxy.finish(
      proxy.server.inject({
        url: '/exchanges/binance/pairs',
        headers: { 'accept-encoding': accepted },
      }),
    );
    expect(headers['content-encoding']).toBe(encoding);
    expect(headers.vary).toBe('accept-encoding');
    expect(JSON.parse(encoding ? gunzipSync(rawPayload) : rawPayload)).toHaveLength(100);
  });
});

describe('refusals', () => {
  test.each([
    '/exchanges/nowhere/pairs',
    '/exchanges/nowhere/prices?pairs=BTC/USD',
    '/exchanges/constructor/prices',
    '/exchanges/alpaca/pairs',
    '/nothing',
  ])('%s is not found', async (url) => {
    const proxy = await startProxy();
    expect(await proxy.get(url)).toMatchObject({ status: 404, body: { reason: 'not_found' } });
    expect(proxy.requests).toEqual([]);
  });

  test.each([
    ['an empty list', 'pairs='],
    ['a name with no quote', 'pairs=BTCUSD'],
    ['a trailing comma', 'pairs=BTC/USD,'],
    ['a repeated parameter', 'pairs=BTC/USD&pairs=ETH/USD'],
    ['a control character', 'pairs=BTC/U%00SD'],
    ['a path', 'pairs=../../account'],
    ['an overlong symbol', `pairs=${'A'.repeat(80)}/USD`],
    ['too many pairs', `pairs=${coins(MAX_SYMBOLS_PER_REQUEST + 1).join('/USD,')}/USD`],
  ])('%s is a bad request, and fetches nothing', async (_name, query) => {
    const proxy = await startProxy(SPOT);
    const reply = await proxy.get(`/exchanges/binance/prices?${query}`);
    expect(reply).toMatchObject({ status: 400, body: { reason: 'bad_request' } });
    expect(proxy.requests).toEqual([]);
  });

  test('a broken escape in the path is a bad request', async () => {
    const proxy = await startProxy();
    const reply = await proxy.get('/exchanges/%E0%A4/pairs');
    expect(reply).toMatchObject({ status: 400, body: { reason: 'bad_request' } });
  });

  test("the proxy's own failure is logged, and not shown", async () => {
    const proxy = await startProxy();
    vi.spyOn(Feeds.prototype, 'pairs').mockRejectedValue(new Error('in /srv/secret.js'));
    const { status, body } = await proxy.get('/exchanges/binance/pairs');
    expect([status, body]).toEqual([500, { reason: 'internal', message: 'The proxy failed.' }]);
    expect(proxy.logged).toMatchObject([{ err: { message: 'in /srv/secret.js' } }]);
  });

  test('the log does not record who watches what', async () => {
    const proxy = await startProxy(SPOT);
    await proxy.ask('binance', 'BTC/USDT');
    expect(proxy.logged).toEqual([]);
  });
});

describe('sharing', () => {
  test('one fetch serves every caller for five seconds, and no longer', async () => {
    const proxy = await startProxy(SPOT);
    await proxy.ask('binance', 'BTC/USDT');
    proxy.answer(binanceReplies('spot', { BTC: 71_000, ETH: 3500 }));
    await proxy.wait(5 * SECOND - 1);
    expect((await proxy.ask('binance', 'ETH/USDT')).body.prices).toEqual({ 'ETH/USDT': 3400.5 });
    await proxy.wait(1);
    expect((await proxy.ask('binance', 'ETH/USDT')).body.prices).toEqual({ 'ETH/USDT': 3500 });
    expect(proxy.count(BINANCE.spot.prices)).toBe(2);
  });

  test('a clock that is set back does not keep a price fresh', async () => {
    const proxy = await startProxy(SPOT);
    await proxy.ask('binance', 'BTC/USDT');
    proxy.answer(binanceReplies('spot', { BTC: 71_000 }));
    vi.setSystemTime(Date.now() - 60 * MINUTE);
    expect((await proxy.ask('binance', 'BTC/USDT')).body.prices).toEqual({ 'BTC/USDT': 71_000 });
  });

  test('a thousand callers at once, each with its own list, cause one fetch', async () => {
    const proxy = await startProxy(SPOT);
    const callers = coins(1000).map((coin) =>
      proxy.send(`/exchanges/binance/prices?pairs=BTC/USDT,${coin}/USDT`),
    );
    const replies = await proxy.finish(Promise.all(callers));
    expect(replies.filter(({ body }) => body.prices['BTC/USDT'] === 70_000)).toHaveLength(1000);
    expect(proxy.urls()).toEqual([BINANCE.spot.list, BINANCE.spot.prices]);
  });

  test('only the market types that callers ask for are fetched', async () => {
    const proxy = await startProxy(WITH_PERPETUALS);
    await proxy.ask('binance', 'BTC/USDT:USDT');
    expect(proxy.urls()).toEqual([BINANCE.linear.list, BINANCE.linear.prices]);
  });

  test('an hourly caller keeps an exchange loaded, and an idle one is released', async () => {
    const proxy = await startProxy(SPOT);
    async function firstRequestAfter(minutes) {
      await proxy.wait(minutes * MINUTE);
      proxy.requests.length = 0;
      await proxy.ask('binance', 'BTC/USDT');
      return proxy.urls()[0];
    }
    await proxy.ask('binance', 'BTC/USDT');
    expect(await firstRequestAfter(61)).toBe(BINANCE.spot.prices);
    expect(await firstRequestAfter(72)).toBe(BINANCE.spot.list);
  });

  test('nothing is fetched while nobody asks', async () => {
    const proxy = await startProxy(SPOT);
    await proxy.ask('binance', 'BTC/USDT');
    await proxy.wait(30 * MINUTE);
    expect(proxy.requests).toHaveLength(2);
  });
});

describe("callers' rate limit", () => {
  const from = (remoteAddress, forwardedFor?) => ({
    url: '/exchanges',
    remoteAddress,
    headers: forwardedFor ? { 'x-forwarded-for': forwardedFor } : {},
  });

  test('a caller past the limit waits out the minute, and costs no other', async () => {
    const proxy = await startProxy({}, { rateLimitPerMinute: 1 });
    await proxy.get(from('192.0.2.1'));
    expect(await proxy.get(from('192.0.2.1'))).toMatchObject({
      status: 429,
      headers: { 'retry-after': '60' },
      body: { reason: 'too_many_requests' },
    });
    expect((await proxy.get({ ...from('192.0.2.1'), url: '/health' })).status).toBe(200);
    expect((await proxy.get(from('192.0.2.2'))).status).toBe(200);
    await proxy.wait(MINUTE + 1);
    expect((await proxy.get(from('192.0.2.1'))).status).toBe(200);
  });

  test.each([
    ['is ignored by default', false, '192.0.2.2', 429],
    ['tells callers apart behind a trusted balancer', 'loopback', '192.0.2.2', 200],
    ['counts only where the balancer wrote it', 'loopback', '192.0.2.2, 192.0.2.1', 429],
  ])('a forwarded address %s', async (_name, trustProxy, second, status) => {
    const proxy = await startProxy({}, { rateLimitPerMinute: 1, trustProxy });
    await proxy.get(from('127.0.0.1', '192.0.2.1'));
    expect((await proxy.get(from('127.0.0.1', second))).status).toBe(status);
  });
});
