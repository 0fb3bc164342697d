import { parseArgs } from 'node:util';

import pMap from 'p-map';

import { runCommand } from '../virtual/command';
import { checkRecording } from './checkRecording';
import { readRecordings } from './recordings';

const NOTES_SHOWN = 5;

runCommand(async (args) => {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { at: { type: 'string' } },
  });
  const [path] = positionals;
  const startAt = values.at === undefined ? Date.now() : Date.parse(values.at);
  if (!path || Number.isNaN(startAt)) {
    throw new Error('Usage: npm run relay:check -- FOLDER_OR_FILE [--at 2020-06-01]');
  }

  const counts = { ok: 0, wrong: 0, unrecorded: 0, 'not listed': 0 };
  let prices = 0;
  await pMap(
    await readRecordings(path),
    async (recording) => {
      const { result, notes } = await checkRecording(recording, startAt);
      counts[result] += 1;
      if (result === 'ok') prices += Object.keys(recording.expected).length;
      console.log(
        [`${recording.exchange}: ${result}`, ...notes.slice(0, NOTES_SHOWN)].join('\n  '),
      );
    },
    { concurrency: 8 },
  );
  const summary = Object.entries(counts).map(([result, count]) => `${count} ${result}`);
  console.log(`${summary.join(', ')}; ${prices} prices matched.`);
  return counts.wrong === 0 && counts.ok > 0;
});
