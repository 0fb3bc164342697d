import { isArmed, type Alarm, type FetchFailure, type Sample } from './alarm';
import { FAILURES_UNTIL_ERROR } from './limits';
import { endRing, releaseBaseline, startRing } from './ring';
import type { SampleSeries } from './SampleSeries';
import { changeCrossing, hasRetraced, hitCrossing } from './trigger';
import { recordSample } from './window';

function followRing(alarm: Alarm, series: SampleSeries, { at, price }: Sample): Alarm {
  if (hasRetraced(alarm, price)) {
    return { ...releaseBaseline(endRing(alarm, 'retraced', at), series), state: 'snoozed' };
  }
  const further = alarm.firedReason?.direction === 'up' ? Math.max : Math.min;
  return { ...alarm, furthestPrice: further(alarm.furthestPrice ?? price, price) };
}

export function judgePrice(current: Alarm, series: SampleSeries, sample: Sample): Alarm {
  const quoted: Alarm = {
    ...current,
    lastPrice: sample.price,
    previousPrice: current.lastPrice,
    lastFetchAt: sample.at,
    lastError: null,
    failureCount: 0,
  };
  if (quoted.state === 'off') return quoted;

  const { alarm, baseline: rolling } = recordSample(quoted, series, sample);
  const baseline = alarm.frozen?.baseline ?? rolling;
  const crossing =
    alarm.type === 'hit'
      ? hitCrossing(alarm, sample.price)
      : baseline && changeCrossing(alarm, baseline.price, sample.price);

  if (alarm.state === 'ringing') {
    return crossing && crossing.direction !== alarm.firedReason?.direction
      ? startRing(alarm, crossing, sample, baseline)
      : followRing(alarm, series, sample);
  }
  if (!isArmed(alarm)) return alarm;
  if (crossing) return startRing(alarm, crossing, sample, baseline);
  const quiet = releaseBaseline(alarm, series);
  return quiet.state === 'error' ? { ...quiet, state: 'active' } : quiet;
}

export function judgeFailure(alarm: Alarm, failure: FetchFailure): Alarm {
  // The count stops at its threshold, so that a long outage writes nothing to storage.
  const failureCount = Math.min(alarm.failureCount + 1, FAILURES_UNTIL_ERROR);
  const givesUp = failure === 'unlisted' || failureCount === FAILURES_UNTIL_ERROR;
  const state = givesUp && isArmed(alarm) ? 'error' : alarm.state;
  const same =
    state === alarm.state && failure === alarm.lastError && failureCount === alarm.failureCount;
  return same ? alarm : { ...alarm, state, lastError: failure, failureCount };
}
