// Import this first: it puts a stand-in in the place of every native library.
import { randomUUID, webcrypto } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { afterEach, beforeEach, vi } from 'vitest';

import { Disk, MemoryStore } from '../../../dev/virtual/MemoryStorage';
import { FakeAlarmService } from './fakeAlarmService';
import { resetAudio } from './fakeAudio';
import { resetDisk } from './fakeFileSystem';

const fresh = () => ({
  os: 'android',
  appState: 'active',
  events: new EventEmitter(),
  network: { type: 'wifi' } as object,
  vibrating: false,
  store: new MemoryStore(new Disk()),
  service: new FakeAlarmService(),
  tasks: new Map<string, () => Promise<unknown>>(),
  notifications: new Map<string, object>(),
});

export const phone = fresh();

export const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

export function setAppState(state: string) {
  phone.appState = state;
  phone.events.emit('change', state);
  return pass();
}

beforeEach(() => {
  vi.useFakeTimers({ now: new Date('2027-01-01T00:00:00Z') });
  Object.assign(phone, fresh());
  resetDisk();
  resetAudio();
});

afterEach(() => {
  vi.useRealTimers();
  vi.resetAllMocks();
});

vi.mock('expo', () => ({ requireNativeModule: () => phone.service }));
vi.mock('expo-audio', () => import('./fakeAudio'));
vi.mock('expo-file-system', () => import('./fakeFileSystem'));
vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));

vi.mock('expo-crypto', () => ({
  randomUUID,
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes),
}));

vi.mock('expo-task-manager', () => ({ defineTask: (name, task) => phone.tasks.set(name, task) }));
vi.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: vi.fn(async () => {}),
}));

vi.mock('expo-notifications', () => ({
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(),
  setNotificationHandler: vi.fn(),
  scheduleNotificationAsync: vi.fn(async ({ identifier, content }) =>
    phone.notifications.set(identifier, content),
  ),
  dismissNotificationAsync: async (identifier) => phone.notifications.delete(identifier),
}));

vi.mock('@react-native-async-storage/async-storage', () => ({
  get default() {
    return phone.store;
  },
}));

vi.mock('@react-native-community/netinfo', () => ({
  NetInfoStateType: { none: 'none', cellular: 'cellular', wifi: 'wifi', ethernet: 'ethernet' },
  configure: vi.fn(),
  addEventListener: (listener) => phone.events.on('network', listener),
  async refresh() {
    phone.events.emit('network', phone.network);
    return phone.network;
  },
}));

vi.mock('react-native', () => ({
  AppRegistry: { registerHeadlessTask: (name, provide) => phone.tasks.set(name, provide()) },
  AppState: {
    addEventListener: (name, listener) => phone.events.on(name, listener),
    get currentState() {
      return phone.appState;
    },
  },
  Linking: { openSettings: vi.fn() },
  Platform: {
    get OS() {
      return phone.os;
    },
  },
  Vibration: {
    vibrate: (_, repeat) => (phone.vibrating = repeat),
    cancel: () => (phone.vibrating = false),
  },
}));
