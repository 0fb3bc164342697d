import { readJsonFile, runCommand } from '../virtual/command';
import { replay } from './replay';
import { scenariosSchema } from './scenario';

runCommand(async ([file]) => {
  if (!file) throw new Error('Usage: npm run -s replay -- FILE');
  let matched = true;
  for (const scenario of await readJsonFile(file, scenariosSchema)) {
    const { name } = scenario;
    const checks = await replay(scenario).catch((cause: Error) => {
      throw new Error(`${name}: ${cause.message}`, { cause });
    });
    for (const { at, observed, mismatches } of checks) {
      console.log(JSON.stringify({ name, at, ...observed }));
      for (const mismatch of mismatches) console.error(`${name}, at ${at} s: ${mismatch}`);
      matched &&= mismatches.length === 0;
    }
  }
  return matched;
});
