import type { Pair, Prices } from '@belfry/contract';
import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';

import type { Feeds } from './Feeds';

interface Route {
  Params: { id: string };
  Querystring: { pairs?: string };
}

const refusal = (statusCode: number, message: string): Error =>
  Object.assign(new Error(message), { statusCode });

export async function buildServer(feeds: Feeds): Promise<FastifyInstance> {
  const server = Fastify();
  await server.register(cors);

  const read = (id: string): ReturnType<Feeds['read']> => {
    const source = feeds.sources.find((each) => each.id === id);
    if (!source) throw refusal(404, 'Unknown exchange');
    return feeds.read(source).catch(() => Promise.reject(refusal(502, 'The exchange failed')));
  };

  server.get('/health', () => ({ status: 'ok' }));
  server.get('/exchanges', () => feeds.sources);
  server.get<Route>('/exchanges/:id/pairs', async ({ params }): Promise<Pair[]> => {
    const { markets, prices } = await read(params.id);
    return [...markets.values()].map((market) => ({
      ...market,
      lastPrice: prices.get(market.symbol) ?? null,
    }));
  });
  server.get<Route>('/exchanges/:id/prices', async ({ params, query }): Promise<Prices> => {
    const { markets, prices, fetchedAt } = await read(params.id);
    const symbols = query.pairs?.split(',') ?? [...markets.keys()];
    const listed = symbols.filter((symbol) => markets.has(symbol) && prices.has(symbol));
    return {
      fetchedAt,
      prices: Object.fromEntries(listed.map((symbol) => [symbol, prices.get(symbol) ?? null])),
      unlisted: symbols.filter((symbol) => !markets.has(symbol)),
    };
  });
  return server;
}
