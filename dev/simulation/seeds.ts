import * as fc from 'fast-check';

import { scripts } from './script';
import { Simulation } from './Simulation';

const WITH_FAULTS = scripts({ faults: true });
/** Shrinking a long script to the end can take many minutes. */
const SHRINKING_MS = 30_000;

/** Runs the script of one seed. If it fails, throws with a shorter script that still does. */
export async function simulateSeed(seed: number): Promise<Simulation> {
  const runs: Simulation[] = [];
  const holds = fc.asyncProperty(WITH_FAULTS, async (script) => {
    runs[0] = await Simulation.run(script);
  });
  await fc.assert(holds, {
    seed,
    numRuns: 1,
    unbiased: true,
    includeErrorInReport: true,
    interruptAfterTimeLimit: SHRINKING_MS,
  });
  return runs[0]!;
}
