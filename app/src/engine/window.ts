import type { Alarm, Sample, TimeRange } from './alarm';
import { HIT_SAMPLES_KEPT } from './limits';
import type { ReadonlySeries, SampleSeries } from './SampleSeries';

const frameMs = (alarm: Alarm): number => (alarm.timeFrameSec ?? 0) * 1000;

/** The half interval picks the sample nearest one frame ago when ticks jitter. */
const reachMs = (alarm: Alarm): number => frameMs(alarm) + alarm.updateIntervalSec * 500;

const longestGapMs = (alarm: Alarm): number => 2 * frameMs(alarm);

function firstUnspent(alarm: Alarm, series: ReadonlySeries, from: number): Sample | null {
  let sample = series.sampleAt(series.indexFrom(from));
  for (const range of alarm.spentRanges) {
    if (!sample || sample.at < range.from) break;
    if (sample.at < range.to) sample = series.sampleAt(series.indexFrom(range.to));
  }
  return sample;
}

function spansFrame(alarm: Alarm, series: ReadonlySeries, until: number): boolean {
  const { first } = series;
  return first !== null && until - first.at >= frameMs(alarm);
}

function outlastedByGap(alarm: Alarm, series: ReadonlySeries, now: number): boolean {
  const { last } = series;
  return alarm.type === 'change' && last !== null && now - last.at > longestGapMs(alarm);
}

/** The sample that a price arriving at `now` is compared with; null while collecting. */
function rollingBaseline(alarm: Alarm, series: ReadonlySeries, now: number): Sample | null {
  if (!alarm.windowReady) {
    return spansFrame(alarm, series, now) ? firstUnspent(alarm, series, -Infinity) : null;
  }
  // After a gap, the window reaches back to the last sample before it.
  return firstUnspent(alarm, series, Math.min(now - reachMs(alarm), series.last?.at ?? now));
}

export function dropExpired(alarm: Alarm, series: SampleSeries): void {
  if (alarm.type === 'hit') series.keepLast(HIT_SAMPLES_KEPT);
  else series.dropBefore((series.last?.at ?? 0) - reachMs(alarm));
}

/** Adds a price to the window, and finds the rolling baseline to judge it against. */
export function recordSample(
  current: Alarm,
  series: SampleSeries,
  sample: Sample,
): { alarm: Alarm; baseline: Sample | null } {
  let alarm = current;
  if (alarm.windowStart === null || outlastedByGap(alarm, series, sample.at)) {
    series.clear();
    alarm = { ...alarm, windowStart: sample.at, windowReady: false, spentRanges: [] };
  }
  let baseline = null;
  if (alarm.type === 'change') {
    baseline = rollingBaseline(alarm, series, sample.at);
    if (!alarm.windowReady && spansFrame(alarm, series, sample.at)) {
      alarm = { ...alarm, windowReady: true };
    }
  }
  series.append(sample);
  dropExpired(alarm, series);
  return { alarm, baseline };
}

/** Bars the samples from `from` up to, but not including, the latest one. */
export function spendSamples(alarm: Alarm, series: ReadonlySeries, from: number): TimeRange[] {
  const { first, last } = series;
  if (!first || !last) return [];
  const earlier = alarm.spentRanges.filter((range) => range.to > first.at && range.from < from);
  return [...earlier, { from, to: last.at }];
}

/** Where the newest run of samples begins that has no gap too long for this frame. */
function unbrokenSince(alarm: Alarm, { times }: ReadonlySeries): number | null {
  let index = times.length - 1;
  const longestGap = longestGapMs(alarm);
  while (index > 0 && times[index]! - times[index - 1]! <= longestGap) index -= 1;
  return times[index] ?? null;
}

function readyAfterEdit(before: Alarm, after: Alarm, series: ReadonlySeries): boolean {
  const since = unbrokenSince(after, series);
  if (after.type === 'hit') return false;
  const losesNothing = frameMs(after) <= frameMs(before) && since === (series.first?.at ?? null);
  if (before.windowReady && losesNothing) return true;
  return since !== null && (series.last?.at ?? since) - since >= frameMs(after);
}

/** After an edit of the type, frame or interval: keeps the samples that still serve. */
export function refitWindow(before: Alarm, after: Alarm, series: SampleSeries): Alarm {
  const windowReady = readyAfterEdit(before, after, series);
  if (after.type === 'change') series.dropBefore(unbrokenSince(after, series) ?? 0);
  dropExpired(after, series);
  return { ...after, windowReady, windowStart: series.first?.at ?? after.windowStart };
}

/** How long the alarm must still collect before it can ring. */
export function warmUpLeftMs(alarm: Alarm, series: ReadonlySeries, now: number): number {
  if (outlastedByGap(alarm, series, now)) return frameMs(alarm);
  return alarm.windowReady ? 0 : Math.max(0, (series.first?.at ?? now) + frameMs(alarm) - now);
}

/** What the latest price is measured against, for display. */
export function shownBaseline(alarm: Alarm, series: ReadonlySeries): Sample | null {
  if (alarm.type === 'hit' || alarm.state === 'off') return null;
  return alarm.frozen?.baseline ?? firstUnspent(alarm, series, -Infinity);
}

export function fullWindowSize(alarm: Alarm): number {
  if (alarm.type === 'hit') return HIT_SAMPLES_KEPT;
  return Math.ceil((alarm.timeFrameSec ?? 0) / alarm.updateIntervalSec) + 1;
}

/** Joins a stored alarm with whatever is left of its stored samples. */
export function reopenWindow(alarm: Alarm, series: SampleSeries, now: number): Alarm {
  series.dropBefore(alarm.windowStart ?? Infinity);
  dropExpired(alarm, series);
  if (!series.last) return { ...alarm, windowStart: null, windowReady: false };
  // The record may already allow for a clock set back, which these would make count twice.
  if (series.last.at > now) series.dropFrom(now);
  const { last } = series;
  if (!last || last.at <= (alarm.lastFetchAt ?? -Infinity)) return alarm;
  const previousPrice = series.sampleAt(series.length - 2)?.price ?? alarm.lastPrice;
  return { ...alarm, lastPrice: last.price, previousPrice, lastFetchAt: last.at };
}

export function isCollecting(alarm: Alarm): boolean {
  return alarm.type === 'change' && alarm.state !== 'off' && !alarm.windowReady && !alarm.frozen;
}
