import { describe, expect, test, vi } from 'vitest';

import { BINANCE, binanceReplies, SECOND, startProxy } from './proxy';

const EXPIRY = '2027-03-26T08:00:00.000Z';
const FUTURE = 'BTC/USD:BTC-270326';
const CALL = 'BTC/USD:BTC-270326-80000-C';

const DERIBIT_API = 'https://www.deribit.com/api/v2/public';
const instrument = (instrument_name, kind, more = {}) => ({
  instrument_name,
  kind,
  base_currency: 'BTC',
  counter_currency: 'USD',
  settlement_currency: 'BTC',
  expiration_timestamp: Date.parse(EXPIRY),
  is_active: true,
  ...more,
});
const DERIBIT = {
  [`${DERIBIT_API}/get_instruments`]: {
    result: [
      instrument('BTC-PERPETUAL', 'future', { settlement_period: 'perpetual' }),
      instrument('BTC-26MAR27', 'future'),
      instrument('BTC-26MAR27-80000-C', 'option', { strike: 80_000, option_type: 'call' }),
      instrument('BTC-26FEB27', 'future', { expiration_timestamp: Date.parse('2027-02-26') }),
      instrument('BTC-FS-26MAR27_PERP', 'future_combo'),
    ],
  },
  [`${DERIBIT_API}/get_book_summary_by_currency?currency=BTC&kind=future`]: {
    result: [
      { instrument_name: 'BTC-PERPETUAL', last: 70_000, mark_price: 70_001 },
      { instrument_name: 'BTC-26MAR27', last: 70_500, mark_price: 70_501 },
    ],
  },
  [`${DERIBIT_API}/get_book_summary_by_currency?currency=BTC&kind=option`]: {
    result: [{ instrument_name: 'BTC-26MAR27-80000-C', last: 0.5, mark_price: 0.0105 }],
  },
};

const spotMarket = (symbol, baseAsset, status) => ({
  symbol,
  baseAsset,
  quoteAsset: 'USDT',
  status,
});
const spotTicker = (symbol, lastPrice) => ({ symbol, lastPrice, bidQty: '1' });

describe('kinds of market', () => {
  test('contracts are listed in full, without the expired and the combinations', async () => {
    const proxy = await startProxy(DERIBIT);
    const pair = { base: 'BTC', quote: 'USD', marketKind: 'future' };
    expect(await proxy.pairs('deribit')).toEqual([
      { ...pair, symbol: 'BTC/USD:BTC', lastPrice: 70_000 },
      { ...pair, symbol: FUTURE, lastPrice: 70_500, expiry: EXPIRY },
      {
        ...pair,
        symbol: CALL,
        marketKind: 'option',
        lastPrice: 0.0105,
        expiry: EXPIRY,
        strike: 80_000,
        optionSide: 'call',
        priceUnit: 'BTC',
      },
    ]);
  });

  test('a contract is unlisted from the moment that it expires', async () => {
    const proxy = await startProxy(DERIBIT);
    vi.setSystemTime(Date.parse(EXPIRY) - 2 * SECOND);
    const ask = async () => (await proxy.ask('deribit', CALL, 'BTC/USD:BTC')).body;
    expect((await ask()).prices).toEqual({ [CALL]: 0.0105, 'BTC/USD:BTC': 70_000 });
    await proxy.wait(2 * SECOND);
    const { prices, unlisted } = await ask();
    expect([prices, unlisted]).toEqual([{ 'BTC/USD:BTC': 70_000 }, [CALL]]);
  });

  test("Binance's inverse futures and options come from their own endpoints", async () => {
    const proxy = await startProxy({
      [BINANCE.inverse.list]: {
        symbols: [
          {
            symbol: 'BTCUSD_270326',
            contractType: 'CURRENT_QUARTER',
            contractStatus: 'TRADING',
            deliveryDate: Date.parse(EXPIRY),
            baseAsset: 'BTC',
            quoteAsset: 'USD',
            marginAsset: 'BTC',
          },
        ],
      },
      [BINANCE.inverse.prices]: [{ symbol: 'BTCUSD_270326', lastPrice: '70500' }],
      [BINANCE.option.list]: {
        optionSymbols: [
          {
            symbol: 'BTC-270326-60000-P',
            side: 'PUT',
            status: 'TRADING',
            strikePrice: '60000.000',
            expiryDate: Date.parse(EXPIRY),
            underlying: 'BTCUSDT',
            quoteAsset: 'USDT',
          },
        ],
      },
      [BINANCE.option.prices]: [{ symbol: 'BTC-270326-60000-P', markPrice: '412.5' }],
    });
    const put = 'BTC/USDT:USDT-270326-60000-P';
    const { body } = await proxy.ask('binance', FUTURE, put);
    expect(body.prices).toEqual({ [FUTURE]: 70_500, [put]: 412.5 });
    const listed = (await proxy.pairs('binance')).find(({ symbol }) => symbol === put);
    expect([listed.optionSide, listed.priceUnit]).toEqual(['put', undefined]);
  });

  test('dYdX, which has no ticker, is priced from its list of markets', async () => {
    const priced = (oraclePrice) => ({
      'https://indexer.dydx.trade/v4/perpetualMarkets': {
        markets: { 'BTC-USD': { ticker: 'BTC-USD', status: 'ACTIVE', oraclePrice } },
      },
    });
    const proxy = await startProxy(priced('70000'));
    await proxy.ask('dydx', 'BTC/USDC:USDC');
    proxy.answer(priced('70250.5'));
    await proxy.wait(5 * SECOND);
    const { body } = await proxy.ask('dydx', 'BTC/USDC:USDC');
    expect(body.prices).toEqual({ 'BTC/USDC:USDC': 70_250.5 });
  });
});

