import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { Route } from './recordings';

interface Relay {
  url: string;
  close(): void;
}

interface RelayOptions {
  port?: number;
  /** Hears each exchange URL asked for, and whether a route has it. The reply waits for it. */
  onRequest?: (url: string, recorded: boolean) => unknown;
}

/** A URL with a query arrives wholly percent-encoded, and any other as it is. */
function targetOf(path: string): string {
  const target = path.slice(1);
  return /^https?%3A/i.test(target) ? decodeURIComponent(target) : target;
}

/**
 * Plays recorded replies on loopback, and forwards nothing. The longest prefix wins, and among
 * equals the first. It uses no router, which would merge the slashes in a URL.
 */
export async function startRelay(
  routes: readonly Route[],
  { port = 0, onRequest }: RelayOptions = {},
): Promise<Relay> {
  const replies = routes
    .map(({ body, ...route }) => ({
      ...route,
      body: typeof body === 'string' ? body : JSON.stringify(body),
    }))
    .sort((a, b) => b.urlPrefix.length - a.urlPrefix.length);

  const server = createServer((request, response) => {
    text(request)
      .then(async (sent) => {
        const url = targetOf(request.url ?? '/');
        const reply = replies.find(
          ({ urlPrefix, method = request.method, bodyIncludes = '' }) =>
            url.startsWith(urlPrefix) && method === request.method && sent.includes(bodyIncludes),
        );
        await onRequest?.(url, reply !== undefined);
        response.writeHead(reply ? (reply.status ?? 200) : 404, { 'content-type': 'text/plain' });
        response.end(reply ? reply.body : 'Not recorded');
      })
      .catch(() => response.writeHead(400).end());
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
