import { describe, expect, test } from 'vitest';

import { fullWindowSize, shownBaseline, warmUpLeftMs } from '../../src/engine/window';
import { FIVE_PERCENT_IN_A_MINUTE, phoneIn, phoneWith } from '../TestPhone';

/** The alarm `a` has seen a price of 100 for one whole frame. */
async function warmPhone(fields, settings) {
  const phone = await phoneWith({ a: { ...FIVE_PERCENT_IN_A_MINUTE, ...fields } }, settings);
  await phone.runFor(60);
  return phone;
}

const secondsToCollect = (phone) =>
  warmUpLeftMs(phone.alarm('a'), phone.monitor.seriesOf('a'), phone.clock.now()) / 1000;
const baselineOf = (phone) => shownBaseline(phone.alarm('a'), phone.monitor.seriesOf('a')).price;

describe('a Price Change alarm', () => {
  test('is silent for one frame, and then compares with its very first price', async () => {
    const phone = await phoneWith({ a: FIVE_PERCENT_IN_A_MINUTE });
    await phone.hold(106, 50);
    expect([phone.stateOf('a'), secondsToCollect(phone)]).toEqual(['active', 10]);
    await phone.feed(106);
    expect(phone.ring.alarms[0].reason).toBe('Up 6.00% in 1 min, from 100 to 106');
  });

  test.each([
    ['percent', 5, 1, 1.05, 1.0500001],
    ['percent', 5, 1, 0.95, 0.9499999],
    ['amount', 0.1, 1, 1.1, 1.1000001],
    ['percent', 25, 1.72e-9, 2.15e-9, 2.16e-9],
  ])('by %s of %d from %d is silent at %d and rings at %d', async (...row) => {
    const [changeMode, changeThreshold, from, onIt, beyond] = row;
    const phone = await phoneWith({});
    phone.add('a', { ...FIVE_PERCENT_IN_A_MINUTE, changeMode, changeThreshold });
    await phone.hold(from, 60);
    await phone.feed(onIt);
    expect(phone.stateOf('a')).toBe('active');
    await phone.feed(beyond);
    expect(phone.alarm('a').firedReason).toMatchObject({ triggerPrice: onIt, price: beyond });
  });

  test('ignores a drift slower than its frame, and keeps one frame of samples', async () => {
    const phone = await warmPhone();
    for (let step = 1; step <= 30; step += 1) await phone.feed(100 + step / 2);
    expect(phone.alarm('a').firingCount).toBe(0);
    expect(phone.pricesOf('a')).toEqual([112, 112.5, 113, 113.5, 114, 114.5, 115]);
    expect(fullWindowSize(phone.alarm('a'))).toBe(7);
  });

  test('keeps its baseline however many extra checks are made', async () => {
    const phone = await warmPhone();
    for (let check = 0; check < 20; check += 1) {
      await phone.hold(103, 1);
      await phone.monitor.checkNow();
    }
    await phone.feed(106);
    expect(phone.alarm('a').firedReason.move.from).toBe(100);
  });

  test('rings for the second leg of a crash right after Turn off', async () => {
    const phone = await warmPhone();
    await phone.feed(94);
    phone.press('turnOff', 'a');
    await phone.feed(94);
    expect([phone.stateOf('a'), baselineOf(phone)]).toEqual(['active', 94]);
    await phone.feed(89);
    expect(phone.ring.alarms[0].reason).toBe('Down 5.32% in 20 s, from 94 to 89');
  });

  test('goes Off on Turn off when the setting says so', async () => {
    const phone = await warmPhone({}, { rearmChangeAlarms: false });
    await phone.feed(94);
    phone.press('turnOff', 'a');
    expect(phone.stateOf('a')).toBe('off');
  });
});

describe('after a gap', () => {
  test('of two frames, a crash during it rings', async () => {
    const phone = await warmPhone();
    await phone.downFor(120);
    await phone.hold(90, 0);
    expect(phone.ring.alarms[0].reason).toBe('Down 10.00% in 2 min, from 100 to 90');
  });

  test('of more than two frames, a new window begins', async () => {
    const phone = await warmPhone();
    await phone.downFor(121);
    await phone.hold(90, 0);
    expect([phone.stateOf('a'), secondsToCollect(phone)]).toEqual(['active', 60]);
    await phone.restart();
    expect(phone.pricesOf('a')).toEqual([90]);
  });

  test('the sample before it serves the first price only', async () => {
    const phone = await warmPhone();
    await phone.downFor(100);
    await phone.hold(104, 0);
    await phone.feed(106);
    expect([phone.stateOf('a'), baselineOf(phone)]).toEqual(['active', 104]);
  });
});

describe('an edit', () => {
  test.each([
    ['threshold', { changeThreshold: 2 }, 0],
    ['interval', { updateIntervalSec: 30 }, 0],
    ['frame', { timeFrameSec: 90 }, 30],
    ['market', { exchangeId: 'bitstamp' }, 60],
  ])('of the %s collects again only what is missing', async (_, changes, seconds) => {
    const phone = await warmPhone();
    await phone.runFor(60);
    phone.edit('a', changes);
    expect(secondsToCollect(phone)).toBe(seconds);
    await phone.restart();
    expect(secondsToCollect(phone)).toBe(seconds);
  });

  test('that ends a ring does not ring again for the same move', async () => {
    const phone = await warmPhone();
    await phone.feed(106);
    phone.edit('a', { changeThreshold: 2 });
    await phone.runFor(120);
    expect(phone.alarm('a')).toMatchObject({ state: 'active', firingCount: 1 });
  });
});

describe('the frozen baseline', () => {
  test('outlasts the window, so that rolling past a move is no retrace', async () => {
    const phone = await warmPhone({ snoozeOnRetrace: true });
    await phone.hold(106, 300);
    expect([phone.stateOf('a'), baselineOf(phone)]).toEqual(['ringing', 100]);
  });

  test('rings again after a timed snooze if the move still stands', async () => {
    const phone = await warmPhone();
    await phone.feed(106);
    phone.press('snooze', 'a');
    await phone.runFor(300);
    expect(phone.ring.alarms[0].reason).toBe('Up 6.00% in 6 min, from 100 to 106');
  });

  test('always counts as a retrace, however wide the margin', async () => {
    const phone = await warmPhone({ snoozeOnRetrace: true, retracePercent: 50 });
    await phone.feed(106, 100.01);
    expect(phone.ring.alarms[0].retrace).toBe('Snoozes at 100');
    await phone.feed(100);
    expect(phone.stateOf('a')).toBe('snoozed');
  });

  test('leaves no echo of a spike one frame later, even across a restart', async () => {
    const phone = await warmPhone({ snoozeOnRetrace: true });
    await phone.feed(110, 112, 100);
    await phone.restart();
    await phone.runFor(180);
    expect(phone.alarm('a')).toMatchObject({ state: 'snoozed', firingCount: 1 });
  });
});

test('a clock set back drops only the samples in its future, and a move still rings', async () => {
  const phone = await phoneWith({ a: FIVE_PERCENT_IN_A_MINUTE });
  await phone.feed(100.1, 100.2, 100.3, 100.4, 100.5, 100.6);
  phone.clock.jump(-35_000);
  await phone.feed(106);
  expect(phone.pricesOf('a')).toEqual([100, 100.1, 100.2, 100.3, 106]);
  expect(phone.stateOf('a')).toBe('ringing');
});

test('a Price Hit alarm keeps its last 120 prices', async () => {
  const phone = await phoneIn('active');
  await phone.hold(101, 2000);
  await phone.restart();
  expect(phone.pricesOf('a')).toEqual(Array(120).fill(101));
});