describe('traps', () => {
  test("a spot pair never gets a perpetual's price, even one missing from the list", async () => {
    const proxy = await startProxy({
      ...binanceReplies('spot', { BTC: 70_000, EOS: 0 }),
      ...binanceReplies('linear', { BTC: 70_100, EOS: 9 }),
      [BINANCE.linear.list]: binanceReplies('linear', { BTC: 0 })[BINANCE.linear.list],
    });
    const { body } = await proxy.ask('binance', 'BTC/USDT', 'BTC/USDT:USDT', 'EOS/USDT');
    expect(body.prices).toEqual({ 'BTC/USDT': 70_000, 'BTC/USDT:USDT': 70_100 });
  });

  test('a halted pair is unlisted, though the ticker still has its old price', async () => {
    const proxy = await startProxy({
      ...binanceReplies('spot', { BTC: 70_000, OLD: 3 }),
      [BINANCE.spot.list]: {
        symbols: [spotMarket('BTCUSDT', 'BTC', 'TRADING'), spotMarket('OLDUSDT', 'OLD', 'BREAK')],
      },
    });
    const { body } = await proxy.ask('binance', 'OLD/USDT');
    expect([body.prices, body.unlisted]).toEqual([{}, ['OLD/USDT']]);
  });

  test.each([
    ['TRADING', 'BREAK', 1],
    ['BREAK', 'TRADING', 2],
    ['TRADING', 'TRADING', 1],
  ])('of two markets with one symbol, %s and %s, the price is %d', async (first, second, price) => {
    const proxy = await startProxy({
      [BINANCE.spot.list]: {
        symbols: [spotMarket('AUSDT', 'A', first), spotMarket('A2USDT', 'A', second)],
      },
      [BINANCE.spot.prices]: [spotTicker('AUSDT', '1'), spotTicker('A2USDT', '2')],
    });
    expect((await proxy.ask('binance', 'A/USDT')).body.prices).toEqual({ 'A/USDT': price });
  });

  test.each(['0', '-1', '', null])('a price of %j is left out, and costs no other', async (bad) => {
    const proxy = await startProxy({
      ...binanceReplies('spot', { BTC: 1, ETH: 1 }),
      [BINANCE.spot.prices]: [spotTicker('BTCUSDT', bad), spotTicker('ETHUSDT', '3400')],
    });
    const { body } = await proxy.ask('binance', 'BTC/USDT', 'ETH/USDT');
    expect([body.prices, body.unlisted]).toEqual([{ 'ETH/USDT': 3400 }, []]);
  });

  test('a coin may be named in any script', async () => {
    const proxy = await startProxy(binanceReplies('spot', { 金币: 0.12 }));
    expect((await proxy.ask('binance', '金币/USDT')).body.prices).toEqual({ '金币/USDT': 0.12 });
  });

  test("Backpack's shares are priced, though its bare ticker lacks them", async () => {
    const api = 'https://api.backpack.exchange/api/v1';
    const proxy = await startProxy({
      '*': [],
      [`${api}/securities`]: [{ asset: 'ACME.US' }],
      [`${api}/tickers?interval=1d&source=External`]: [{ symbol: 'ACME.US_USDC', lastPrice: '42' }],
    });
    expect(await proxy.pairs('backpack')).toMatchObject([{ quote: 'USDC', lastPrice: 42 }]);
  });

  test("CoinSpot's BTC/USDT is hidden, since ccxt would price it in AUD", async () => {
    const proxy = await startProxy();
    const symbols = (await proxy.pairs('coinspot')).map(({ symbol }) => symbol);
    expect(symbols).toContain('BTC/AUD');
    expect(symbols).not.toContain('BTC/USDT');
  });
});

