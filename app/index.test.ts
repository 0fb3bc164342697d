import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { expect, test, vi } from 'vitest';

import { startOnPhone } from './device/startOnPhone';

vi.mock('expo', () => ({ registerRootComponent: vi.fn() }));
vi.mock('expo-constants', () => ({ default: {} }));
vi.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'ja-JP' }] }));
vi.mock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => {} }));
vi.mock('./device/PhoneApp', () => ({ PhoneApp: 'PhoneApp' }));
vi.mock('./device/startOnPhone', () => ({ startOnPhone: vi.fn(() => 'services') }));
vi.mock('./src/App', () => ({ AppWithoutServer: 'AppWithoutServer' }));

async function loadBundle(proxyUrl?: string) {
  vi.resetModules();
  vi.clearAllMocks();
  Constants.expoConfig = { extra: { proxyUrl } };
  await import('./index');
  return vi.mocked(registerRootComponent).mock.lastCall![0];
}

test('the monitor starts as the bundle loads, and every screen that opens shares it', async () => {
  const render = await loadBundle('https://prices.example.com');
  expect(startOnPhone).toHaveBeenCalledWith('https://prices.example.com');
  expect(render()).toMatchObject({ type: 'PhoneApp', props: { services: 'services' } });
  expect(startOnPhone).toHaveBeenCalledOnce();
});

test('built without an address, the app says so and watches nothing', async () => {
  const render = await loadBundle();
  expect(render()).toMatchObject({
    type: 'AppWithoutServer',
    props: { systemLocales: [{ languageTag: 'ja-JP' }] },
  });
  expect(startOnPhone).not.toHaveBeenCalled();
});
