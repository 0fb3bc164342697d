import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { percentMove, phoneWith } from '../TestPhone';

const { constantFrom: anyOf, record } = fc;
const check = (property, numRuns) => fc.assert(property, { seed: 5, numRuns, unbiased: true });

// From a price of 100, whole percentages put every level on a whole number of cents. The
// expectations below are therefore exact, and owe nothing to the engine's arithmetic.
const retracing = record({
  type: anyOf('hit', 'change'),
  outward: anyOf(1, -1),
  percent: fc.integer({ min: 1, max: 30 }),
  retracePercent: fc.nat(12),
});

/** Rings, and then takes prices as cents beyond its trigger price. */
async function ringingPhone({ type, outward, percent, retracePercent }) {
  const trigger = 100 + outward * percent;
  const limit = { [outward > 0 ? 'upperLimit' : 'lowerLimit']: trigger };
  const fields = type === 'hit' ? limit : percentMove(percent, 60);
  const phone = await phoneWith({ a: { ...fields, snoozeOnRetrace: true, retracePercent } });
  const stateAt = async (centsBeyond) => {
    await phone.feed((trigger * 100 + outward * centsBeyond) / 100);
    return phone.stateOf('a');
  };
  await phone.runFor(60);
  expect(await stateAt(1)).toBe('ringing');
  return { phone, stateAt, trigger };
}

test('a price that stays within the margin never snoozes an alarm, and one on it does', () => {
  const wobble = fc.array(fc.oneof(fc.nat(2), fc.nat(1500)), { maxLength: 15, size: 'max' });
  const holds = fc.asyncProperty(retracing, wobble, async (alarm, offsets) => {
    const { stateAt, trigger } = await ringingPhone(alarm);
    const toBaseline = alarm.type === 'change' ? alarm.percent * 100 : Infinity;
    const margin = Math.max(1, Math.min(trigger * alarm.retracePercent, toBaseline));
    for (const offset of offsets) expect(await stateAt(1 - margin + offset)).toBe('ringing');
    expect(await stateAt(-margin)).toBe('snoozed');
  });
  return check(holds, 60);
});

test('a retraced alarm rings on the first price that meets its trigger', () => {
  const checks = fc.nat(9);
  const holds = fc.asyncProperty(retracing, checks, checks, async (alarm, spike, calm) => {
    const { phone, stateAt } = await ringingPhone(alarm);
    const isHit = alarm.type === 'hit';
    await phone.runFor(spike * 10);
    expect(await stateAt(isHit ? -2000 : -alarm.percent * 100)).toBe('snoozed');
    await phone.runFor(calm * 10);
    const firstToMeet = isHit ? 0 : 1;
    expect(await stateAt(firstToMeet - 1)).toBe('snoozed');
    expect(await stateAt(firstToMeet)).toBe('ringing');
    expect(phone.alarm('a').firingCount).toBe(2);
  });
  return check(holds, 60);
});

const choice = anyOf(null, true, false);
const sound = { soundOverride: choice, vibrateOverride: choice };
const alarmFields = fc
  .tuple(
    anyOf({ upperLimit: 104, lowerLimit: 96 }, percentMove(3, 60), percentMove(5, 90)),
    record({ ...sound, snoozeOnRetrace: fc.boolean(), autoSnoozeMin: anyOf(null, 1) }),
    record({ updateIntervalSec: anyOf(10, 25) }),
  )
  .map((parts) => Object.assign({}, ...parts));
const twoAlarms = record({ a: alarmFields, b: alarmFields });
const price = record({ price: fc.integer({ min: 93, max: 107 }), seconds: fc.nat(45) });
const id = anyOf('a', 'b');
const events = fc.array(
  fc.oneof(
    { weight: 30, arbitrary: price },
    { weight: 2, arbitrary: record({ price: anyOf(0), seconds: fc.nat(150) }) },
    { weight: 10, arbitrary: record({ id, type: anyOf('turnOff', 'snooze', 'switchOn') }) },
    { weight: 2, arbitrary: record({ id, type: anyOf('switchOff', 'endSnooze') }) },
    { weight: 4, arbitrary: record({ id, changes: fc.oneof(alarmFields, record(sound)) }) },
    { weight: 3, arbitrary: record({ soundOn: fc.boolean(), vibrateOn: fc.boolean() }) },
    { weight: 2, arbitrary: record({ network: anyOf('wifi', 'wifi', 'offline') }) },
    { weight: 1, arbitrary: record({ deleted: id }) },
    { weight: 12, arbitrary: anyOf({ restart: true }) },
  ),
  { minLength: 10, maxLength: 40, size: 'max' },
);

function play(phone, event) {
  if ('price' in event) return phone.hold(event.price, event.seconds);
  if (event.type) return phone.send(event.type, event.id);
  if (event.changes) return phone.edit(event.id, event.changes);
  if (event.network) return phone.setNetwork(event.network);
  if (event.deleted) return phone.monitor.remove(event.deleted);
  return event.restart ? phone.restart() : phone.monitor.changeSettings(event);
}

test('after any events, there is sound only while an audible alarm rings, and always then', () => {
  const holds = fc.asyncProperty(twoAlarms, events, async (alarms, script) => {
    const phone = await phoneWith(alarms, { snoozeMin: 1 });
    for (const event of script) {
      await play(phone, event);
      const { soundOn, vibrateOn } = phone.state.settings;
      const ringing = [...phone.state.alarms.values()].filter(({ state }) => state === 'ringing');
      expect([Boolean(phone.ring?.toneUri), Boolean(phone.ring?.vibrate)]).toEqual([
        ringing.some((alarm) => alarm.soundOverride ?? soundOn),
        ringing.some((alarm) => alarm.vibrateOverride ?? vibrateOn),
      ]);
    }
  });
  return check(holds, 30);
});

test('a restart at any point changes no outcome', () => {
  const outcomeOf = (phone) => ({
    ring: phone.ring,
    alarms: phone.ids.map((each) => [phone.alarm(each), phone.pricesOf(each)]),
  });
  const holds = fc.asyncProperty(twoAlarms, events, async (alarms, script) => {
    const restarted = await phoneWith(alarms, { snoozeMin: 1 });
    const steady = await phoneWith(alarms, { snoozeMin: 1 });
    for (const event of script) {
      await play(restarted, event);
      // A restart checks every alarm at once, so the other phone must see that price too.
      await (event.restart ? steady.monitor.checkNow() : play(steady, event));
      await Promise.all([restarted.runFor(1), steady.runFor(1)]);
      expect(outcomeOf(restarted)).toEqual(outcomeOf(steady));
    }
  });
  return check(holds, 30);
});
