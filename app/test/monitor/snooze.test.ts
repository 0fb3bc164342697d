import { describe, expect, test } from 'vitest';

import { wordsFor } from '../../src/i18n/words';
import { phoneIn, phoneWith, START } from '../TestPhone';

const RINGS_AT_ONCE = { upperLimit: 100, updateIntervalSec: 3600 };
const clockAt = (seconds) =>
  wordsFor('en', [{ languageTag: 'en-GB' }]).time(START + seconds * 1000);

async function expectChangeAfter(phone, seconds, from, to) {
  await phone.runFor(seconds - 1);
  expect(phone.stateOf('a')).toBe(from);
  await phone.runFor(1);
  expect(phone.stateOf('a')).toBe(to);
}

describe('timed and automatic snooze', () => {
  test('are on time with an hourly check, offline and across restarts', async () => {
    const phone = await phoneWith({ a: RINGS_AT_ONCE }, { autoSnoozeMin: 2 });
    phone.setNetwork('offline');
    await phone.downFor(33);
    await expectChangeAfter(phone, 87, 'ringing', 'snoozed');
    await phone.downFor(33);
    await expectChangeAfter(phone, 267, 'snoozed', 'active');
  });

  test('ring again at the deadline if the price is still beyond', async () => {
    const phone = await phoneWith({ a: RINGS_AT_ONCE }, { snoozeMin: 7 });
    await phone.runFor(3);
    expect(phone.ring.alarms[0].snoozeLabel).toBe('Snooze 7 min');
    phone.press('snooze', 'a');
    await expectChangeAfter(phone, 420, 'snoozed', 'ringing');
  });

  test.each([
    [null, null, 'ringing'],
    [null, 1, 'snoozed'],
    [0, 1, 'ringing'],
    [1, null, 'snoozed'],
    [3, 1, 'ringing'],
  ])('of %s min, with the setting at %s, leave it %s after 1 min', async (own, setting, state) => {
    const a = { ...RINGS_AT_ONCE, autoSnoozeMin: own };
    const phone = await phoneWith({ a }, { autoSnoozeMin: setting });
    await expectChangeAfter(phone, 60, 'ringing', state);
  });

  test('begin at the restart if the time ran out while the app was down', async () => {
    const phone = await phoneWith({ a: RINGS_AT_ONCE }, { autoSnoozeMin: 1 });
    await phone.downFor(1000);
    expect(phone.ring).toBeNull();
    await expectChangeAfter(phone, 300, 'snoozed', 'ringing');
  });

  test('count from the latest firing', async () => {
    const phone = await phoneWith({ a: { upperLimit: 100, lowerLimit: 90, autoSnoozeMin: 1 } });
    await phone.feed(100, 100, 89);
    await expectChangeAfter(phone, 60, 'ringing', 'snoozed');
  });

  test('are no longer when the clock is set back', async () => {
    const phone = await phoneWith({ a: RINGS_AT_ONCE }, { autoSnoozeMin: 1 });
    phone.clock.jump(-3_600_000);
    await expectChangeAfter(phone, 60, 'ringing', 'snoozed');
    phone.clock.jump(-3_600_000);
    await expectChangeAfter(phone, 300, 'snoozed', 'ringing');
  });
});

test('a phone whose clock is back in 1970 at every boot goes on ringing', async () => {
  const phone = await phoneIn('retraced');
  for (let boot = 0; boot < 40; boot += 1) {
    await phone.kill();
    phone.clock.jump(-START);
    await phone.start();
    phone.clock.jump(START);
    await phone.feed(100);
  }
  await phone.feed(111);
  expect(phone.ring.alarms).toMatchObject([{ id: 'a' }]);
});

describe('an alarm that goes quiet by itself', () => {
  test('leaves one silent notice of what happened', async () => {
    const phone = await phoneIn('ringing');
    await phone.feed(114.5);
    await phone.hold(112, 400);
    await phone.feed(100);
    const body = `BTC/USD crossed 110 at ${clockAt(10)}, peaked at 114.5, retraced at ${clockAt(430)}`;
    expect(phone.notices).toEqual([
      { id: 'trace:a', title: 'BTC/USD · Kraken', body, silent: true },
    ]);
  });

  test('replaces that notice the next time', async () => {
    const phone = await phoneIn('retraced', { autoSnoozeMin: 1 });
    await phone.hold(120, 70);
    const body = expect.stringContaining('peaked at 120, snoozed itself');
    expect(phone.notices).toMatchObject([{ id: 'trace:a', body }]);
  });
});

test.each(['turnOff', 'snooze'])('pressing %s leaves no notice', async (action) => {
  const phone = await phoneIn('ringing');
  phone.press(action, 'a');
  expect(phone.notices).toEqual([]);
});

describe('the history of rings', () => {
  test('says when and why each began, how far it went and how it ended', async () => {
    const phone = await phoneWith({
      a: { upperLimit: 110, lowerLimit: 90, snoozeOnRetrace: true },
    });
    await phone.feed(111, 115, 89, 85, 88);
    phone.press('turnOff', 'a');
    expect(phone.alarm('a').pastRings).toEqual([
      {
        firedAt: START + 30_000,
        reason: { direction: 'down', triggerPrice: 90, price: 89, move: null },
        furthestPrice: 85,
        endedAt: START + 50_000,
        ending: 'turnedOff',
      },
      {
        firedAt: START + 10_000,
        reason: { direction: 'up', triggerPrice: 110, price: 111, move: null },
        furthestPrice: 115,
        endedAt: START + 30_000,
        ending: 'reversed',
      },
    ]);
  });

  test('keeps the last 20, across a restart', async () => {
    const phone = await phoneIn('active');
    const peaks = Array.from({ length: 25 }, (_, index) => 111 + index);
    for (const peak of peaks) await phone.feed(peak, 100);
    await phone.restart();
    const kept = phone.alarm('a').pastRings.map((ring) => ring.furthestPrice);
    expect(kept).toEqual(peaks.slice(5).reverse());
  });
});

test('a margin that reaches past the other limit promises no snooze', async () => {
  const limits = { lowerLimit: 95, upperLimit: 100 };
  const phone = await phoneWith({ a: { ...limits, snoozeOnRetrace: true, retracePercent: 50 } });
  expect(phone.ring.alarms).toMatchObject([{ retrace: null }]);
});
