import { registerRootComponent } from 'expo';
import { expect, test, vi } from 'vitest';

import { startOnPhone } from './device/startOnPhone';

vi.mock('expo', () => ({ registerRootComponent: vi.fn() }));
vi.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'ja-JP' }] }));
vi.mock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => {} }));
vi.mock('./device/PhoneApp', () => ({ PhoneApp: 'PhoneApp' }));
vi.mock('./device/startOnPhone', () => ({ startOnPhone: vi.fn(() => 'services') }));
vi.mock('./src/App', () => ({ AppWithoutServer: 'AppWithoutServer' }));

async function loadBundle(address: string | undefined) {
  vi.resetModules();
  vi.clearAllMocks();
  vi.stubEnv('EXPO_PUBLIC_API_URL', address);
  await import('./index');
  return vi.mocked(registerRootComponent).mock.lastCall![0];
}

test('the monitor starts as the bundle loads, and every screen that opens shares it', async () => {
  const render = await loadBundle(' https://prices.example.com\n');
  expect(startOnPhone).toHaveBeenCalledWith('https://prices.example.com');
  expect(render()).toMatchObject({ type: 'PhoneApp', props: { services: 'services' } });
  expect(startOnPhone).toHaveBeenCalledOnce();
});

test.each([undefined, ' '])('with the address %j, the app says that it has none', async (url) => {
  const render = await loadBundle(url);
  expect(render()).toMatchObject({ type: 'AppWithoutServer', props: { systemLocales: ['ja-JP'] } });
  expect(startOnPhone).not.toHaveBeenCalled();
});
