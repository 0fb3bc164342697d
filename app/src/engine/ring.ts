import type { Alarm, RingEnding, Sample } from './alarm';
import { RINGS_KEPT } from './limits';
import type { ReadonlySeries, SampleSeries } from './SampleSeries';
import type { Crossing } from './trigger';
import { dropExpired, spendSamples } from './window';

/** Files the present ring, if there is one, in the alarm's history. The caller sets the state. */
export function endRing(alarm: Alarm, ending: RingEnding, now: number): Alarm {
  const { firedAt, firedReason: reason } = alarm;
  if (alarm.state !== 'ringing' || firedAt === null || !reason) return alarm;
  const furthestPrice = alarm.furthestPrice ?? reason.price;
  const ring = { firedAt, reason, furthestPrice, endedAt: now, ending };
  return { ...alarm, pastRings: [ring, ...alarm.pastRings].slice(0, RINGS_KEPT) };
}

/** Says "in 15 min" for a baseline that is only a tick's jitter away from the frame. */
export function moveSpanSec(alarm: Alarm, baseline: Sample, now: number): number {
  const spanSec = Math.max(1, Math.round((now - baseline.at) / 1000));
  const frameSec = alarm.timeFrameSec ?? spanSec;
  return Math.abs(spanSec - frameSec) < alarm.updateIntervalSec ? frameSec : spanSec;
}

export function startRing(
  alarm: Alarm,
  crossing: Crossing,
  { at, price }: Sample,
  baseline: Sample | null,
): Alarm {
  const move = baseline && { from: baseline.price, spanSec: moveSpanSec(alarm, baseline, at) };
  return {
    ...endRing(alarm, 'reversed', at),
    state: 'ringing',
    snoozeUntil: null,
    firedAt: at,
    firedReason: { ...crossing, price, move },
    furthestPrice: price,
    firingCount: alarm.firingCount + 1,
    frozen: alarm.frozen ?? (baseline && { baseline, since: at }),
  };
}

/** Thaws the baseline and bars the spike, which would otherwise ring again one frame later. */
export function releaseBaseline(alarm: Alarm, series: ReadonlySeries): Alarm {
  if (!alarm.frozen) return alarm;
  return { ...alarm, frozen: null, spentRanges: spendSamples(alarm, series, alarm.frozen.since) };
}

/** From here on, moves are measured from the latest price. */
export function resetBaseline(alarm: Alarm, series: SampleSeries): Alarm {
  const { last } = series;
  const { lastPrice: price, lastFetchAt } = alarm;
  // A kill or a clock set back can take that price's sample, and leave one from before the move.
  if (last && price !== null && price !== last.price) {
    series.append({ at: Math.max(last.at, lastFetchAt ?? last.at), price });
    dropExpired(alarm, series);
  }
  return { ...alarm, frozen: null, spentRanges: spendSamples(alarm, series, 0) };
}
