import { pass, phone, setAppState } from '../../test/device/natives';

import { registerTaskAsync } from 'expo-background-task';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';

import { audio, heard, setAudioModeAsync } from '../../test/device/fakeAudio';
import { launch, launchRinging, launchWithAlarm, market } from '../../test/device/launch';

beforeEach(() => {
  phone.os = 'ios';
});

const posted = () => [...phone.notifications.values()];
const runInBackground = () => phone.tasks.get(vi.mocked(registerTaskAsync).mock.lastCall![0])!();

test('an open app rings past the silent switch until the alarm ends', async () => {
  const { monitor, id } = await launchRinging();
  expect(heard()).toEqual(['carillon.wav']);
  expect(setAudioModeAsync.mock.lastCall).toMatchObject([{ playsInSilentMode: true }]);
  expect(phone.vibrating).toBe(true);
  monitor.remove(id);
  await pass();
  expect([audio.players, posted(), phone.vibrating]).toEqual([[], [], false]);
});

test('a silent alarm posts a silent notification', async () => {
  await launchRinging({ soundOverride: false, vibrateOverride: false });
  expect([heard(), phone.vibrating]).toEqual([[], false]);
  expect(posted()).toMatchObject([{ title: 'BTC/USD', sound: false }]);
});

test('a broken tone gives way to the default, with a message', async () => {
  audio.fateOf = (source) => (source.endsWith('.mp3') ? 'broken' : 'loads');
  const { monitor } = await launchRinging({ ringtoneUri: 'kept:song.mp3' });
  expect(heard()).toEqual(['carillon.wav']);
  expect(monitor.store.getState().incidents.failedToneUri).toBe('kept:song.mp3');
});

test.each([
  ['belfry:siren', 'siren.wav', 'siren.wav'],
  ['kept:song.mp3', 'carillon.wav', 'song.mp3'],
])('a background check of %s notifies with %s, and opening plays %s', async (uri, sound, tone) => {
  await launchWithAlarm({ ringtoneUri: uri });
  await setAppState('background');
  market.price = 101;
  await runInBackground();
  expect(posted()).toMatchObject([{ sound, interruptionLevel: 'timeSensitive' }]);
  expect(audio.players).toEqual([]);
  await setAppState('active');
  expect(heard()).toEqual([tone]);
});

test('a background check uses no mobile data if the phone left Wi-Fi unnoticed', async () => {
  await launchWithAlarm();
  phone.network = { type: 'cellular' };
  market.requests = 0;
  await runInBackground();
  expect(market.requests).toBe(0);
});

test('a dismissal waits for the notification that it is for', async () => {
  const { notices } = (await launch()).ports;
  vi.mocked(scheduleNotificationAsync).mockImplementationOnce(async ({ identifier, content }) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    phone.notifications.set(identifier, content);
  });
  notices.post({ id: 'slow', title: 'Title', body: 'Body', silent: true });
  notices.dismiss('slow');
  await pass(200);
  expect(scheduleNotificationAsync).toHaveResolved();
  expect(posted()).toEqual([]);
});

test("an open app lets a warning sound, but not a ring's notification on top of the ring", async () => {
  const { ports } = await launchRinging();
  ports.notices.post({ id: 'warning', title: 'Title', body: 'Body', silent: false });
  await pass();
  const { handleNotification } = vi.mocked(setNotificationHandler).mock.lastCall![0]!;
  const handled = [...phone.notifications].map(([identifier, content]) =>
    handleNotification({ request: { identifier, content } }),
  );
  expect(await Promise.all(handled)).toMatchObject([
    { shouldShowList: true, shouldPlaySound: false },
    { shouldShowList: true, shouldPlaySound: true },
  ]);
});

test('the banner asks for notifications if iOS never has, and opens Settings if it has', async () => {
  const { readiness } = (await launch()).ports;
  for (const canAskAgain of [true, false]) {
    vi.mocked(getPermissionsAsync).mockResolvedValue({ granted: false, canAskAgain });
    expect(await readiness.findObstacles()).toEqual(['notifications']);
    await readiness.openSetting('notifications');
    expect(requestPermissionsAsync).toHaveBeenCalledOnce();
    expect(Linking.openSettings).toHaveBeenCalledTimes(canAskAgain ? 0 : 1);
  }
  vi.mocked(getPermissionsAsync).mockResolvedValue({ granted: true });
  expect(await readiness.findObstacles()).toEqual([]);
});

test('uptime counts sleep, and ignores a clock that is set back', async () => {
  const { clock } = (await launch()).ports;
  const start = clock.uptime();
  vi.setSystemTime(Date.now() + 3_600_000);
  expect(clock.uptime() - start).toBe(3_600_000);
  vi.setSystemTime(Date.now() - 7_200_000);
  await pass(500);
  expect(clock.uptime() - start).toBe(3_600_500);
});
