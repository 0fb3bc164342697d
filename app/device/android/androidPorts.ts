import { AppRegistry } from 'react-native';

import { WATCH_TASK, type AlarmService } from '../../modules/alarm-service';
import type { Clock } from '../../src/ports/Clock';
import type { Notices } from '../../src/ports/Notices';
import { loopTone } from '../expoAudio';
import { onAppOpened } from '../onAppOpened';
import type { PlatformPorts } from '../PlatformPorts';
import { discard, locateTone, pickFile } from '../toneFiles';
import { previewWith } from '../TonePlayer';
import { AndroidNotifier } from './AndroidNotifier';
import { askForNotifications } from './askForNotifications';
import { Courier } from './Courier';

/** JavaScript's own timers depend on screen frames, so the module keeps the time. */
function createClock(service: AlarmService, courier: Courier): Clock {
  let requestCount = 0;
  let waiting: (() => void) | null = null;
  service.addListener('onWake', ({ request }) => {
    // The event may have been on its way when its request was replaced.
    if (request === requestCount) waiting?.();
  });
  return {
    now: () => Date.now(),
    // `performance.now` stands still in deep sleep, which would hide a night without checks.
    uptime: () => service.uptime(),
    wakeIn(delayMs, wake) {
      const request = ++requestCount;
      waiting = wake;
      courier.send('wake', () => service.wakeIn(delayMs, request));
    },
    cancelWake() {
      waiting = null;
      courier.send('wake', () => service.cancelWake());
    },
  };
}

function createNotices(service: AlarmService, courier: Courier): Notices {
  return {
    setWords: (words) => courier.send('words', () => service.setWords(JSON.stringify(words))),
    setWatching: (text) => courier.send('watching', () => service.setWatching(text)),
    post: ({ id, title, body, silent }) =>
      courier.send(`notice ${id}`, () => service.postNotice(id, title, body, silent)),
    dismiss: (id) => courier.send(`notice ${id}`, () => service.dismissNotice(id)),
  };
}

export function createAndroidPorts(service: AlarmService): PlatformPorts {
  // It never settles: the service ends the task when it stops.
  AppRegistry.registerHeadlessTask(WATCH_TASK, () => () => new Promise(() => undefined));
  // A service that Android stopped or refused in the background may start now.
  onAppOpened(() => service.resume());

  const courier = new Courier();
  return {
    clock: createClock(service, courier),
    notices: createNotices(service, courier),
    notifier: new AndroidNotifier(service, courier),
    ringtones: {
      pickFile,
      discard,
      pickSystemSound: () => service.pickSystemSound(),
      canPlay: (uri) => service.canPlay(locateTone(uri)),
      ...previewWith(loopTone),
    },
    readiness: {
      watchesInBackground: true,
      askForNotifications,
      findObstacles: () => service.findObstacles(),
      openSetting: (obstacle) => service.openSetting(obstacle),
    },
  };
}
