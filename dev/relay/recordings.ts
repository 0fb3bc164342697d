import { readdir, stat } from 'node:fs/promises';
import { resolve } from 'node:path';

import { z } from 'zod';

import { readJsonFile, typedPath } from '../virtual/command';

const recordingSchema = z.object({
  exchange: z.string(),
  routes: z.array(
    z.object({
      urlPrefix: z.string(),
      method: z.string().toUpperCase().optional(),
      bodyIncludes: z.string().optional(),
      status: z.int().min(200).max(599).optional(),
      body: z.unknown(),
    }),
  ),
  expected: z.record(z.string(), z.number()).default({}),
});
export type Recording = z.infer<typeof recordingSchema>;
export type Route = Recording['routes'][number];

/** One file, or every .json file in a folder, in order of name. */
export async function readRecordings(given: string): Promise<Recording[]> {
  const path = typedPath(given);
  if ((await stat(path)).isFile()) return [await readJsonFile(path, recordingSchema)];
  const names = (await readdir(path)).filter((name) => name.endsWith('.json')).sort();
  if (names.length === 0) throw new Error(`${given} holds no .json recordings.`);
  return Promise.all(names.map((name) => readJsonFile(resolve(path, name), recordingSchema)));
}
