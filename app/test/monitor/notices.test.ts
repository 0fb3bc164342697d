import { describe, expect, test, vi } from 'vitest';

import { ABOVE_110, phoneIn, phoneWith, START } from '../TestPhone';

const stopped = (body) => ({ id: 'stopped', title: 'Watching has stopped', body, silent: false });

const TROUBLES = [
  ['No connection', (phone, on) => phone.setNetwork(on ? 'offline' : 'wifi')],
  ['Paused (mobile data)', (phone, on) => phone.setNetwork(on ? 'mobile' : 'wifi')],
  [
    "1 alarm can't get prices",
    (phone, on) => {
      phone.prices.setUnlisted(on);
      return phone.runFor(10);
    },
  ],
];

describe('the persistent notice', () => {
  test('counts the alarms that are on, and goes when none is', async () => {
    const phone = await phoneWith({ a: ABOVE_110, b: ABOVE_110 });
    expect(phone.outputs.state.watching).toBe('Watching 2 alarms');
    phone.send('switchOff', 'a');
    expect(phone.outputs.state.watching).toBe('Watching 1 alarm');
    phone.monitor.remove('b');
    expect(phone.outputs.state.watching).toBeNull();
  });

  test('tells of a snoozed alarm that gets no prices', async () => {
    const phone = await phoneIn('snoozed');
    await phone.feed(0, 0, 0);
    expect(phone.outputs.state.watching).toBe("1 alarm can't get prices");
  });

  test('follows the language', async () => {
    const phone = await phoneIn('active');
    const setWords = vi.spyOn(phone.outputs, 'setWords');
    phone.monitor.changeSettings({ locale: 'ru' });
    expect(phone.outputs.state.watching).toMatch(/[а-я]/);
    expect(setWords.mock.calls).toMatchObject([[{ starting: expect.stringMatching(/[а-я]/) }]]);
  });
});

describe('the warning that watching has stopped', () => {
  test.each(TROUBLES)('comes once, after five minutes of "%s"', async (text, trouble) => {
    const phone = await phoneIn('active');
    const post = vi.spyOn(phone.outputs, 'post');
    await trouble(phone, true);
    expect(phone.outputs.state.watching).toBe(text);
    await phone.runFor(299);
    expect(phone.notices).toEqual([]);
    await phone.runFor(1);
    expect(phone.notices).toEqual([stopped(text)]);
    await phone.runFor(900);
    expect(post).toHaveBeenCalledOnce();

    await trouble(phone, false);
    await phone.runFor(0);
    expect(phone.outputs.state).toMatchObject({ watching: 'Watching 1 alarm', notices: [] });
  });

  test('is on time for an hourly alarm', async () => {
    const phone = await phoneWith({ a: { ...ABOVE_110, updateIntervalSec: 3600 } });
    phone.setNetwork('offline');
    await phone.runFor(300);
    expect(phone.notices).toEqual([stopped('No connection')]);
  });

  test('is hidden by the setting only while offline', async () => {
    const phone = await phoneIn('active', { hideOfflineNotice: true });
    phone.setNetwork('offline');
    await phone.runFor(600);
    expect(phone.notices).toEqual([]);
    phone.setNetwork('mobile');
    await phone.runFor(300);
    expect(phone.notices).toEqual([stopped('Paused (mobile data)')]);
  });

  test('is not put off by a network that comes and goes without bringing a price', async () => {
    const phone = await phoneIn('active');
    phone.prices.setFailing(true);
    for (let minute = 0; minute < 6; minute += 1) {
      phone.setNetwork(minute % 2 ? 'wifi' : 'offline');
      await phone.runFor(60);
    }
    expect(phone.notices).toMatchObject([{ id: 'stopped', body: "1 alarm can't get prices" }]);
  });

  test('still tells of an alarm in Error when hidden spells offline interrupt it', async () => {
    const phone = await phoneIn('error', { hideOfflineNotice: true });
    for (let spell = 0; spell < 3; spell += 1) {
      phone.setNetwork('offline');
      await phone.runFor(5);
      phone.setNetwork('wifi');
      await phone.runFor(120);
    }
    expect(phone.notices).toEqual([stopped("1 alarm can't get prices")]);
  });

  test.each(['active', 'error'])(
    'does not follow a hidden spell that ends well (%s)',
    async (was) => {
      const phone = await phoneIn(was, { hideOfflineNotice: true });
      const post = vi.spyOn(phone.outputs, 'post');
      for (const network of ['mobile', 'offline', 'mobile', 'wifi']) {
        phone.setNetwork(network);
        await phone.hold(100, network === 'mobile' ? 1 : 600);
      }
      expect(post).not.toHaveBeenCalled();
    },
  );

  test('never comes while every alarm is Off', async () => {
    const phone = await phoneIn('off');
    phone.setNetwork('offline');
    await phone.runFor(600);
    expect(phone.notices).toEqual([]);
  });
});

describe('time in which nothing was watched', () => {
  test('is reported after a restart, until it is dismissed', async () => {
    const phone = await phoneIn('active');
    await phone.downFor(3600);
    await phone.restart();
    expect(phone.state.incidents.unwatched).toEqual({
      from: START,
      to: START + 3_600_000,
      inParts: false,
    });
    await phone.runFor(900);
    await phone.downFor(900);
    expect(phone.state.incidents.unwatched).toEqual({
      from: START,
      to: START + 5_400_000,
      inParts: true,
    });
    phone.monitor.dismissIncident('unwatched');
    await phone.restart();
    expect(phone.state.incidents.unwatched).toBeNull();
  });

  test('is reported when the phone froze the process', async () => {
    const phone = await phoneIn('active');
    phone.clock.moveTo(START + 600_000);
    await phone.runFor(0);
    expect(phone.state.incidents.unwatched).toEqual({
      from: START,
      to: START + 600_000,
      inParts: false,
    });
  });

  test.each([
    ['a quick reboot', 'active', (phone) => phone.runFor(55).then(() => phone.downFor(45))],
    ['a day with every alarm Off', 'off', (phone) => phone.downFor(86_400)],
    ['a clock set forward', 'active', (phone) => phone.clock.jump(3_600_000)],
  ])('is not reported for %s', async (_, situation, act) => {
    const phone = await phoneIn(situation);
    await act(phone);
    await phone.runFor(10);
    expect(phone.state.incidents.unwatched).toBeNull();
  });
});
