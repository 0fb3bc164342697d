import { HttpPriceClient } from '@belfry/app/device/HttpPriceClient';
import { TonePlayer } from '@belfry/app/device/TonePlayer';
import type { Ports } from '@belfry/app/src/ports/Ports';
import { startServices } from '@belfry/app/src/startServices';
import type { Services } from '@belfry/app/src/state/services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { Outputs } from '../virtual/Outputs';
import { BrowserClock } from './BrowserClock';
import { setObstacle, usePhone } from './phoneState';
import { ringtones } from './ringtones';
import { loopTone } from './speaker';

/** The browser tests serve the page from the proxy itself. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? location.origin;

export const clock = new BrowserClock();
export const outputs = new Outputs();

export const ports: Ports = {
  clock,
  prices: new HttpPriceClient(API_URL),
  store: AsyncStorage,
  backup: {
    read: () => AsyncStorage.getItem('dev-backup-file'),
    write: (text) => AsyncStorage.setItem('dev-backup-file', text),
  },
  network: {
    read: () => Promise.resolve(usePhone.getState().network),
    subscribe: (listener) => usePhone.subscribe(({ network }) => listener(network)),
  },
  notifier: outputs,
  notices: outputs,
  ringtones,
  readiness: {
    watchesInBackground: true,
    findObstacles: () => Promise.resolve(usePhone.getState().obstacles),
    askForNotifications: () => Promise.resolve(),
    openSetting: (obstacle) => Promise.resolve(setObstacle(obstacle, false)),
  },
  newId: () => crypto.randomUUID(),
  systemLocales: () => navigator.languages.map((languageTag) => ({ languageTag })),
};

/** Null while the app's process is not running. */
export const useProcess = create<{ services: Services | null }>(() => ({ services: null }));

export function startProcess(): void {
  if (useProcess.getState().services) return;
  const player = new TonePlayer(loopTone, (uri) => outputs.listener?.onToneFailed(uri));
  outputs.store.subscribe(({ ring, watching }) => {
    player.play(ring?.toneUri ?? null);
    usePhone.setState({ startsOnBoot: watching !== null });
  });
  useProcess.setState({ services: startServices(ports) });
}
