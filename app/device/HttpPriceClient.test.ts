import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';

import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { HttpPriceClient } from './HttpPriceClient';

const fetchedAt = '2027-01-01T00:00:00.000Z';
const pairsOf = (url: URL) => url.searchParams.get('pairs')!.split(',');
const send = (response: ServerResponse, body: unknown, status = 200) =>
  response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
const pricesAt = (price: number, symbols: string[]) =>
  Object.fromEntries(symbols.map((symbol) => [symbol, price]));

async function serve(answer: (response: ServerResponse, url: URL) => unknown) {
  const asked: URL[] = [];
  const server = createServer((request, response) => {
    asked.push(new URL(request.url!, 'http://127.0.0.1'));
    answer(response, asked.at(-1)!);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const client = new HttpPriceClient(`http://127.0.0.1:${server.address().port}/api/`);
  return { client, asked, server };
}

// In Node, axios would send even these requests to the machine's HTTP proxy.
vi.stubEnv('no_proxy', '*');
beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] }));
afterEach(() => void vi.useRealTimers());

test("exchanges and pairs are read from under the address's own path", async () => {
  const exchanges = [{ id: 'kraken', name: 'Kraken', category: 'fiat' }];
  const pairs = [{ symbol: 'A/B', base: 'A', quote: 'B', marketKind: 'spot', lastPrice: null }];
  const routes = { '/api/exchanges': exchanges, '/api/exchanges/kraken/pairs': pairs };
  const { client } = await serve((response, url) => send(response, routes[url.pathname]));
  expect(await client.listExchanges()).toEqual(exchanges);
  expect(await client.listPairs('kraken')).toEqual(pairs);
  expect(vi.getTimerCount()).toBe(0);
});

test('odd ids and symbols arrive as the text that they are', async () => {
  const symbols = ['BTC/USD:BTC-270326-80000-C', 'A&B=1/C+D #?', '币安人生/USDT'];
  const { client, asked } = await serve((response) => send(response, { fetchedAt, prices: {} }));
  await client.fetchPrices('../a?b', symbols);
  expect(asked[0]!.pathname).toBe('/api/exchanges/..%2Fa%3Fb/prices');
  expect(asked.map(pairsOf)).toEqual([symbols]);
});

test('one unreadable price costs the others nothing', async () => {
  const reply = { fetchedAt, prices: { A: 1.72e-9, B: 'soon' }, unlisted: ['C'] };
  const { client } = await serve((response) => send(response, reply));
  expect(await client.fetchPrices('kraken', ['A', 'B', 'C'])).toEqual({
    ...reply,
    prices: { A: 1.72e-9, B: null },
  });
});

test('a long list is split, and a part that fails costs only its own symbols', async () => {
  const symbols = Array.from({ length: 500 }, (_, index) => `C${index}/USD`);
  const { client, asked } = await serve((response, url) => {
    const pairs = pairsOf(url);
    send(response, { fetchedAt, prices: pricesAt(1, pairs) }, pairs[0] === 'C0/USD' ? 500 : 200);
  });
  const prices = pricesAt(1, symbols.slice(200));
  expect(await client.fetchPrices('kraken', symbols)).toEqual({ fetchedAt, prices, unlisted: [] });
  expect(asked.map((url) => pairsOf(url).length).sort()).toEqual([100, 200, 200]);
});

test.each([
  [502, { reason: 'unavailable' }, 'exchange'],
  [504, { reason: 'timeout' }, 'exchange'],
  [502, '<html>Bad Gateway</html>', 'unreachable'],
  [429, { reason: 'too_many_requests' }, 'refused'],
  [200, '<html>Sign in to this Wi-Fi</html>', 'malformed'],
  [200, { prices: { A: 1 } }, 'malformed'],
])('a %i with %j fails as %s', async (status, body, failure) => {
  const { client } = await serve((response) => send(response, body, status));
  await expect(client.fetchPrices('kraken', ['A'])).rejects.toMatchObject({ failure });
});

test('a dropped connection fails as unreachable', async () => {
  const { client } = await serve((response) => response.destroy());
  await expect(client.listExchanges()).rejects.toMatchObject({ failure: 'unreachable' });
});

test.each([
  ['never begins', () => {}],
  ['never ends', (response) => response.write('[')],
])('a reply that %s fails as a timeout after 10 s', async (_, answer) => {
  const { client, server } = await serve(answer);
  const reply = client.listExchanges();
  await once(server, 'request');
  vi.advanceTimersByTime(10_000);
  await expect(reply).rejects.toMatchObject({ failure: 'timeout' });
});

test('a plain network error at the deadline, as Android gives, is a timeout', async () => {
  const { client } = await serve((response) => {
    vi.advanceTimersByTime(9990);
    response.destroy();
  });
  await expect(client.listExchanges()).rejects.toMatchObject({ failure: 'timeout' });
});
