import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { z } from 'zod';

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

async function readRecording(file: string): Promise<Recording> {
  try {
    return recordingSchema.parse(JSON.parse(await readFile(file, 'utf8')));
  } catch (error) {
    const why = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${file} is not a recording.\n${why}`);
  }
}

/** One file, or every .json file in a folder, in order of name. */
export async function readRecordings(path: string): Promise<Recording[]> {
  if ((await stat(path)).isFile()) return [await readRecording(path)];
  const names = (await readdir(path)).filter((name) => name.endsWith('.json')).sort();
  if (names.length === 0) throw new Error(`${path} holds no .json recordings.`);
  return Promise.all(names.map((name) => readRecording(join(path, name))));
}
