import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { z } from 'zod';

function explain(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}

/** npm runs scripts in the project's root, wherever it was called from. */
export const typedPath = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

export async function readJsonFile<T>(file: string, schema: z.ZodType<T>): Promise<T> {
  try {
    const bytes = await readFile(typedPath(file));
    // The decoder drops a byte order mark.
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch (error) {
    throw new Error(`Cannot use ${file}:\n${explain(error)}`, { cause: error });
  }
}

/** Exits with 1 if `main` finds a mismatch, and with 2 if it cannot run. */
export function runCommand(main: (args: string[]) => Promise<boolean>): void {
  main(process.argv.slice(2)).then(
    (passed) => (process.exitCode = passed ? 0 : 1),
    (error: unknown) => {
      console.error(explain(error));
      process.exitCode = 2;
    },
  );
}
