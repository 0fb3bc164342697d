import { buildServer } from '@belfry/server/buildServer';
import { ccxtSources } from '@belfry/server/ccxtSource';
import { Feeds } from '@belfry/server/Feeds';
import type { FastifyInstance } from 'fastify';

import { commandSchema, CONTROL_PATH } from './control';
import { SimulatedMarket } from './SimulatedMarket';

/** The real proxy on a simulated market, with two more routes to steer it. */
export async function buildSimulatedProxy(): Promise<FastifyInstance> {
  const market = new SimulatedMarket([
    ...ccxtSources(undefined),
    { id: 'bybit', name: 'Bybit', category: 'derivatives' },
    { id: 'deribit', name: 'Deribit', category: 'derivatives' },
    { id: 'bullionvault', name: 'BullionVault', category: 'bullion' },
  ]);
  const feeds = new Feeds(market.sources);
  const server = await buildServer(feeds);

  server.get<{ Querystring: { exchangeId: string; symbol: string } }>(CONTROL_PATH, ({ query }) =>
    market.status(query.exchangeId, query.symbol),
  );
  server.post(CONTROL_PATH, (request, reply) => {
    market.run(commandSchema.parse(request.body));
    // Otherwise the proxy would go on sharing what it fetched before the command.
    feeds.releaseAll();
    return reply.code(204).send();
  });
  return server;
}
