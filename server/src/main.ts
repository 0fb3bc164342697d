import closeWithGrace from 'close-with-grace';
import { pino } from 'pino';

import { liveSources } from './exchanges/liveSources';
import { buildServer } from './http/buildServer';
import { LONGEST_DRAIN_MS } from './http/drain';
import { readSettings } from './settings';

const log = pino();

try {
  const settings = readSettings(process.env);
  const server = await buildServer(liveSources({ fetch, relayUrl: settings.EXCHANGE_RELAY_URL }), {
    log,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    trustProxy: settings.TRUST_PROXY,
  });
  closeWithGrace({ delay: LONGEST_DRAIN_MS + 500, logger: log }, async ({ err, signal }) => {
    log[err ? 'fatal' : 'info']({ err, signal }, 'shutting down');
    await server.close();
  });
  await server.listen({ port: settings.PORT, host: settings.HOST });
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
