import { z } from 'zod';

import { runCommand } from '../virtual/command';
import { simulateSeed } from './seeds';

const USAGE = 'Usage: npm run -s simulate -- [SEEDS] [FIRST_SEED], each a whole number above 0';
const count = z.coerce.number(USAGE).int(USAGE).positive(USAGE);

runCommand(async ([seedsGiven = '1000', firstGiven = '1']) => {
  const seeds = count.parse(seedsGiven);
  const first = count.parse(firstGiven);
  const sum = { days: 0, replies: 0, rings: 0, restarts: 0, failures: 0 };
  for (let seed = first; seed < first + seeds; seed += 1) {
    try {
      const { phone, tally } = await simulateSeed(seed);
      sum.days += phone.clock.uptime() / 86_400_000;
      for (const key of ['replies', 'rings', 'restarts'] as const) sum[key] += tally[key];
    } catch (error) {
      sum.failures += 1;
      console.error(`Seed ${seed}: ${String(error)}\n`);
    }
  }
  const figures = Object.entries(sum).map(([name, value]) => `${Math.round(value)} ${name}`);
  console.log(`Seeds ${first} to ${first + seeds - 1}: ${figures.join(', ')}`);
  return sum.failures === 0;
});
