import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { loadAlarmService } from '../modules/alarm-service';
import { startServices } from '../src/startServices';
import type { Services } from '../src/state/services';
import { createAndroidPorts } from './android/androidPorts';
import { backupFile } from './backupFile';
import { HttpPriceClient } from './HttpPriceClient';
import { checkInBackground } from './ios/checkInBackground';
import { createIosPorts } from './ios/iosPorts';
import { createNetwork } from './network';
import { systemLocales } from './systemLocales';

export function startOnPhone(proxyUrl: string): Services {
  const isAndroid = Platform.OS === 'android';
  const services = startServices({
    ...(isAndroid ? createAndroidPorts(loadAlarmService()) : createIosPorts()),
    prices: new HttpPriceClient(proxyUrl),
    network: createNetwork(),
    store: AsyncStorage,
    backup: backupFile,
    newId: randomUUID,
    systemLocales,
  });
  // On Android such a task ends by destroying the runtime, and the monitor with it.
  if (!isAndroid) checkInBackground(services);
  return services;
}
