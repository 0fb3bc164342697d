import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { ABOVE_110, phoneIn, phoneWith } from '../TestPhone';

const CARILLON = 'belfry:carillon';
const SIREN = 'belfry:siren';
const OWN_FILE = 'file:///tones/own.mp3';
const SILENCE = { ring: null, notified: [] };

/** The setting, the alarm's own choice, and the outcome. */
const SWITCHES = [
  [true, null, true],
  [true, true, true],
  [true, false, false],
  [false, null, false],
  [false, true, true],
  [false, false, false],
];
const TONES = [
  [null, null, CARILLON],
  [SIREN, null, SIREN],
  [null, OWN_FILE, OWN_FILE],
  [SIREN, OWN_FILE, OWN_FILE],
];

describe.each(SWITCHES)('with sound %s and overridden by %s', (soundOn, soundOverride, heard) => {
  test.each(SWITCHES)('vibration %s overridden by %s rings as chosen', async (...row) => {
    const [vibrateOn, vibrateOverride, vibrate] = row;
    for (const [settingTone, ringtoneUri, tone] of TONES) {
      const phone = await phoneWith(
        { a: { upperLimit: 100, soundOverride, vibrateOverride, ringtoneUri } },
        { soundOn, vibrateOn, ringtoneUri: settingTone },
      );
      expect(phone.outputs.state).toMatchObject({
        ring: { toneUri: heard ? tone : null, vibrate, alarms: [{ id: 'a' }] },
        notified: ['a'],
      });
    }
  });
});

test('changes of sound reach an alarm that is already ringing', async () => {
  const phone = await phoneIn('ringing');
  phone.monitor.changeSettings({ ringtoneUri: SIREN, vibrateOn: false });
  expect(phone.ring).toMatchObject({ toneUri: SIREN, vibrate: false });
  phone.edit('a', { soundOverride: false, vibrateOverride: true });
  expect(phone.ring).toMatchObject({ toneUri: null, vibrate: true });
});

describe('with several ringing', () => {
  test('the newest audible one is heard, and the rest decide again when one stops', async () => {
    const alarms = {
      old: ABOVE_110,
      newer: { upperLimit: 120, ringtoneUri: SIREN },
      buzz: { upperLimit: 130, soundOverride: false, vibrateOverride: true },
    };
    const phone = await phoneWith(alarms, { vibrateOn: false });
    await phone.feed(110, 120, 130);
    expect(phone.ring.alarms.map(({ id }) => id)).toEqual(['buzz', 'newer', 'old']);
    expect(phone.ring).toMatchObject({ toneUri: SIREN, vibrate: true });
    phone.press('turnOff', 'newer');
    expect(phone.ring).toMatchObject({ toneUri: CARILLON, vibrate: true });
    phone.press('snooze', 'buzz');
    expect(phone.ring).toMatchObject({ toneUri: CARILLON, vibrate: false });
  });

  test('a tie goes to the higher in the list', async () => {
    const phone = await phoneWith({ a: ABOVE_110, b: { ...ABOVE_110, ringtoneUri: SIREN } });
    await phone.feed(111);
    expect(phone.ring.toneUri).toBe(CARILLON);
    phone.monitor.move('b', 0);
    expect(phone.ring.toneUri).toBe(SIREN);
  });
});

test.each([
  ['Turn off', (phone) => phone.press('turnOff', 'a'), 'turnedOff'],
  ['Snooze', (phone) => phone.press('snooze', 'a'), 'snoozed'],
  ['the switch', (phone) => phone.send('switchOff', 'a'), 'switchedOff'],
  ['a new limit', (phone) => phone.edit('a', { upperLimit: 200 }), 'edited'],
  ['a new market', (phone) => phone.edit('a', { symbol: 'ETH/USD' }), undefined],
  ['a retrace', (phone) => phone.feed(100), 'retraced'],
  ['auto-snooze', (phone) => phone.runFor(60), 'autoSnoozed'],
  ['deleting', (phone) => phone.monitor.remove('a'), undefined],
])('%s ends a ring for good', async (_, act, ending) => {
  const phone = await phoneIn('ringing', { autoSnoozeMin: 1 });
  await act(phone);
  expect(phone.outputs.state).toMatchObject(SILENCE);
  await phone.restart();
  await phone.runFor(10);
  expect(phone.outputs.state).toMatchObject(SILENCE);
  expect(phone.state.alarms.get('a')?.pastRings[0]?.ending).toBe(ending);
});

