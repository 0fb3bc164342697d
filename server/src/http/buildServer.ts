import { negotiate } from '@fastify/accept-negotiator';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import {
  fastify,
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
} from 'fastify';
import { pino, type Logger } from 'pino';

import { NotFound } from '../errors';
import { Feeds } from '../feeds/Feeds';
import { MINUTE } from '../feeds/timing';
import { exchangeIdOf, type Source } from '../source';
import { drain } from './drain';
import { readPairsQuery } from './pairsQuery';
import { refuse, refuseUnreadable } from './refuse';
import { Replies, serialise, type Body } from './Replies';

/** Room for the longest list of pairs, percent-encoded. */
const MAX_HEADER_BYTES = 64 * 1024;

declare module 'fastify' {
  interface FastifyInstance {
    /** Drops every list, price and back-off, so that the next request asks the exchange. */
    releaseExchanges(): void;
  }
}

export interface ServerOptions {
  log?: Logger;
  now?: () => number;
  /** For each caller's address. */
  rateLimitPerMinute: number;
  trustProxy?: boolean | string;
}

interface ExchangeRoute {
  Params: { id: string };
  Querystring: { pairs?: string | string[] };
}

type Payload = string | Buffer;

function encode({ plain, gzipped }: Body, reply: FastifyReply): Payload {
  // No cache on the way may pass an old price off as new.
  reply.header('content-type', 'application/json; charset=utf-8');
  reply.header('cache-control', 'no-store');
  if (!gzipped) return plain;
  reply.header('vary', 'accept-encoding');
  if (!negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip'])) return plain;
  reply.header('content-encoding', 'gzip');
  return gzipped;
}

const respond = (body: Body | Promise<Body>, reply: FastifyReply): Payload | Promise<Payload> =>
  body instanceof Promise ? body.then((made) => encode(made, reply)) : encode(body, reply);

export async function buildServer(
  sources: readonly Source[],
  options: ServerOptions,
): Promise<FastifyInstance> {
  const { log = pino({ enabled: false }), now = () => Date.now(), trustProxy = false } = options;
  const feeds = new Feeds(sources, { log, now });
  const replies = new Replies(now);
  const exchanges = await serialise(feeds.exchanges());

  const loggerInstance: FastifyBaseLogger = log;
  const server = fastify({
    loggerInstance,
    // A line per request would record who watches what.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    frameworkErrors: refuse,
    clientErrorHandler: refuseUnreadable,
    http: { maxHeaderSize: MAX_HEADER_BYTES },
    requestTimeout: 30_000,
    trustProxy,
  });
  server.setErrorHandler(refuse);
  await server.register(cors);
  await server.register(rateLimit, {
    max: options.rateLimitPerMinute,
    timeWindow: MINUTE,
    cache: 100_000,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  server.setNotFoundHandler({ preHandler: server.rateLimit() }, () => {
    throw new NotFound('There is no such route.');
  });

  server.get('/health', { config: { rateLimit: false } }, () => ({ status: 'ok' }));
  server.get('/exchanges', (_request, reply) => encode(exchanges, reply));
  // However a request is spelled, a whole exchange is serialised once.
  server.get<ExchangeRoute>('/exchanges/:id/pairs', ({ params }, reply) => {
    const id = exchangeIdOf(params.id);
    const body = replies.get(`pairs/${id}`, () => feeds.pairs(id));
    return respond(body, reply);
  });
  server.get<ExchangeRoute>('/exchanges/:id/prices', ({ url, params, query: { pairs } }, reply) => {
    const id = exchangeIdOf(params.id);
    const key = pairs === undefined ? `prices/${id}` : url;
    const body = replies.get(key, () => feeds.prices(id, readPairsQuery(pairs)));
    return respond(body, reply);
  });

  server.decorate('releaseExchanges', () => {
    feeds.releaseAll();
    replies.clear();
  });
  const sweeper = setInterval(() => feeds.releaseIdle(), MINUTE).unref();
  server.addHook('preClose', (done) => {
    drain(server.server);
    done();
  });
  server.addHook('onClose', () => clearInterval(sweeper));
  return server;
}
