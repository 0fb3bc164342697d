import { describe, expect, test } from 'vitest';

import { FORMAT_VERSION } from '../../src/storage/keys';
import { alarmRecord, encode, NO_INCIDENTS } from '../../src/storage/records';
import { ABOVE_110, TestPhone } from '../TestPhone';
// Phones hold data like this, so the file is never edited. A new format gets a file of its own.
import FORMAT_1 from './fixtures/format-1.json';

const STATES = [
  { id: 'active', state: 'active' },
  { id: 'off', state: 'off' },
  { id: 'ringing', state: 'ringing' },
  { id: 'snoozed', state: 'snoozed', snoozeUntil: Date.parse('2027-01-01T00:22:10Z') },
  { id: 'retraced', state: 'snoozed', snoozeUntil: null },
  { id: 'error', state: 'error', lastError: 'unlisted' },
];

/** Where an alarm's samples are ahead of its record. */
const lastFetchAt = '2027-01-01T00:15:10.000Z';
const NEWER_QUOTES = {
  active: { lastFetchAt, lastPrice: 100.91, previousPrice: 100.9 },
  ringing: { lastFetchAt, previousPrice: 111 },
};

function backupOf(format) {
  const records = Object.entries(FORMAT_1).filter(([key]) => /^belfry\/(alarm|settings)/.test(key));
  return JSON.stringify({ format, records: Object.fromEntries(records) });
}

async function phoneOpening(stored, backupText = null) {
  const phone = new TestPhone(Date.parse('2027-01-01T00:15:15Z'));
  for (const [key, value] of Object.entries(stored)) {
    phone.store.entries.set(key, JSON.stringify(value));
  }
  phone.backup.text = backupText;
  await phone.start();
  return phone;
}

describe('storage in format 1', () => {
  test('opens with every field of every alarm and setting, and the whole window', async () => {
    const phone = await phoneOpening(FORMAT_1);
    const { alarms, settings, incidents } = phone.state;
    expect([...alarms.values()]).toMatchObject(STATES);
    for (const [id, alarm] of alarms) {
      const stored = { ...FORMAT_1[`belfry/alarm/${id}`], ...NEWER_QUOTES[id] };
      expect(JSON.parse(encode(alarmRecord, alarm))).toMatchObject(stored);
    }
    expect(settings).toMatchObject(FORMAT_1['belfry/settings']);
    expect(incidents).toEqual(NO_INCIDENTS);
    const window = Array.from({ length: 91 }, (_, index) => (10_001 + index) / 100);
    expect(phone.pricesOf('active')).toEqual(window);
  });

  test('carries on where it stopped', async () => {
    const phone = await phoneOpening(FORMAT_1);
    expect(phone.ring).toMatchObject({ toneUri: 'file:///tones/5d41402a.mp3', vibrate: false });
    for (const alarm of phone.state.alarms.values()) phone.prices.setPrice(alarm.lastPrice, alarm);
    await phone.hold(106, 0);
    expect(phone.alarm('active').firedReason.move).toEqual({ from: 100.01, spanSec: 900 });
    await phone.runFor(960);
    expect(phone.alarm('snoozed')).toMatchObject({ state: 'ringing', firingCount: 2 });
    expect(phone.alarm('retraced')).toMatchObject({ state: 'snoozed', firingCount: 1 });
    expect(phone.stateOf('error')).toBe('active');
  });

  test('opens from its backup file alone', async () => {
    const phone = await phoneOpening({}, backupOf(1));
    expect([...phone.state.alarms.values()]).toMatchObject(STATES);
  });
});

const NEWER = FORMAT_VERSION + 1;

test.each([
  [
    'storage',
    { ...FORMAT_1, 'belfry/format': NEWER, 'belfry/alarm/new': { type: 'volume' } },
    null,
  ],
  ['a backup file', {}, backupOf(NEWER)],
])('%s in a newer format is left untouched, with a message', async (_, stored, backupText) => {
  const phone = await phoneOpening(stored, backupText);
  expect(phone.add('a', ABOVE_110)).toBeNull();
  phone.monitor.remove('off');
  phone.monitor.changeSettings({ snoozeMin: 1 });
  await phone.monitor.checkNow();
  await phone.runFor(600);

  expect(phone.disk.bytesWritten).toBe(0);
  expect([...phone.store.entries.keys()]).toEqual(Object.keys(stored));
  expect(phone.state.phase).toBe('newerFormat');
  expect(phone.notices).toMatchObject([{ body: expect.stringContaining('a newer version') }]);
});
