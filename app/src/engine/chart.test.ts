import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { sampleNearest, thinForChart } from './chart';
import { SampleSeries } from './SampleSeries';

const EVERY_10_S = { updateIntervalSec: 10 };
const seriesAt = (seconds, prices = seconds.map(() => 1)) =>
  SampleSeries.from(
    seconds.map((second) => second * 1000),
    prices,
  );

test('thinning a day keeps its ends, its high and its low, wherever they fall', () => {
  const seconds = Array.from({ length: 8641 }, (_, index) => index * 10);
  const places = fc.uniqueArray(fc.nat(8640), { minLength: 2, maxLength: 2 });
  const holds = fc.property(places, ([high, low]) => {
    const prices = seconds.map((second) => 100 + Math.sin(second));
    const series = seriesAt(seconds, prices.with(high, 150).with(low, 50));
    const [run, ...others] = thinForChart(EVERY_10_S, series, 100);
    const times = run.map(({ at }) => at);
    expect(others).toEqual([]);
    expect(run.length).toBeLessThanOrEqual(204);
    expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
    for (const index of [0, high, low, 8640]) expect(run).toContainEqual(series.sampleAt(index));
  });
  fc.assert(holds, { seed: 1, numRuns: 30 });
});

test.each([
  ['no samples as nothing', [], []],
  ['one sample as a point', [0], [[0]]],
  ['across one missed check', [0, 10, 30], [[0, 10, 30]]],
  ['a longer gap as a gap', [0, 10, 40, 100, 110], [[0, 10], [40], [100, 110]]],
])('the chart draws %s', (_, seconds, expected) => {
  const runs = thinForChart(EVERY_10_S, seriesAt(seconds), 100);
  expect(runs.map((run) => run.map(({ at }) => at / 1000))).toEqual(expected);
});

test('a finger on the chart reads the nearest sample', () => {
  const series = seriesAt([10, 20, 60]);
  const read = [0, 14, 16, 41, 99].map((second) => sampleNearest(series, second * 1000).at / 1000);
  expect(read).toEqual([10, 10, 20, 60, 60]);
  expect(sampleNearest(seriesAt([]), 0)).toBeNull();
});
