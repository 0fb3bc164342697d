import { describe, expect, test, vi } from 'vitest';

import { NO_INCIDENTS } from '../../src/storage/records';
import { ABOVE_110, percentMove, phoneWith } from '../TestPhone';

const KEY = 'belfry/alarm/a';
const BROKEN = new Error('Input/output error');

/** Stopped, with two alarms in storage. The window of `b` fills three chunks. */
async function storedPhone() {
  const phone = await phoneWith({ a: ABOVE_110, b: percentMove(5, 1500) }, { snoozeMin: 9 });
  await phone.runFor(1500);
  await phone.kill();
  return phone;
}

const setAside = ({ store }) =>
  store.keysFrom('belfry/unreadable/').map((key) => store.entries.get(key));

describe.each([
  ['cut short', (text) => text.slice(0, 99)],
  ['empty', () => ''],
  ['not an object', () => 'null'],
  ['in an unknown state', (text) => text.replace('"active"', '"dozing"')],
  ['ringing for no reason', (text) => text.replace('"active"', '"ringing"')],
  ['without a limit', (text) => text.replace('"upperLimit":110', '"upperLimit":null')],
  ["under another alarm's id", (text) => text.replace('"id":"a"', '"id":"b"')],
])('a record that is %s', (_, damage) => {
  async function damagedPhone() {
    const phone = await storedPhone();
    const damaged = damage(phone.store.entries.get(KEY));
    phone.store.entries.set(KEY, damaged);
    return { phone, damaged };
  }

  test('is set aside and restored from the backup', async () => {
    const { phone, damaged } = await damagedPhone();
    await phone.start();
    await phone.feed(111);
    expect(phone.stateOf('a')).toBe('ringing');
    expect(phone.state.incidents).toEqual({ ...NO_INCIDENTS, restoredFromBackup: true });
    expect(setAside(phone)).toEqual([damaged]);
  });

  test('and has no backup is set aside and reported, and costs no other', async () => {
    const { phone, damaged } = await damagedPhone();
    phone.backup.text = null;
    await phone.start();
    expect(phone.notices).toMatchObject([{ title: 'Check your alarms', silent: false }]);
    await phone.downFor(5);
    expect(phone.ids).toEqual(['b']);
    expect(phone.state.incidents.unreadableCount).toBe(1);
    expect(setAside(phone)).toEqual([damaged]);
  });
});

test('an unreadable record stays where it is until it can be set aside', async () => {
  const phone = await storedPhone();
  phone.store.entries.set(KEY, '{');
  phone.backup.text = null;
  phone.disk.refuses = (kind) => kind === 'set';
  await phone.start();
  await phone.runFor(10);
  expect(phone.store.entries.get(KEY)).toBe('{');
});

test.each(['settings', 'journal', 'format'])('a damaged %s record costs nothing', async (name) => {
  const phone = await storedPhone();
  phone.store.entries.set(`belfry/${name}`, '{"');
  await phone.start();
  expect([phone.ids, phone.state.settings.snoozeMin]).toEqual([['a', 'b'], 9]);
});

describe('the backup file', () => {
  test('restores the latest edits when Android has deleted the database', async () => {
    const phone = await storedPhone();
    await phone.start();
    for (const change of [
      () => phone.add('c', ABOVE_110),
      () => phone.monitor.move('c', 0),
      () => phone.edit('b', { note: 'Last words' }),
      () => phone.monitor.remove('a'),
    ]) {
      change();
      const expected = [...phone.state.alarms.values()].map(({ id, note }) => ({ id, note }));
      await phone.kill();
      phone.store.entries.clear();
      await phone.start();
      await phone.runFor(0);
      expect([...phone.state.alarms.values()]).toMatchObject(expected);
    }
    expect(phone.state.settings.snoozeMin).toBe(9);
    expect(phone.state.incidents.restoredFromBackup).toBe(true);
    expect(phone.store.keysFrom('belfry/alarm/')).toHaveLength(2);
  });

  test('is still used after a restore of which only a part was written', async () => {
    const phone = await storedPhone();
    phone.store.entries.clear();
    const write = vi.spyOn(phone.store, 'multiSet').mockImplementation(async (entries) => {
      for (const [key, text] of entries) if (key !== KEY) phone.store.entries.set(key, text);
      throw BROKEN;
    });
    await phone.start();
    await phone.kill();
    write.mockRestore();
    await phone.start();
    expect(phone.ids).toEqual(['a', 'b']);
  });

  test('brings back no deleted alarm when it is out of date', async () => {
    const phone = await storedPhone();
    await phone.start();
    phone.disk.refuses = (kind) => kind === 'backup';
    phone.monitor.remove('a');
    await phone.restart();
    expect(phone.ids).toEqual(['b']);
  });

  test('is written again when it is damaged', async () => {
    const phone = await storedPhone();
    const { text } = phone.backup;
    phone.backup.text = text.slice(0, 99);
    await phone.start();
    await phone.monitor.saved();
    expect(phone.backup.text).toBe(text);
  });

  test('is set aside and reported when it is damaged and the only copy', async () => {
    const phone = await storedPhone();
    phone.store.entries.clear();
    phone.backup.text = '{"format":1,"rec';
    await phone.start();
    await phone.monitor.saved();
    expect(setAside(phone)).toEqual(['{"format":1,"rec']);
    expect(phone.state.incidents.unreadableCount).toBe(1);
  });

  test('is waited for, not overwritten, when it is the only copy and will not open', async () => {
    const phone = await storedPhone();
    phone.store.entries.clear();
    vi.spyOn(phone.backup, 'read').mockRejectedValueOnce(BROKEN);
    await phone.start();
    expect(phone.state.phase).toBe('storageUnavailable');
    await phone.runFor(10);
    await phone.idle();
    expect(phone.ids).toEqual(['a', 'b']);
  });
});

test('storage that does not answer is reported, and tried until it does', async () => {
  const phone = await storedPhone();
  const read = vi.spyOn(phone.store, 'getAllKeys').mockRejectedValue(BROKEN);
  await phone.start();
  expect(phone.notices).toMatchObject([{ title: 'Watching has stopped', silent: false }]);
  read.mockRestore();
  await phone.runFor(10);
  await phone.idle();
  expect(phone.outputs.state).toMatchObject({ watching: 'Watching 2 alarms', notices: [] });
});

describe('samples', () => {
  test.each([
    ['cut short', (text) => text.slice(0, 300)],
    ['ended by a price of 0', (text) => text.replace('100]', '0]')],
    ['out of order', (text) => text.replace(',10000,', ',-10000,')],
    ["another market's", (text) => text.replace('kraken', 'bitstamp')],
  ])('in a chunk that is %s cost only that chunk', async (_, damage) => {
    const phone = await storedPhone();
    const [, middle] = phone.store.keysFrom('belfry/samples/b/');
    phone.store.entries.set(middle, damage(phone.store.entries.get(middle)));
    await phone.start();
    expect(phone.pricesOf('b')).toEqual(Array(151 - 64).fill(100));
    await phone.feed(106);
    expect(phone.stateOf('b')).toBe('ringing');
  });

  test('that cannot be read at all are collected again', async () => {
    const phone = await storedPhone();
    const read = phone.store.multiGet.bind(phone.store);
    vi.spyOn(phone.store, 'multiGet').mockImplementationOnce(read).mockRejectedValue(BROKEN);
    await phone.start();
    await phone.feed(106);
    expect(phone.alarm('b')).toMatchObject({ state: 'active', windowReady: false });
    expect(phone.store.keysFrom('belfry/samples/b/')).toHaveLength(1);
  });
});
