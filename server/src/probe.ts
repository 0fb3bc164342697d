import pMap from 'p-map';

import { liveSources } from './exchanges/liveSources';
import { probeExchange } from './probeExchange';
import { readSettings } from './settings';
import { exchangeIdOf } from './source';

async function probe(asked: string[]): Promise<boolean> {
  const sources = liveSources({ fetch, relayUrl: readSettings(process.env).EXCHANGE_RELAY_URL });
  const unknown = asked.filter((id) => !sources.some((source) => source.id === id));
  if (unknown.length > 0) throw new Error(`There is no such exchange: ${unknown.join(', ')}`);
  const chosen = asked.length > 0 ? sources.filter(({ id }) => asked.includes(id)) : sources;

  let done = 0;
  const findings = await pMap(
    chosen,
    async (source) => {
      const { id } = source;
      const finding = await probeExchange(source);
      console.error(`[${++done}/${chosen.length}] ${id}: ${finding.result}`);
      return { id, ...finding };
    },
    { concurrency: 8 },
  );

  console.table(Object.fromEntries(findings.map((finding) => [finding.id, finding])), [
    'result',
    'pairs',
    'symbol',
    'price',
  ]);
  const broken = findings.filter(({ problem }) => problem);
  for (const { id, problem } of broken) console.log(`${id}: ${problem}`);
  const priced = findings.filter(({ price }) => price);
  console.log(`${priced.length} of ${findings.length} exchanges gave a price.`);
  return broken.length === 0;
}

try {
  const allWell = await probe(process.argv.slice(2).map(exchangeIdOf));
  process.exitCode = allWell ? 0 : 1;
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
}
