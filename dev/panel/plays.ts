import type { Alarm } from '@belfry/app/src/engine/alarm';
import { roundComputed } from '@belfry/app/src/engine/numbers';
import { boundsOf, nearerBound, retracePrice } from '@belfry/app/src/engine/trigger';
import { isCollecting, shownBaseline, warmUpLeftMs } from '@belfry/app/src/engine/window';
import type { Monitor } from '@belfry/app/src/monitor/Monitor';

import { clock } from '../phone/phone';
import { runClock, steer } from './steering';

/** Each step is a distance past the trigger price, in retrace margins: below −1 has retraced. */
export const PLAYS = {
  Wick: [-0.5, 0.5, 1.2, 0.3, -0.6, -1.5],
  Wobble: [0.3, -0.4, 0.2, -0.6, 0.4, -0.3],
  Breakout: [-0.5, 0.4, 1, 1.8, 2.5, 4],
};

/** Long enough for a person to follow. */
const STEP_MS = 700;

export async function play(monitor: Monitor, id: string, steps: number[]): Promise<void> {
  const current = (): Alarm => monitor.store.getState().alarms.get(id)!;
  monitor.send(id, { type: 'switchOn' });
  await monitor.checkNow();
  const series = monitor.seriesOf(id);
  if (isCollecting(current())) {
    const leftSec = Math.ceil(warmUpLeftMs(current(), series, clock.now()) / 1000);
    await runClock(leftSec + current().updateIntervalSec);
  }

  const alarm = current();
  const baseline = shownBaseline(alarm, series)?.price ?? null;
  const crossing = alarm.lastPrice && nearerBound(boundsOf(alarm, baseline), alarm.lastPrice);
  if (!crossing) throw new Error('That alarm has no price yet');
  const { triggerPrice } = crossing;
  const margin = triggerPrice - retracePrice(crossing, alarm.retracePercent || 0.1, baseline);
  for (const step of steps) {
    const price = roundComputed(Math.max(triggerPrice + step * margin, triggerPrice / 100));
    await steer({ type: 'price', exchangeId: alarm.exchangeId, symbol: alarm.symbol, price });
    await new Promise((resolve) => setTimeout(resolve, STEP_MS));
  }
}
