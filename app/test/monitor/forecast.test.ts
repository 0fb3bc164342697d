import { expect, test } from 'vitest';

import { draftOf, percentMove } from '../../../dev/virtual/drafts';
import { forecastSave } from '../../src/engine/forecast';
import { phoneWith } from '../TestPhone';

function forecastEdit(phone, changes) {
  const alarm = phone.alarm('a');
  const edited = { alarm, series: phone.monitor.seriesOf('a') };
  return forecastSave({ ...alarm, ...changes }, alarm.lastPrice, phone.clock.now(), edited);
}

test('a new Price Change alarm has a whole frame to collect', () => {
  expect(forecastSave(draftOf(percentMove(5, 900)), 100, 0)).toEqual({
    state: 'active',
    ringsAtOnce: false,
    baseline: 100,
    readyInMs: 900_000,
  });
});

test.each([
  [{ note: 'x' }, { baseline: 100, ringsAtOnce: false, readyInMs: 0 }],
  [{ changeThreshold: 3 }, { baseline: 100, ringsAtOnce: true }],
  [{ timeFrameSec: 300 }, { baseline: 100, readyInMs: 240_000 }],
  [{ symbol: 'ETH/USD' }, { baseline: 104, readyInMs: 60_000 }],
])('the edit %j is forecast as %j, and the window is not touched', async (changes, expected) => {
  const phone = await phoneWith({ a: percentMove(5, 60) });
  await phone.runFor(60);
  await phone.feed(104);
  expect(forecastEdit(phone, changes)).toMatchObject(expected);
  expect([...phone.monitor.seriesOf('a').prices]).toEqual([100, 100, 100, 100, 100, 100, 104]);
});

test.each([
  ['turnOff', 'off'],
  ['snooze', 'snoozed'],
])('after %s, only a new limit is forecast to ring', async (action, state) => {
  const phone = await phoneWith({ a: { upperLimit: 90 } });
  phone.press(action, 'a');
  expect(forecastEdit(phone, { note: 'x' })).toMatchObject({ state, ringsAtOnce: false });
  expect(forecastEdit(phone, { upperLimit: 95 })).toMatchObject({
    state: 'active',
    ringsAtOnce: true,
  });
});