describe('a ring', () => {
  test('resumes after a restart, offline too', async () => {
    const phone = await phoneIn('ringing');
    phone.setNetwork('offline');
    await phone.downFor(3600);
    expect(phone.outputs.state).toMatchObject({ ring: { toneUri: CARILLON }, notified: ['a'] });
  });

  test('shows the live price, but posts its notification only once', async () => {
    const phone = await phoneIn('active');
    const notifyFired = vi.spyOn(phone.outputs, 'notifyFired');
    await phone.feed(111, 112, 113);
    expect(phone.ring.alarms).toMatchObject([{ price: '113.00', retrace: 'Snoozes at 109.45' }]);
    expect(notifyFired.mock.calls).toMatchObject([[{ id: 'a' }, 'Crossed upper limit 110']]);
  });

  test('that the phone fails to start is tried again at the next check', async () => {
    const logged = vi.spyOn(console, 'error').mockReturnValue();
    onTestFinished(() => logged.mockRestore());
    const phone = await phoneIn('active');
    vi.spyOn(phone.outputs, 'ring').mockImplementationOnce(() => {
      throw new Error('No audio');
    });
    await phone.feed(111, 111);
    expect(logged).toHaveBeenCalledOnce();
    expect(phone.ring.toneUri).toBe(CARILLON);
  });
});

describe('a press on the lock screen', () => {
  const TURN_OFF = { action: 'turnOff', alarmId: 'a', firing: 1 };

  test('counts even if the app is still starting, and nothing sounds', async () => {
    const phone = await phoneIn('ringing');
    await phone.kill();
    const ring = vi.spyOn(phone.outputs, 'ring');
    await Promise.all([phone.start(), phone.outputs.listener.onPress(TURN_OFF)]);
    expect(phone.stateOf('a')).toBe('off');
    expect(ring).not.toHaveBeenCalled();
  });

  test('does not end a later firing', async () => {
    const phone = await phoneIn('retraced');
    await phone.feed(111);
    await phone.outputs.listener.onPress(TURN_OFF);
    expect(phone.stateOf('a')).toBe('ringing');
  });

  test('does not end a firing that a burst of replies has not shown yet', async () => {
    const phone = await phoneWith({
      a: { upperLimit: 100, lowerLimit: 90 },
      slow: { ...ABOVE_110, exchangeId: 'bitstamp' },
    });
    const [fromKraken] = phone.ask(89);
    await fromKraken();
    expect(phone.ring.alarms).toMatchObject([{ firing: 1 }]);
    await phone.outputs.listener.onPress(TURN_OFF);
    expect(phone.ring.alarms).toMatchObject([{ firing: 2, direction: 'down' }]);
  });

  test('silences at once, but is acknowledged only when it has been saved', async () => {
    const phone = await phoneIn('ringing');
    const acknowledged = vi.fn();
    phone.disk.refuses = () => true;
    phone.outputs.listener.onPress(TURN_OFF).then(acknowledged);
    expect(phone.outputs.state).toMatchObject(SILENCE);
    await phone.runFor(30);
    expect(acknowledged).not.toHaveBeenCalled();
    phone.disk.refuses = () => false;
    await phone.runFor(10);
    expect(acknowledged).toHaveBeenCalled();
  });
});

describe('Test ring', () => {
  test('rings as the settings say until it is turned off, and changes no alarm', async () => {
    const phone = await phoneIn('off', { ringtoneUri: SIREN, vibrateOn: false, autoSnoozeMin: 1 });
    const { alarms } = phone.state;
    phone.monitor.startTestRing(null);
    await phone.runFor(600);
    expect(phone.ring).toMatchObject({ toneUri: SIREN, vibrate: false });
    expect(phone.outputs.state.notified).toEqual(['test']);
    phone.press('turnOff', 'test');
    expect(phone.outputs.state).toMatchObject(SILENCE);
    expect(phone.state.alarms).toBe(alarms);
  });

  test('rings as an unsaved alarm would', async () => {
    const phone = await phoneIn('active', { soundOn: false });
    phone.monitor.startTestRing({ ...phone.alarm('a'), soundOverride: true, ringtoneUri: SIREN });
    expect(phone.ring).toMatchObject({ toneUri: SIREN, vibrate: true });
    expect(phone.alarm('a')).toMatchObject({ state: 'active', ringtoneUri: null });
  });

  test('gives way to a real ring, and does not come back', async () => {
    const phone = await phoneIn('active');
    phone.monitor.startTestRing(null);
    await phone.feed(111);
    expect(phone.outputs.state).toMatchObject({ ring: { alarms: [{ id: 'a' }] }, notified: ['a'] });
    phone.press('turnOff', 'a');
    expect(phone.outputs.state).toMatchObject(SILENCE);
  });
});

test('a tone that gave way to the default is named until the user has seen it', async () => {
  const phone = await phoneIn('ringing', { ringtoneUri: OWN_FILE });
  phone.monitor.addRingtone({ uri: OWN_FILE, name: 'Rooster.mp3' });
  phone.outputs.listener.onToneFailed(OWN_FILE);
  const warning = 'Rooster.mp3 could not be played. The default tone rings in its place.';
  expect(phone.ring.alarms).toMatchObject([{ warning }]);
  await phone.runFor(10);
  phone.press('snooze', 'a');
  await phone.restart();
  expect(phone.state.incidents.failedToneUri).toBe(OWN_FILE);
  await phone.runFor(300);
  expect(phone.ring).toMatchObject({ toneUri: OWN_FILE, alarms: [{ warning: null }] });
});
