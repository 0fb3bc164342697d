import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { z } from 'zod';

import { replay } from './replay';
import { scenariosSchema } from './scenario';

async function main(file: string | undefined): Promise<void> {
  if (!file) throw new Error('Usage: npm run -s replay -- FILE');
  // npm runs scripts in the project's root, wherever it was called from.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', file));
  for (const scenario of scenariosSchema.parse(JSON.parse(new TextDecoder().decode(bytes)))) {
    const { name } = scenario;
    for (const { at, observed, mismatches } of await replay(scenario)) {
      console.log(JSON.stringify({ name, at, ...observed }));
      for (const mismatch of mismatches) {
        console.error(`${name}, at ${at} s: ${mismatch}`);
        process.exitCode = 1;
      }
    }
  }
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
  process.exitCode = 2;
});
