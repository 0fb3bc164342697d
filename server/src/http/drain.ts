import type { Server } from 'node:http';

import { DEADLINE_MS } from '../feeds/timing';

/** Long enough for every request under way to get its answer. */
const LONGEST_DRAIN_MS = DEADLINE_MS + 1000;

/**
 * Ends each connection once it has its answer. Node ends only those that are idle when the server
 * closes, and would keep the others alive for a next request.
 */
export function drain(server: Server): void {
  if (!server.listening) return;
  const reaper = setInterval(() => server.closeIdleConnections(), 50);
  const cutOff = setTimeout(() => server.closeAllConnections(), LONGEST_DRAIN_MS);
  server.once('close', () => {
    clearInterval(reaper);
    clearTimeout(cutOff);
  });
}
