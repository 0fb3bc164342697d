import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const ID = 'app.belfry';
const BLUE = '#2563EB';

/** 1.2.3 is build 1002003: the stores want a number that rises with every release. */
const build = version.split('.').reduce((sum, part) => sum * 1000 + parseInt(part, 10), 0);

export default {
  name: 'Belfry',
  slug: 'belfry',
  version,
  platforms: ['android', 'ios'],
  icon: './assets/icons/app.png',
  userInterfaceStyle: 'automatic',
  android: {
    package: ID,
    versionCode: build,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/adaptive.png',
      backgroundColor: BLUE,
    },
    // Alarms stay on the phone. Restored ones would not be watched until the app was opened.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  ios: {
    bundleIdentifier: ID,
    buildNumber: String(build),
    // Lets a fired alarm through a Focus such as Sleep.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    'expo-background-task',
    'expo-localization',
    [
      'expo-notifications',
      {
        // The alarm service finds these by name, among the resources that this plugin makes.
        icon: './assets/icons/notification.png',
        sounds: ['carillon', 'pulse', 'siren'].map((tone) => `./assets/tones/${tone}.wav`),
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 128, backgroundColor: BLUE },
    ],
    './plugins/withSecureProxy',
    './plugins/withStorageCap',
  ],
} satisfies ExpoConfig;
