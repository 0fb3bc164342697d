import { parseArgs } from 'node:util';

import { runCommand } from '../virtual/command';
import { readRecordings } from './recordings';
import { startRelay } from './startRelay';

runCommand(async (args) => {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { port: { type: 'string', default: '0' } },
  });
  const [path] = positionals;
  if (!path) throw new Error('Usage: npm run relay -- FOLDER_OR_FILE [--port PORT]');

  const recordings = await readRecordings(path);
  const routes = recordings.flatMap((recording) => recording.routes);
  const { url } = await startRelay(routes, { port: Number(values.port) });
  console.log(`Playing ${recordings.length} recordings at ${url}`);
  console.log(`Run the proxy on them with: EXCHANGE_RELAY_URL=${url} npm start -w server`);
  return true;
});
