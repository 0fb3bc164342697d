import { getPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

import type { Clock } from '../../src/ports/Clock';
import { askForNotifications } from '../askForNotifications';
import { canPlay } from '../expoAudio';
import type { PlatformPorts } from '../PlatformPorts';
import { discard, pickFile } from '../toneFiles';
import { previewWith } from '../TonePlayer';
import { IosNotifier, loopAloud } from './IosNotifier';
import { dismiss, post, showNotificationsWhileOpen } from './notifications';

function createClock(): Clock {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    now: () => Date.now(),
    uptime: () => performance.now(),
    wakeIn(delayMs, wake) {
      clearTimeout(timer);
      timer = setTimeout(wake, delayMs);
    },
    cancelWake: () => clearTimeout(timer),
  };
}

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
    readiness: {
      watchesInBackground: false,
      askForNotifications,
      async findObstacles() {
        // Until the app has asked, the phone's settings have no switch to send the user to.
        const { granted, canAskAgain } = await getPermissionsAsync();
        return granted || canAskAgain ? [] : ['notifications'];
      },
      openSetting: () => Linking.openSettings(),
    },
  };
}
