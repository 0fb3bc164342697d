import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

import type { Readiness } from '../../src/ports/Readiness';
import { canPlay } from '../expoAudio';
import type { PlatformPorts } from '../PlatformPorts';
import { discard, pickFile } from '../toneFiles';
import { previewWith } from '../TonePlayer';
import { createClock } from './clock';
import { IosNotifier, loopAloud } from './IosNotifier';
import { dismiss, post, showNotificationsWhileOpen } from './notifications';

/** iOS shows its question only once, however often this is called. */
async function askForNotifications(): Promise<void> {
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

const readiness: Readiness = {
  watchesInBackground: false,
  askForNotifications,
  findObstacles: async () => ((await getPermissionsAsync()).granted ? [] : ['notifications']),
  async openSetting() {
    // Until the app has asked, the phone's settings have no switch to send the user to.
    const { canAskAgain } = await getPermissionsAsync();
    await (canAskAgain ? askForNotifications() : Linking.openSettings());
  },
};

export function createIosPorts(): PlatformPorts {
  showNotificationsWhileOpen();
  return {
    clock: createClock(),
    notifier: new IosNotifier(),
    notices: {
      // iOS has no service to keep running, and so no notice or channels to word.
      setWords: () => undefined,
      setWatching: () => undefined,
      post: ({ id, title, body, silent }) =>
        post(id, { title, body, sound: !silent, interruptionLevel: silent ? 'passive' : 'active' }),
      dismiss,
    },
    ringtones: { pickFile, discard, pickSystemSound: null, canPlay, ...previewWith(loopAloud) },
    readiness,
  };
}
