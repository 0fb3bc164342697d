import type { AlarmDraft } from '@belfry/app/src/engine/alarm';
import { z } from 'zod';

import { readJsonFile, runCommand } from '../virtual/command';
import { percentMove } from '../virtual/drafts';
import { Simulation } from './Simulation';

const historySchema = z.object({
  prices: z
    .array(z.tuple([z.number().nonnegative(), z.number().positive()]))
    .min(2)
    .refine((rows) => rows.every(([at], index) => at > (rows[index - 1]?.[0] ?? -1)), {
      error: 'The seconds must rise from each price to the next',
    }),
});
type History = z.infer<typeof historySchema>;

interface Trial {
  percent: number;
  frameSec: number;
  intervalSec: number;
  /** What ends each ring. */
  ending: 'turnOff' | 'snooze' | 'retrace';
}

const TRIALS: Trial[] = [
  { percent: 2, frameSec: 3600, intervalSec: 60, ending: 'turnOff' },
  { percent: 1, frameSec: 900, intervalSec: 30, ending: 'turnOff' },
  { percent: 1, frameSec: 900, intervalSec: 60, ending: 'snooze' },
  { percent: 1, frameSec: 900, intervalSec: 60, ending: 'retrace' },
  { percent: 3, frameSec: 86_400, intervalSec: 300, ending: 'turnOff' },
];

/** Returns the number of rings, on each of which the monitor and the reference agreed. */
async function play({ prices }: History, trial: Trial): Promise<number> {
  const { ending } = trial;
  const fields: Partial<AlarmDraft> = {
    ...percentMove(trial.percent, trial.frameSec),
    updateIntervalSec: trial.intervalSec,
    snoozeOnRetrace: ending === 'retrace',
  };
  const simulation = new Simulation(0);
  const { phone } = simulation;
  const rings = (): boolean => ending !== 'retrace' && phone.outputs.state.ring !== null;
  const runUntil = async (time: number): Promise<void> => {
    while (phone.clock.now() < time) {
      await simulation.wait(time - phone.clock.now(), rings);
      if (ending === 'retrace' || !rings()) continue;
      await simulation.act({ type: 'button', pick: 0, button: ending });
    }
  };

  await simulation.start();
  await simulation.act({ type: 'create', fields });
  for (const [seconds, price] of prices) {
    await runUntil(seconds * 1000 - 1);
    phone.prices.setPrice(price);
  }
  await runUntil(phone.clock.now() + 2);
  return simulation.tally.rings;
}

runCommand(async ([file]) => {
  if (!file) throw new Error('Usage: npm run -s simulate:history -- FILE');
  const history = await readJsonFile(file, historySchema);
  let agreed = true;
  console.log('| Move | Frame | Interval | Ended by | Rings |\n| --- | --- | --- | --- | --- |');
  for (const trial of TRIALS) {
    const { percent, frameSec, intervalSec, ending } = trial;
    const rings = await play(history, trial).catch((error: unknown) => {
      console.error(String(error));
      agreed = false;
      return 'they disagree';
    });
    console.log(
      `| ${percent} % | ${frameSec / 60} min | ${intervalSec} s | ${ending} | ${rings} |`,
    );
  }
  return agreed;
});
