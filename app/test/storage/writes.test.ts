import { describe, expect, test, vi } from 'vitest';

import { cacheStorage } from '../../src/storage/cacheStorage';
import { ABOVE_110, FIVE_PERCENT_IN_A_MINUTE, percentMove, phoneIn, phoneWith } from '../TestPhone';

async function phoneWithLongWindow() {
  const phone = await phoneWith({ long: percentMove(5, 3600) });
  await phone.runFor(3600);
  return phone;
}

const chunksOf = (phone) => phone.store.keysFrom('belfry/samples/long/');

describe('a failed write', () => {
  test('is shown, and tried again although every alarm is Off', async () => {
    const phone = await phoneIn('off');
    phone.disk.refuses = () => true;
    phone.edit('a', { note: 'Keep this' });
    expect(await phone.monitor.saved()).toBe(false);
    expect(phone.state.saveFailed).toBe(true);
    phone.disk.refuses = () => false;
    await phone.runFor(10);
    expect(phone.state.saveFailed).toBe(false);
    await phone.restart();
    expect(phone.alarm('a').note).toBe('Keep this');
  });

  test('does not hold back a ring', async () => {
    const phone = await phoneIn('active');
    phone.disk.refuses = () => true;
    await phone.feed(111);
    expect(phone.ring.alarms).toMatchObject([{ id: 'a' }]);
  });

  test('costs no window once the fault has passed', async () => {
    const phone = await phoneWithLongWindow();
    phone.disk.refuses = (kind) => kind === 'set';
    await phone.runFor(120);
    phone.disk.refuses = () => false;
    await phone.runFor(10);
    await phone.restart();
    expect(phone.pricesOf('long')).toHaveLength(361);
  });
});

describe('a slow write', () => {
  test('does not hold back a ring', async () => {
    const phone = await phoneIn('active');
    phone.disk.allow(0);
    const [reply] = phone.ask(111);
    await reply();
    expect(phone.disk.isStalled).toBe(true);
    expect(phone.ring.alarms).toMatchObject([{ id: 'a' }]);
  });

  test('does not swallow an edit that is made during it', async () => {
    const phone = await phoneIn('active');
    phone.disk.allow(0);
    phone.edit('a', { note: 'First' });
    await phone.idle();
    phone.edit('a', { note: 'Second' });
    phone.disk.allow(Infinity);
    await phone.restart();
    expect(phone.alarm('a').note).toBe('Second');
  });
});

describe.each([0, 1, 2, 3, 4, 5])('a kill after %d writes', (writes) => {
  async function killAndRestart(phone) {
    phone.disk.allow(writes);
    await phone.crash();
    await phone.start();
    await phone.runFor(0);
  }

  test('buries no move under its own sample', async () => {
    const phone = await phoneWith({ a: FIVE_PERCENT_IN_A_MINUTE });
    await phone.runFor(60);
    await phone.downFor(100);
    await phone.monitor.saved();
    phone.disk.allow(0);
    phone.edit('a', { note: 'Still being written' });
    await phone.idle();
    const [reply] = phone.ask(90);
    await reply();
    await killAndRestart(phone);
    expect(phone.stateOf('a')).toBe('ringing');
  });

  test("lets no market's prices serve another", async () => {
    const phone = await phoneWith({ a: FIVE_PERCENT_IN_A_MINUTE });
    await phone.runFor(60);
    phone.prices.setPrice(5, { symbol: 'ETH/USD' });
    phone.disk.allow(0);
    phone.edit('a', { symbol: 'ETH/USD' });
    const [reply] = phone.ask(100);
    await reply();
    await killAndRestart(phone);
    const ownPrice = phone.alarm('a').symbol === 'ETH/USD' ? 5 : 100;
    expect([...new Set(phone.pricesOf('a'))]).toEqual([ownPrice]);
    expect(phone.alarm('a').firingCount).toBe(0);
  });
});

describe('on a full disk', () => {
  test('cached lists make way for an alarm before any window does', async () => {
    const phone = await phoneWithLongWindow();
    const cache = cacheStorage(phone.store);
    await cache.setItem('belfry/cache-pairs', 'x'.repeat(5000));
    phone.store.capacity = phone.store.size;
    await cache.setItem('belfry/cache-exchanges', 'No room, and no error');
    phone.add('new', ABOVE_110);
    await phone.restart();
    expect(phone.ids).toEqual(['long', 'new']);
    expect(phone.pricesOf('long')).toHaveLength(361);
    expect(await cache.getItem('belfry/cache-pairs')).toBeNull();
  });

  test('samples make way for an alarm, and go on serving from memory', async () => {
    const phone = await phoneWithLongWindow();
    phone.store.capacity = phone.store.size;
    phone.add('new', ABOVE_110);
    expect(await phone.monitor.saved()).toBe(true);
    await phone.feed(106);
    await phone.restart();
    expect([phone.stateOf('long'), phone.stateOf('new')]).toEqual(['ringing', 'active']);
  });
});

describe('chunks of samples', () => {
  test('are all that a quiet tick writes, and only the newest', async () => {
    const phone = await phoneWithLongWindow();
    const write = vi.spyOn(phone.store, 'multiSet');
    await phone.feed(101);
    const keys = write.mock.calls.flat(2).map(([key]) => key);
    expect(keys).toEqual([chunksOf(phone).at(-1)]);
  });

  test('are, once full, too long for the file that iOS rewrites at every save', async () => {
    const phone = await phoneWithLongWindow();
    const short = chunksOf(phone).filter((key) => phone.store.entries.get(key).length <= 1024);
    expect(short).toEqual([chunksOf(phone).at(-1)]);
  });

  test('are removed as they expire', async () => {
    const phone = await phoneWithLongWindow();
    await phone.runFor(2 * 3600);
    expect(chunksOf(phone).length).toBeLessThanOrEqual(Math.ceil(361 / 64) + 1);
  });

  test.each([
    ['is deleted', (phone) => phone.monitor.remove('long')],
    ['moves to another market', (phone) => phone.edit('long', { symbol: 'ETH/USD' })],
  ])('are removed when their alarm %s', async (_, act) => {
    const phone = await phoneWithLongWindow();
    act(phone);
    await phone.monitor.saved();
    expect(chunksOf(phone)).toEqual([]);
  });

  test('that a kill left without their alarm are removed at the next start', async () => {
    const phone = await phoneWithLongWindow();
    phone.disk.allow(2);
    phone.monitor.remove('long');
    await phone.crash();
    expect(chunksOf(phone)).toHaveLength(6);
    await phone.start();
    await phone.monitor.saved();
    expect([...phone.ids, ...chunksOf(phone)]).toEqual([]);
  });
});
