import { describe, expect, test, vi } from 'vitest';

import { ABOVE_110, phoneIn, phoneWith, START } from '../TestPhone';

const HOURLY = { ...ABOVE_110, updateIntervalSec: 3600 };
const ON_BITSTAMP = { ...ABOVE_110, exchangeId: 'bitstamp' };

/** Fills with a line for each later request: the second, the exchange and the symbols. */
function requestsOf({ prices, clock }) {
  const requests = [];
  const answer = prices.fetchPrices.bind(prices);
  vi.spyOn(prices, 'fetchPrices').mockImplementation((exchangeId, symbols) => {
    requests.push(`${(clock.now() - START) / 1000} ${exchangeId} ${symbols}`);
    return answer(exchangeId, symbols);
  });
  return requests;
}

describe('requests', () => {
  test('go one to each exchange, and name each symbol once', async () => {
    const ether = { ...ABOVE_110, symbol: 'ETH/USD' };
    const phone = await phoneWith({ a: ABOVE_110, b: ON_BITSTAMP, c: ether, d: ABOVE_110 });
    const requests = requestsOf(phone);
    await phone.runFor(10);
    expect(requests).toEqual(['10 kraken BTC/USD,ETH/USD', '10 bitstamp BTC/USD']);
  });

  test('are shared by alarms that were made at different times', async () => {
    const phone = await phoneWith({ a: { ...ABOVE_110, updateIntervalSec: 30 } });
    const requests = requestsOf(phone);
    await phone.runFor(7);
    phone.add('b', { ...ABOVE_110, symbol: 'ETH/USD', updateIntervalSec: 60 });
    await phone.runFor(53);
    expect(requests).toEqual([
      '7 kraken ETH/USD',
      '30 kraken BTC/USD',
      '60 kraken BTC/USD,ETH/USD',
    ]);
  });

  test('serve only the alarms that are due', async () => {
    const phone = await phoneWith({ hourly: HOURLY, often: ABOVE_110 });
    await phone.feed(111);
    expect(phone.ring.alarms.map(({ id }) => id)).toEqual(['often']);
  });

  test('come every 10 s while an alarm rings', async () => {
    const phone = await phoneWith({ a: { ...HOURLY, upperLimit: 100 } });
    const requests = requestsOf(phone);
    await phone.runFor(20);
    expect(requests).toEqual(['10 kraken BTC/USD', '20 kraken BTC/USD']);
  });

  test('are not made up after a restart', async () => {
    const phone = await phoneIn('active');
    const requests = requestsOf(phone);
    await phone.downFor(605);
    await phone.runFor(5);
    expect(requests).toEqual(['605 kraken BTC/USD', '610 kraken BTC/USD']);
  });

  test('cover an Off alarm only while the list is on screen, and never ring it', async () => {
    const phone = await phoneIn('off');
    expect(phone.clock.wakesInMs).toBe(Infinity);
    phone.monitor.setListVisible(true);
    await phone.feed(120);
    expect(phone.alarm('a')).toMatchObject({ state: 'off', lastPrice: 120 });
    expect(phone.pricesOf('a')).toEqual([100]);
    phone.monitor.setListVisible(false);
    expect(phone.clock.wakesInMs).toBe(Infinity);
  });

  test('cover every alarm when the system grants a background check', async () => {
    const phone = await phoneWith({ a: HOURLY });
    await phone.hold(111, 60);
    await phone.monitor.checkNow();
    expect(phone.store.entries.get('belfry/alarm/a')).toContain('"state":"ringing"');
  });
});

describe('a pause', () => {
  test.each(['offline', 'mobile'])('(%s) fetches nothing and is no failure', async (network) => {
    const phone = await phoneWith({ a: HOURLY });
    const requests = requestsOf(phone);
    phone.setNetwork(network);
    await phone.hold(111, 4 * 3600 + 5);
    expect(phone.alarm('a')).toMatchObject({ state: 'active', failureCount: 0 });
    phone.setNetwork('wifi');
    await phone.runFor(0);
    expect(requests).toEqual(['14405 kraken BTC/USD']);
    expect(phone.stateOf('a')).toBe('ringing');
  });

  test('holds from the start, and ends when mobile data is allowed', async () => {
    const phone = await phoneWith({ a: HOURLY });
    phone.setNetwork('mobile');
    await phone.restart();
    await phone.hold(111, 5);
    expect(phone.stateOf('a')).toBe('active');
    phone.monitor.changeSettings({ allowMobileData: true });
    await phone.runFor(0);
    expect(phone.stateOf('a')).toBe('ringing');
  });

  test('that cuts a request off counts no failure for it', async () => {
    const phone = await phoneIn('active');
    const [fail] = phone.ask(0);
    phone.setNetwork('offline');
    phone.setNetwork('wifi');
    await fail();
    expect(phone.alarm('a').failureCount).toBe(0);
  });

  test('still lets a price that was on its way ring', async () => {
    const phone = await phoneIn('active');
    const [reply] = phone.ask(111);
    phone.setNetwork('mobile');
    await reply();
    expect(phone.stateOf('a')).toBe('ringing');
  });
});

describe('a reply', () => {
  test('rings without waiting for a slower exchange', async () => {
    const phone = await phoneWith({ slow: ON_BITSTAMP, quick: ABOVE_110 });
    const [, fromKraken] = phone.ask(111);
    await fromKraken();
    expect(phone.ring.alarms).toMatchObject([{ id: 'quick' }]);
  });

  test('reaches the list within a quarter of a second while another is awaited', async () => {
    const phone = await phoneWith({ slow: ON_BITSTAMP, quick: ABOVE_110 });
    const [, fromKraken] = phone.ask(105);
    await fromKraken();
    phone.clock.stepToward(phone.clock.now() + 250);
    expect(phone.alarm('quick').lastPrice).toBe(105);
  });

  test.each([111, 0])('of %d is ignored once a newer one has overtaken it', async (price) => {
    const phone = await phoneIn('active');
    const [older] = phone.ask(price);
    const [newer] = phone.ask(105);
    await newer();
    await older();
    expect(phone.alarm('a')).toMatchObject({ state: 'active', lastPrice: 105, failureCount: 0 });
  });

  test('that a frozen phone gets an hour late is a timeout', async () => {
    const phone = await phoneIn('active');
    const [reply] = phone.ask(111);
    phone.clock.moveTo(START + 3_600_000);
    await reply();
    expect(phone.alarm('a')).toMatchObject({ state: 'active', lastError: 'timeout' });
  });

  test.each([
    [120, 'active'],
    [105, 'ringing'],
  ])('is judged by a limit of %d that was set meanwhile', async (upperLimit, state) => {
    const phone = await phoneIn('active');
    const [reply] = phone.ask(upperLimit === 120 ? 115 : 106);
    phone.edit('a', { upperLimit });
    await reply();
    expect(phone.stateOf('a')).toBe(state);
  });

  test.each([
    ['switched off', (phone) => phone.send('switchOff', 'a')],
    ['deleted', (phone) => phone.monitor.remove('a')],
    ['moved to another market', (phone) => phone.edit('a', { exchangeId: 'bitstamp' })],
  ])('does not touch an alarm that was %s meanwhile', async (_, act) => {
    const phone = await phoneIn('active');
    const [reply] = phone.ask(111);
    act(phone);
    const { alarms } = phone.state;
    await reply();
    expect(phone.state.alarms).toBe(alarms);
    expect(phone.ring).toBeNull();
  });
});
