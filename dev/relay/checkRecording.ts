import { MAX_SYMBOLS_PER_REQUEST, pairsSchema, pricesSchema } from '@belfry/contract';
import { liveSources } from '@belfry/server/exchanges/liveSources';
import { buildServer } from '@belfry/server/http/buildServer';
import type { FastifyInstance } from 'fastify';

import type { Recording } from './recordings';
import { startRelay } from './startRelay';

interface Verdict {
  /** `unrecorded` means that the file holds none of the endpoints that the proxy uses. */
  result: 'ok' | 'wrong' | 'not listed' | 'unrecorded';
  notes: string[];
}

async function mismatches(
  server: FastifyInstance,
  { exchange, expected }: Recording,
): Promise<string[]> {
  const pairs = await server.inject(`/exchanges/${exchange}/pairs`);
  if (pairs.statusCode !== 200) return [`/pairs answered ${pairs.body}`];
  const listed = new Set(pairsSchema.parse(pairs.json()).map(({ symbol }) => symbol));

  const wrong: string[] = [];
  const remaining = Object.keys(expected);
  while (remaining.length > 0) {
    const symbols = remaining.splice(0, MAX_SYMBOLS_PER_REQUEST);
    const query = { pairs: symbols.join(',') };
    const reply = await server.inject({ url: `/exchanges/${exchange}/prices`, query });
    if (reply.statusCode !== 200) return [...wrong, `/prices answered ${reply.body}`];
    const { prices } = pricesSchema.parse(reply.json());
    for (const symbol of symbols) {
      if (!listed.has(symbol)) wrong.push(`${symbol} is not in /pairs`);
      else if (prices[symbol] !== expected[symbol]) {
        wrong.push(`${symbol} is ${prices[symbol]}, not ${expected[symbol]}`);
      }
    }
  }
  return wrong;
}

/** Runs the production routes and sources on one recording, with the clock starting at `startAt`. */
export async function checkRecording(recording: Recording, startAt: number): Promise<Verdict> {
  const requests: { url: string; recorded: boolean }[] = [];
  // A relay each, since twins share URLs but not always bodies.
  const relay = await startRelay(recording.routes, {
    onRequest: (url, recorded) => requests.push({ url, recorded }),
  });
  const sources = liveSources({ fetch, relayUrl: relay.url });
  const offset = startAt - Date.now();
  const server = await buildServer(sources, {
    now: () => Date.now() + offset,
    rateLimitPerMinute: Number.MAX_SAFE_INTEGER,
  });
  try {
    if (!sources.some(({ id }) => id === recording.exchange)) {
      return { result: 'not listed', notes: [] };
    }
    const wrong = await mismatches(server, recording);
    if (wrong.length === 0) return { result: 'ok', notes: [] };
    const missed = requests.filter(({ recorded }) => !recorded);
    const notes = missed.map(({ url }) => `no reply for ${url}`);
    return missed.length > 0 && missed.length === requests.length
      ? { result: 'unrecorded', notes }
      : { result: 'wrong', notes: [...wrong, ...notes] };
  } finally {
    await server.close();
    relay.close();
  }
}
