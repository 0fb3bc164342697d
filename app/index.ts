import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { PhoneApp } from './device/PhoneApp';
import { startOnPhone } from './device/startOnPhone';
import { systemLocales } from './device/systemLocales';
import { AppWithoutServer } from './src/App';

const proxyUrl = Constants.expoConfig?.extra?.proxyUrl as string | undefined;

// Outside React: after a reboot, this file is loaded and no screen is mounted.
const services = proxyUrl ? startOnPhone(proxyUrl) : null;

preventAutoHideAsync().catch(console.error);
registerRootComponent(() =>
  services
    ? createElement(PhoneApp, { services })
    : createElement(AppWithoutServer, { systemLocales: systemLocales() }),
);
