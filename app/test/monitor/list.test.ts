import { describe, expect, test } from 'vitest';

import { ABOVE_110, FIVE_PERCENT_IN_A_MINUTE, percentMove, phoneIn, phoneWith } from '../TestPhone';

const THREE = { a: ABOVE_110, b: FIVE_PERCENT_IN_A_MINUTE, c: ABOVE_110 };

test('the order of the list survives a restart', async () => {
  const phone = await phoneWith(THREE);
  phone.monitor.move('c', 0);
  phone.add('d', ABOVE_110);
  await phone.restart();
  expect(phone.ids).toEqual(['c', 'a', 'b', 'd']);
});

describe('undoing a delete', () => {
  test.each([
    ['before', () => undefined],
    ['after', (phone) => phone.monitor.saved()],
  ])('%s it is saved brings back the alarm, its place and its window', async (_, wait) => {
    const phone = await phoneWith(THREE);
    await phone.feed(101, 102, 103, 102, 101, 100.5);
    const alarm = phone.alarm('b');
    const deleted = phone.monitor.remove('b');
    await wait(phone);
    expect(phone.monitor.restore(deleted)).toBe(true);
    phone.monitor.restore(deleted);
    await phone.restart();
    expect(phone.ids).toEqual(['a', 'b', 'c']);
    expect(phone.alarm('b')).toEqual(alarm);
    expect(phone.pricesOf('b')).toEqual([100, 101, 102, 103, 102, 101, 100.5]);
  });

  test('of a ringing alarm brings the ring back', async () => {
    const phone = await phoneIn('ringing');
    phone.monitor.restore(phone.monitor.remove('a'));
    expect(phone.outputs.state).toMatchObject({ ring: { alarms: [{ id: 'a' }] }, notified: ['a'] });
  });
});

describe('limits', () => {
  test('the 501st alarm is refused, made or restored, and the 500 all ring', async () => {
    const phone = await phoneIn('active');
    const deleted = phone.monitor.remove('a');
    for (let index = 0; index < 500; index += 1) phone.add(`alarm-${index}`, ABOVE_110);
    expect(phone.add('extra', ABOVE_110)).toBeNull();
    expect(phone.monitor.restore(deleted)).toBe(false);
    await phone.restart();
    await phone.hold(111, 0);
    expect(phone.ring.alarms).toHaveLength(500);
  });

  test.each([
    ['limitMissing', { upperLimit: null }],
    ['upperNotAboveLower', { upperLimit: 50, lowerLimit: 50 }],
    ['notPositive', { lowerLimit: 0 }],
    ['notPositive', { upperLimit: NaN }],
    ['thresholdMissing', percentMove(null, 60)],
    ['notPositive', percentMove(0, 60)],
    ['percentTooLarge', percentMove(1000.1, 60)],
    ['frameOutOfRange', percentMove(5, 59)],
    ['frameOutOfRange', percentMove(5, 86_401)],
    ['intervalNotBelowFrame', { ...percentMove(5, 60), updateIntervalSec: 60 }],
    ['intervalOutOfRange', { updateIntervalSec: 9 }],
    ['intervalOutOfRange', { updateIntervalSec: 3601 }],
    ['retraceOutOfRange', { retracePercent: 100 }],
    ['retraceOutOfRange', { retracePercent: -0.1 }],
    ['minutesOutOfRange', { autoSnoozeMin: 1.5 }],
    ['noteTooLong', { note: 'x'.repeat(201) }],
  ])('a save is refused as %s, and changes nothing (%#)', async (problem, fields) => {
    const phone = await phoneIn('ringing');
    const { alarms } = phone.state;
    expect(() => phone.edit('a', fields)).toThrow(problem);
    expect(() => phone.add('b', { ...ABOVE_110, ...fields })).toThrow(problem);
    await phone.restart();
    expect(phone.state.alarms).toEqual(alarms);
  });

  test('an alarm at the edge of every limit is saved', async () => {
    const edges = { updateIntervalSec: 3600, retracePercent: 0, note: '🔔"\n\\'.repeat(50) };
    const fields = { ...percentMove(1000, 86_400), ...edges };
    const phone = await phoneWith({ a: fields });
    await phone.restart();
    expect(phone.alarm('a')).toMatchObject(fields);
  });

  test.each([0, 1441])('a snooze length of %d min is refused', async (snoozeMin) => {
    const phone = await phoneIn('active');
    expect(() => phone.monitor.changeSettings({ snoozeMin })).toThrow('snoozeMin');
    expect(phone.state.settings.snoozeMin).toBe(5);
  });
});
