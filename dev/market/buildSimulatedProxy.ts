import { CATALOGUE } from '@belfry/server/exchanges/catalogue';
import { buildServer } from '@belfry/server/http/buildServer';
import { BadRequest } from '@belfry/server/errors';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { commandSchema, CONTROL_PATH } from './control';
import { SimulatedMarket } from './SimulatedMarket';

/** The real proxy on a simulated market, with two more routes to steer it. */
export async function buildSimulatedProxy(): Promise<FastifyInstance> {
  const market = new SimulatedMarket(CATALOGUE);
  // A clock that is run forward makes hours of requests in a moment.
  const server = await buildServer(market.sources, { rateLimitPerMinute: Number.MAX_SAFE_INTEGER });

  server.get<{ Querystring: { exchangeId: string; symbol: string } }>(CONTROL_PATH, ({ query }) =>
    market.status(query.exchangeId, query.symbol),
  );
  server.post(CONTROL_PATH, (request, reply) => {
    const command = commandSchema.safeParse(request.body);
    if (!command.success) throw new BadRequest(z.prettifyError(command.error));
    market.run(command.data);
    // Otherwise the proxy would go on sharing what it fetched before the command.
    server.releaseExchanges();
    return reply.code(204).send();
  });
  return server;
}
