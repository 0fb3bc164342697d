import { afterEach, expect, test, vi } from 'vitest';

import config from '../app.config';
import { FRAME_SEC, INTERVAL_SEC, MAX_ALARMS } from '../src/engine/limits';
import { BUILT_IN_TONES } from '../src/engine/sound';
import withSecureProxy from './withSecureProxy';
import withStorageCap from './withStorageCap';

afterEach(() => void vi.unstubAllEnvs());

function build(mode: string, address: string | undefined) {
  vi.stubEnv('NODE_ENV', mode);
  vi.stubEnv('EXPO_PUBLIC_API_URL', address);
  return withSecureProxy(config);
}

test.each([
  ['production', ' https://prices.example.com/belfry/ '],
  ['production', undefined],
  ['development', 'http://localhost:8787'],
])('a %s build hands the app the address %j', (mode, address) => {
  expect(build(mode, address).extra?.proxyUrl).toBe(address?.trim());
});

test.each([
  ['production', 'http://prices.example.com', 'cannot use plain HTTP'],
  ['production', ' HTTP://localhost:8787', 'cannot use plain HTTP'],
  ['development', 'localhost:8787', 'whole address'],
  ['production', 'https://', 'whole address'],
  ['production', 'https://prices.example.com/?key=1', 'whole address'],
])('a %s build refuses the address %j', (mode, address, reason) => {
  expect(() => build(mode, address)).toThrow(reason);
});

test("AsyncStorage's cap is set once, to fit the most alarms with the longest windows", async () => {
  const key = 'AsyncStorage_db_size_in_MB';
  const other = { type: 'property', key: 'hermesEnabled', value: 'true' };
  const { modResults } = await withStorageCap({ ...config }).mods.android.gradleProperties({
    modRequest: {},
    modResults: [{ type: 'property', key, value: '6' }, other],
  });
  expect(modResults).toMatchObject([other, { key }]);

  const samples = MAX_ALARMS * (FRAME_SEC.max / INTERVAL_SEC.min + 1);
  const longestSample = '10000,0.0000012345678901234567,';
  // A row of just over half a page leaves the rest of that SQLite page empty.
  expect(modResults[1].value * 2 ** 20).toBeGreaterThan(2 * samples * longestSample.length);
});

test('every built-in tone is copied into the native projects', () => {
  const [, { sounds }] = config.plugins.find(([name]) => name === 'expo-notifications');
  expect(sounds).toEqual(BUILT_IN_TONES.map((tone) => `./assets/tones/${tone}.wav`));
});