describe('an exchange with no bulk ticker', () => {
  const ALL = ['BTC/NIS', 'ETH/NIS', 'LTC/NIS', 'USDC/NIS'];
  const startBit2c = () => startProxy({ '*': { ll: 250_000 } });

  test('is asked only for listed pairs that callers name', async () => {
    const proxy = await startBit2c();
    await proxy.pairs('bit2c');
    const { body } = await proxy.ask('bit2c', 'BTC/NIS', 'ACCOUNT/BALANCE');
    expect([body.prices, body.unlisted]).toEqual([{ 'BTC/NIS': 250_000 }, ['ACCOUNT/BALANCE']]);
    expect(proxy.urls()).toEqual(['https://bit2c.co.il/Exchanges/BtcNis/Ticker.json']);
  });

  test('is asked within its rate limit, and a pair that did not fit goes next', async () => {
    const proxy = await startBit2c();
    const priced = async () => Object.keys((await proxy.ask('bit2c', ...ALL)).body.prices);
    expect(await priced()).toEqual(ALL.slice(0, 3));
    const [first] = proxy.requests;
    expect(proxy.requests.map(({ at }) => at - first.at)).toEqual([0, 3000, 6000]);
    await proxy.wait(10 * SECOND);
    expect(await priced()).toContain('USDC/NIS');
  });

  test('wants its pairs named when it has many', async () => {
    const proxy = await startProxy();
    expect(await proxy.get('/exchanges/coinspot/prices')).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('?pairs=') },
    });
    expect(proxy.requests).toEqual([]);
  });
});

test('a relay is put before every URL, which is encoded if it has a query', async () => {
  const relayUrl = 'http://relay.test/';
  const list = `${DERIBIT_API}/get_instruments`;
  const proxy = await startProxy({ [relayUrl + list]: DERIBIT[list] }, { relayUrl });
  await proxy.ask('deribit', CALL);
  await proxy.ask('goldapi', 'XAU/USD');
  expect(proxy.urls()).toEqual([
    'http://relay.test/https://www.deribit.com/api/v2/public/get_instruments',
    'http://relay.test/https%3A%2F%2Fwww.deribit.com%2Fapi%2Fv2%2Fpublic%2Fget_book_summary_by_currency%3Fcurrency%3DBTC%26kind%3Doption',
    'http://relay.test/https://api.gold-api.com/price/XAU',
  ]);
});
