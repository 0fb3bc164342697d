import { pino } from 'pino';

import { liveSources } from './exchanges/liveSources';
import { buildServer } from './http/buildServer';
import { readSettings } from './settings';

const log = pino();
process.on('uncaughtExceptionMonitor', (err) => log.fatal({ err }, 'crashed'));

try {
  const settings = readSettings(process.env);
  const server = await buildServer(liveSources({ fetch, relayUrl: settings.EXCHANGE_RELAY_URL }), {
    log,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    trustProxy: settings.TRUST_PROXY,
  });
  // Under npm, Ctrl-C arrives twice, so a second signal must not cut the drain short.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      log.info({ signal }, 'shutting down');
      closing ??= server.close().then(() => process.exit());
    });
  }
  await server.listen({ port: settings.PORT, host: settings.HOST });
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
