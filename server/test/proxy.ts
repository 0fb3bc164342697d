import { setImmediate } from 'node:timers/promises';

import { Exchange } from 'ccxt';
import { pino } from 'pino';
import { onTestFinished, vi } from 'vitest';

import { liveSources } from '../src/exchanges/liveSources';
import { buildServer } from '../src/http/buildServer';

export { BINANCE, binanceReplies } from '../../dev/relay/madeUpBinance';

const START = Date.parse('2027-03-01T12:00:00Z');
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
const STEP_MS = 50;

/** A reply is a body, or one of these functions. */
export const status = (code, headers?) => () => new Response('Sorry', { status: code, headers });
export const hang = ({ signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

/** The production routes, feeds, adapters and ccxt, on a virtual clock and replies given by URL. */
export async function startProxy(given = {}, options = {}) {
  vi.useFakeTimers({ now: START, toNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  // It reads the disk, which the virtual clock would outrun.
  vi.spyOn(Exchange.prototype, 'loadProxyModules').mockResolvedValue(undefined);

  const replies = { '*': status(404), ...given };
  const requests = [];
  const logged = [];
  async function fetch(url, init) {
    requests.push({ ...init, url, at: Date.now() });
    const reply = replies[url] ?? replies[url.split('?')[0]] ?? replies['*'];
    if (typeof reply === 'function') return reply(init);
    return new Response(typeof reply === 'string' ? reply : JSON.stringify(reply));
  }
  const server = await buildServer(liveSources({ fetch, relayUrl: options.relayUrl }), {
    rateLimitPerMinute: 100_000,
    log: pino({}, { write: (line) => logged.push(JSON.parse(line)) }),
    ...options,
  });
  onTestFinished(async () => {
    await server.close();
    vi.useRealTimers();
    vi.restoreAllMocks();
  });

  /** Runs the clock until the work is done. */
  async function finish(work) {
    let done = false;
    const result = work.finally(() => (done = true));
    for (;;) {
      for (let turn = 0; turn < 3; turn += 1) await setImmediate();
      if (done) return result;
      vi.advanceTimersByTime(STEP_MS);
    }
  }

  async function send(request) {
    const sentAt = Date.now();
    const reply = await server.inject(request);
    const { statusCode, headers } = reply;
    return { status: statusCode, headers, body: reply.json(), virtualMs: Date.now() - sentAt };
  }

  const get = (request) => finish(send(request));
  return {
    server,
    requests,
    logged,
    finish,
    send,
    get,
    ask: (id, ...symbols) =>
      get({ url: `/exchanges/${id}/prices`, query: { pairs: symbols.join(',') } }),
    pairs: async (id) => (await get(`/exchanges/${id}/pairs`)).body,
    answer: (changes) => Object.assign(replies, changes),
    urls: () => requests.map(({ url }) => url),
    count: (url) => requests.filter((request) => request.url === url).length,
    wait: (ms) => vi.advanceTimersByTimeAsync(ms),
  };
}
