import type { Alarm, Sample } from './alarm';
import type { ReadonlySeries } from './SampleSeries';

/** More than one missed check. */
const GAP_INTERVALS = 2.5;

/**
 * The samples as unbroken runs, thinned to the low and the high of each of `columns` spans of time.
 * Each run keeps its first and last sample too. A gap narrower than a column could not be seen.
 */
export function thinForChart(
  alarm: Pick<Alarm, 'updateIntervalSec'>,
  series: ReadonlySeries,
  columns: number,
): Sample[][] {
  const { times, prices, first, last } = series;
  if (!first || !last) return [];
  const columnMs = (last.at - first.at) / columns;
  const gapMs = Math.max(alarm.updateIntervalSec * 1000 * GAP_INTERVALS, columnMs);
  const breaksBefore = (index: number): boolean =>
    index === 0 || index === times.length || times[index]! - times[index - 1]! > gapMs;

  const runs: Sample[][] = [];
  for (let start = 0; start < times.length;) {
    const end = Math.max(start + 1, series.indexFrom(times[start]! + columnMs));
    let low = start;
    let high = start;
    for (let index = start + 1; index < end; index += 1) {
      if (prices[index]! < prices[low]!) low = index;
      else if (prices[index]! > prices[high]!) high = index;
    }
    const kept = [Math.min(low, high), Math.max(low, high)];
    if (breaksBefore(start)) {
      runs.push([]);
      kept.unshift(start);
    }
    if (breaksBefore(end)) kept.push(end - 1);
    for (const index of new Set(kept)) runs.at(-1)!.push(series.sampleAt(index)!);
    start = end;
  }
  return runs;
}

export function sampleNearest(series: ReadonlySeries, time: number): Sample | null {
  const index = series.indexFrom(time);
  const before = series.sampleAt(index - 1);
  const after = series.sampleAt(index);
  if (!before || !after) return before ?? after;
  return time - before.at <= after.at - time ? before : after;
}
