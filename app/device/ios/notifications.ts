import {
  dismissNotificationAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
  type NotificationContentInput,
} from 'expo-notifications';

export const RING_PREFIX = 'ring:';

/** One call at a time, so that a dismissal cannot overtake the notification that it is for. */
let queue: Promise<unknown> = Promise.resolve();

function enqueue(call: () => Promise<unknown>): void {
  queue = queue.then(call).catch(console.error);
}

export const notificationsSent = (): Promise<unknown> => queue;

/** `sound` is required, because leaving it out gives the system's sound and not silence. */
export function post(
  identifier: string,
  content: NotificationContentInput & { sound: string | boolean },
): void {
  enqueue(() => scheduleNotificationAsync({ identifier, content, trigger: null }));
}

export function dismiss(identifier: string): void {
  enqueue(() => dismissNotificationAsync(identifier));
}

/** Without a handler, iOS drops whatever is posted while the app is open. */
export function showNotificationsWhileOpen(): void {
  setNotificationHandler({
    handleNotification: ({ request }) => {
      // An open app shows and plays a ring by itself.
      const interrupts = !request.identifier.startsWith(RING_PREFIX) && !!request.content.sound;
      return Promise.resolve({
        shouldShowList: true,
        shouldShowBanner: interrupts,
        shouldPlaySound: interrupts,
        shouldSetBadge: false,
      });
    },
  });
}
