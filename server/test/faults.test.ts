import { describe, expect, test } from 'vitest';

import { BINANCE, binanceReplies, hang, MINUTE, SECOND, startProxy, status } from './proxy';

const COINS = { BTC: 70_000, ETH: 3400, SOL: 195 };
const SPOT = binanceReplies('spot', COINS);
const PERPETUALS = binanceReplies('linear', { BTC: 70_100 });
const PHONE_TIMEOUT_MS = 10 * SECOND;

// It takes no notice of the abort signal, as Node's own body sometimes does not.
const stallInBody = () => new Response(new ReadableStream());
const refuseConnection = () => Promise.reject(new TypeError('fetch failed'));

const FAULTS = [
  ['hangs', hang, 504, 'timeout'],
  ['stalls in the body', stallInBody, 504, 'timeout'],
  ['cannot be reached', refuseConnection, 502, 'unavailable'],
  ['answers 503', status(503), 502, 'unavailable'],
  ['redirects', status(302, { location: 'https://example.com/' }), 502, 'unavailable'],
  ['answers 429', status(429), 502, 'rate_limited'],
  ['limits with status 200', { code: -1003, msg: 'Slow down' }, 502, 'rate_limited'],
  ['answers with HTML', '<html>Back soon</html>', 502, 'bad_reply'],
  ['answers with an empty list', [], 502, 'bad_reply'],
  ['answers with half a reply', '[{"symbol":"BTCUSDT","lastPrice":"7', 502, 'bad_reply'],
];

describe.each(['list', 'prices'])('an exchange whose %s endpoint', (endpoint) => {
  test.each(FAULTS)('%s is reported in time, and recovers', async (_name, fault, code, reason) => {
    const proxy = await startProxy({ ...SPOT, [BINANCE.spot[endpoint]]: fault });
    const reply = await proxy.ask('binance', 'BTC/USDT');
    expect([reply.status, reply.body]).toEqual([
      code,
      { reason, message: expect.stringMatching(/^The exchange [a-z ,]+\.$/) },
    ]);
    expect(reply.virtualMs).toBeLessThan(PHONE_TIMEOUT_MS);

    proxy.answer(SPOT);
    await proxy.wait(20 * SECOND);
    expect((await proxy.ask('binance', 'BTC/USDT')).body.prices).toEqual({ 'BTC/USDT': 70_000 });
    expect(proxy.logged).toMatchObject([
      { msg: 'exchange failed', exchange: 'binance', reason },
      { msg: 'exchange recovered' },
    ]);
  });
});

describe('a failing exchange', () => {
  test('never has its last price passed off as new', async () => {
    const proxy = await startProxy(SPOT);
    await proxy.ask('binance', 'BTC/USDT');
    proxy.answer({ [BINANCE.spot.prices]: status(500) });
    await proxy.wait(5 * SECOND);
    expect((await proxy.ask('binance', 'BTC/USDT')).status).toBe(502);
  });

  test('is cut off when its reply has no end', async () => {
    const megabyte = new Uint8Array(2 ** 20).fill(32);
    const endless = () => new Response(new ReadableStream({ pull: (to) => to.enqueue(megabyte) }));
    const proxy = await startProxy({ ...SPOT, [BINANCE.spot.prices]: endless });
    expect((await proxy.ask('binance', 'BTC/USDT')).body.reason).toBe('bad_reply');
  });

  test('is asked ever less often, down to twice a minute', async () => {
    const proxy = await startProxy({ [BINANCE.spot.list]: status(500) });
    for (let second = 0; second < 100; second += 1) {
      await proxy.ask('binance', 'BTC/USDT');
      await proxy.wait(SECOND);
    }
    const times = proxy.requests.map(({ at }) => at / SECOND);
    expect(times.slice(1).map((at, index) => at - times[index])).toEqual([3, 5, 10, 20, 30, 30]);
  });

  test.each(['120', 'Mon, 01 Mar 2027 12:02:00 GMT'])(
    'is left alone for a Retry-After of %s',
    async (asked) => {
      const proxy = await startProxy({
        [BINANCE.spot.list]: status(429, { 'retry-after': asked }),
      });
      await proxy.ask('binance', 'BTC/USDT');
      proxy.answer(SPOT);
      await proxy.wait(110 * SECOND);
      expect((await proxy.ask('binance', 'BTC/USDT')).body.reason).toBe('rate_limited');
      expect(proxy.requests).toHaveLength(1);
      await proxy.wait(10 * SECOND);
      expect((await proxy.ask('binance', 'BTC/USDT')).status).toBe(200);
    },
  );

  test('slows no other', async () => {
    const proxy = await startProxy({
      [BINANCE.spot.list]: hang,
      'https://api.gold-api.com/price/XAU': { price: 4100 },
    });
    const answered = [];
    const callers = ['binance/prices?pairs=BTC/USDT', 'goldapi/prices?pairs=XAU/USD'].map(
      async (path) => answered.push(await proxy.send(`/exchanges/${path}`)),
    );
    await proxy.finish(Promise.all(callers));
    expect(answered).toMatchObject([{ status: 200, virtualMs: 0 }, { status: 504 }]);
  });

  test('still lists its pairs while only its prices fail', async () => {
    const proxy = await startProxy({ ...SPOT, [BINANCE.spot.prices]: hang });
    const pairs = await proxy.pairs('binance');
    expect(pairs.map(({ lastPrice }) => lastPrice)).toEqual([null, null, null]);
  });
});

