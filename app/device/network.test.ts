import { phone, setAppState } from '../test/device/natives';

import { configure } from '@react-native-community/netinfo';
import { expect, test, vi } from 'vitest';

import { createNetwork } from './network';

test.each([
  ['none', undefined, 'offline'],
  ['cellular', true, 'mobile'],
  ['cellular', false, 'mobile'],
  ['wifi', true, 'wifi'],
  ['ethernet', true, 'wifi'],
  ['vpn', true, 'mobile'],
  ['vpn', false, 'wifi'],
  ['bluetooth', true, 'mobile'],
  ['unknown', undefined, 'wifi'],
])('%s (metered: %s) counts as %s', async (type, metered, kind) => {
  const isConnected = metered !== undefined;
  const details = isConnected ? { isConnectionExpensive: metered } : null;
  phone.network = { type, isConnected, details };
  expect(await createNetwork().read()).toBe(kind);
});

test('a change made while the app was suspended is heard when it opens', async () => {
  const listener = vi.fn();
  createNetwork().subscribe(listener);
  phone.network = { type: 'none' };
  await setAppState('active');
  expect(listener.mock.calls).toEqual([['offline']]);
});

test("NetInfo's probe of a third party's server is switched off", () => {
  createNetwork();
  expect(vi.mocked(configure).mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
});
