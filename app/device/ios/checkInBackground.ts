import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Services } from '../../src/state/services';
import { notificationsSent } from './notifications';

const TASK = 'check-prices';
const SHORTEST_INTERVAL_MIN = 15;

/** Checks every alarm whenever iOS grants a run. Must be called while the bundle loads. */
export function checkInBackground({ monitor, ports }: Services): void {
  defineTask(TASK, async () => {
    // The network may have changed during the suspension, and reading it tells the monitor.
    await ports.network.read().catch(console.error);
    await monitor.checkNow();
    // The app is suspended again as soon as this returns.
    await notificationsSent();
    return BackgroundTaskResult.Success;
  });
  registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MIN }).catch(console.error);
}
