import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { scripts } from './script';
import { simulateSeed } from './seeds';
import { Simulation } from './Simulation';

test('the monitor agrees with the naive reference over prices, jitter, gaps, edits and restarts', async () => {
  let rings = 0;
  const agrees = fc.asyncProperty(scripts({ faults: false }), async (script) => {
    rings += (await Simulation.run(script)).tally.rings;
  });
  await fc.assert(agrees, { seed: 3, numRuns: 15, unbiased: true });
  expect(rings).toBeGreaterThan(30);
});

test('no fault loses an edit, misses a ring, invents one or leaves a sound on', async () => {
  let restarts = 0;
  for (let seed = 1; seed <= 25; seed += 1) restarts += (await simulateSeed(seed)).tally.restarts;
  expect(restarts).toBeGreaterThan(75);
});
