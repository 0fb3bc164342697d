import { pass, phone, setAppState } from '../../test/device/natives';

import { registerTaskAsync } from 'expo-background-task';
import { requestPermissionsAsync } from 'expo-notifications';
import { expect, test, vi } from 'vitest';

import { WATCH_TASK } from '../../modules/alarm-service';
import { launch, launchRinging, launchWithAlarm, market } from '../../test/device/launch';

const stateOf = (monitor, id) => monitor.store.getState().alarms.get(id).state;
const turnOff = (alarmId) => ({ action: 'turnOff' as const, alarmId, firing: 1 });

test('the service is wanted only while some alarm is on', async () => {
  const { monitor, id } = await launchWithAlarm();
  const { service } = phone;
  expect(service.watching).toBe('Watching 1 alarm');
  expect(service.setWords).toHaveBeenCalledBefore(service.setWatching);
  monitor.remove(id);
  await pass();
  expect(service.watching).toBeNull();
});

test('after a reboot, an alarm is fetched and rings with no screen', async () => {
  const { id } = await launchWithAlarm();
  await launch();
  market.price = 101;
  await pass(10_000);
  expect(phone.service.ring).toMatchObject({
    alarms: [{ id, title: 'BTC/USD', reason: 'Crossed upper limit 100' }],
    tone: { source: 'belfry:carillon' },
    vibrate: true,
  });
});

test('the only task is the one that the service holds open', async () => {
  await launch();
  expect([...phone.tasks.keys()]).toEqual([WATCH_TASK]);
  expect(registerTaskAsync).not.toHaveBeenCalled();
  const ended = vi.fn();
  phone.tasks.get(WATCH_TASK)!().finally(ended);
  await pass(86_400_000);
  expect(ended).not.toHaveBeenCalled();
});

test('a night that the phone slept through is reported as unwatched', async () => {
  const { monitor } = await launchWithAlarm();
  const nightMs = 8 * 3_600_000;
  vi.setSystemTime(Date.now() + nightMs);
  phone.service.sleptMs = nightMs;
  await pass(10_000);
  const { from, to } = monitor.store.getState().incidents.unwatched!;
  expect(to - from).toBeGreaterThanOrEqual(nightMs);
});

test('a press on the lock screen is kept until it has been saved', async () => {
  const { monitor, id } = await launchRinging();
  const write = vi.spyOn(phone.store, 'multiSet').mockRejectedValue(new Error('Full'));
  phone.service.press(turnOff(id));
  await pass(60_000);
  expect(stateOf(monitor, id)).toBe('off');
  expect(phone.service).toMatchObject({ ring: null, presses: [turnOff(id)] });
  write.mockRestore();
  await pass(60_000);
  expect(phone.service.presses).toEqual([]);
});

test('a press made while the process was dead turns the alarm off without a sound', async () => {
  const { id } = await launchRinging();
  phone.service.presses.push(turnOff(id));
  const { monitor } = await launch();
  expect(stateOf(monitor, id)).toBe('off');
  expect(phone.service.presses).toEqual([]);
  expect(new Set(phone.service.setRing.mock.calls.flat())).toEqual(new Set([null]));
});

test('a test ring needs no service', async () => {
  const { monitor } = await launch();
  monitor.startTestRing(null);
  await pass();
  expect(phone.service).toMatchObject({ watching: null, ring: { vibrate: true } });
  phone.service.press(turnOff(phone.service.ring!.alarms[0]!.id));
  await pass();
  expect(phone.service).toMatchObject({ ring: null, presses: [] });
});

test("the user's own tone is played from its file, and its failure is shown", async () => {
  const uri = 'kept:song.mp3';
  const source = 'file:///documents/song.mp3';
  const { ports } = await launchRinging({ ringtoneUri: uri });
  expect(phone.service.ring!.tone).toEqual({ uri, source, fallback: 'belfry:carillon' });
  await ports.ringtones.canPlay(uri);
  expect(phone.service.canPlay).toHaveBeenCalledWith(source);
  phone.service.emit('onToneFailed', { uri });
  await pass();
  expect(phone.service.ring!.alarms[0]!.warning).toEqual(expect.any(String));
});

test('a native call that fails is repeated, unless a newer one has replaced it', async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  const { monitor, id } = await launchWithAlarm();
  const ringAt = async (price) => {
    phone.service.setRing.mockRejectedValueOnce(new Error('Busy'));
    market.price = price;
    await monitor.checkNow();
  };
  await ringAt(101);
  expect(phone.service.ring).toBeNull();
  await pass(1000);
  expect(phone.service.ring).not.toBeNull();
  await ringAt(102);
  monitor.remove(id);
  await pass(5000);
  expect(phone.service.ring).toBeNull();
});

test('a wake that was on its way when it was replaced or cancelled is ignored', async () => {
  const { clock } = (await launch()).ports;
  const wakeIn = vi.spyOn(phone.service, 'wakeIn');
  const arrive = (call) => phone.service.emit('onWake', { request: wakeIn.mock.calls[call]![1] });
  const wake = vi.fn();
  for (const delayMs of [1000, 2000]) {
    clock.wakeIn(delayMs, wake);
    await pass();
  }
  arrive(0);
  clock.cancelWake();
  arrive(1);
  expect(wake).not.toHaveBeenCalled();
});

test('opening the app starts a service that the phone had stopped', async () => {
  await launch();
  await setAppState('background');
  await setAppState('active');
  expect(phone.service.resume).toHaveBeenCalledOnce();
});

test('the user is asked about notifications once, across restarts', async () => {
  await (await launch()).ports.readiness.askForNotifications();
  await (await launch()).ports.readiness.askForNotifications();
  expect(requestPermissionsAsync).toHaveBeenCalledOnce();
});