describe('a failing market type', () => {
  test.each([
    ['list', status(500)],
    ['list', hang],
    ['prices', status(429)],
    ['prices', hang],
  ])('costs only its own symbols when its %s endpoint fails', async (endpoint, fault) => {
    const proxy = await startProxy({ ...SPOT, ...PERPETUALS, [BINANCE.linear[endpoint]]: fault });
    const { body, virtualMs } = await proxy.ask('binance', 'BTC/USDT:USDT', 'BTC/USDT');
    expect([body.prices, body.unlisted]).toEqual([{ 'BTC/USDT': 70_000 }, []]);
    expect(virtualMs).toBeLessThan(PHONE_TIMEOUT_MS);
  });

  test('that hangs again holds the other prices up for two seconds at most', async () => {
    const proxy = await startProxy({ ...SPOT, ...PERPETUALS, [BINANCE.linear.prices]: hang });
    await proxy.ask('binance', 'BTC/USDT', 'BTC/USDT:USDT');
    await proxy.wait(10 * SECOND);
    const reply = await proxy.ask('binance', 'BTC/USDT', 'BTC/USDT:USDT');
    expect(reply).toMatchObject({ status: 200, virtualMs: 2 * SECOND });
  });
});

describe('the list of markets', () => {
  async function afterListChangesTo(replies) {
    const proxy = await startProxy(SPOT);
    await proxy.ask('binance', 'BTC/USDT');
    proxy.answer(replies);
    await proxy.wait(2 * MINUTE);
    return proxy;
  }
  async function askTwice(proxy, symbol) {
    await proxy.ask('binance', symbol);
    await proxy.wait(10 * SECOND);
    return (await proxy.ask('binance', symbol)).body;
  }

  test('gains a new listing within ten minutes', async () => {
    const proxy = await afterListChangesTo(binanceReplies('spot', { ...COINS, NEW: 1 }));
    await proxy.wait(8 * MINUTE);
    expect((await proxy.pairs('binance')).map(({ base }) => base)).toContain('NEW');
  });

  test('is loaded again before a symbol is called unlisted', async () => {
    const proxy = await afterListChangesTo(binanceReplies('spot', { ...COINS, NEW: 1 }));
    expect((await proxy.ask('binance', 'NEW/USDT')).body.prices).toEqual({ 'NEW/USDT': 1 });
  });

  test('is loaded once a minute for an unlisted pair, which is priced when it returns', async () => {
    const proxy = await startProxy(SPOT);
    for (let tick = 0; tick < 7; tick += 1) {
      expect((await proxy.ask('binance', 'BACK/USDT')).body.unlisted).toEqual(['BACK/USDT']);
      proxy.answer(binanceReplies('spot', { ...COINS, BACK: 2 }));
      await proxy.wait(10 * SECOND);
    }
    expect((await proxy.ask('binance', 'BACK/USDT')).body.prices).toEqual({ 'BACK/USDT': 2 });
    expect(proxy.count(BINANCE.spot.list)).toBe(2);
  });

  test('loses a delisted pair by the tick after its price goes', async () => {
    const proxy = await afterListChangesTo(binanceReplies('spot', { BTC: 70_000, ETH: 3400 }));
    expect((await askTwice(proxy, 'SOL/USDT')).unlisted).toEqual(['SOL/USDT']);
  });

  test('that fails to reload costs no price, and calls nothing unlisted', async () => {
    const proxy = await afterListChangesTo({ [BINANCE.spot.list]: { symbols: [] } });
    const { body } = await proxy.ask('binance', 'BTC/USDT', 'NEW/USDT');
    expect([body.prices, body.unlisted]).toEqual([{ 'BTC/USDT': 70_000 }, []]);
  });

  test('that has lost most markets is believed only when it stays so', async () => {
    const proxy = await afterListChangesTo(binanceReplies('spot', { BTC: 70_000 }));
    expect((await askTwice(proxy, 'SOL/USDT')).unlisted).toEqual([]);
    await proxy.wait(16 * MINUTE);
    expect((await askTwice(proxy, 'SOL/USDT')).unlisted).toEqual(['SOL/USDT']);
  });

  test('that lacks a row of the ticker costs no other price', async () => {
    const proxy = await startProxy({
      'https://coinmate.io/api/tradingPairs': {
        data: [{ name: 'BTC_EUR', firstCurrency: 'BTC', secondCurrency: 'EUR' }],
      },
      'https://coinmate.io/api/tickerAll': { data: { NEW_EUR: { last: 1 }, BTC_EUR: { last: 5 } } },
    });
    expect((await proxy.ask('coinmate', 'BTC/EUR')).body.prices).toEqual({ 'BTC/EUR': 5 });
  });
});

test.each(['0', '0.000', null])(
  'a last price of %j is no price, whatever the open says',
  async (lastPrice) => {
    const [bitcoin, ...others] = SPOT[BINANCE.spot.prices];
    const untraded = { ...bitcoin, lastPrice, priceChange: '100' };
    const proxy = await startProxy({ ...SPOT, [BINANCE.spot.prices]: [untraded, ...others] });
    const { body } = await proxy.ask('binance', 'BTC/USDT', 'ETH/USDT');
    expect(body.prices).toEqual({ 'ETH/USDT': 3400 });
  },
);
