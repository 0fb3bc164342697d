import {
  exchangesSchema,
  MAX_SYMBOLS_PER_REQUEST,
  pairsSchema,
  pricesSchema,
  type Exchange,
  type Pair,
  type Prices,
  type Refusal,
} from '@belfry/contract';
import { create, isAxiosError, type AxiosInstance } from 'axios';
import type { z } from 'zod';

import type { FetchFailure } from '../src/engine/alarm';
import { FetchError, type PriceClient } from '../src/ports/PriceClient';

const TIMEOUT_MS = 10_000;

function classify(error: unknown, timeIsUp: boolean): FetchFailure {
  if (!isAxiosError<Partial<Refusal> | null>(error)) return 'malformed';
  const { status = 0, data } = error.response ?? {};
  if (status < 300) return timeIsUp ? 'timeout' : 'unreachable';
  if (status !== 502 && status !== 504) return 'refused';
  // Without a reason, it comes from a load balancer that cannot reach the proxy.
  return data?.reason ? 'exchange' : 'unreachable';
}

export class HttpPriceClient implements PriceClient {
  private readonly http: AxiosInstance;

  constructor(baseURL: string) {
    this.http = create({ baseURL, timeout: TIMEOUT_MS });
  }

  listExchanges(): Promise<Exchange[]> {
    return this.get('/exchanges', exchangesSchema);
  }

  listPairs(exchangeId: string): Promise<Pair[]> {
    return this.get(`/exchanges/${encodeURIComponent(exchangeId)}/pairs`, pairsSchema);
  }

  /** A long list goes in several requests, and one that fails costs only its own symbols. */
  async fetchPrices(exchangeId: string, symbols: readonly string[]): Promise<Prices> {
    const route = `/exchanges/${encodeURIComponent(exchangeId)}/prices`;
    const requests: Promise<Prices>[] = [];
    for (let from = 0; from < symbols.length; from += MAX_SYMBOLS_PER_REQUEST) {
      const pairs = symbols.slice(from, from + MAX_SYMBOLS_PER_REQUEST).map(encodeURIComponent);
      requests.push(this.get(`${route}?pairs=${pairs.join(',')}`, pricesSchema));
    }
    const replies = (await Promise.allSettled(requests)).flatMap((result) =>
      result.status === 'fulfilled' ? result.value : [],
    );
    const { fetchedAt } = replies[0] ?? (await requests[0]!);
    return {
      fetchedAt,
      prices: Object.fromEntries(replies.flatMap((reply) => Object.entries(reply.prices))),
      unlisted: replies.flatMap((reply) => reply.unlisted ?? []),
    };
  }

  private async get<T>(path: string, schema: z.ZodType<T>): Promise<T> {
    const askedAt = performance.now();
    // On iOS, axios's timeout counts only silence. On Android it works where a timer may not.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
    try {
      return schema.parse((await this.http.get(path, { signal: deadline.signal })).data);
    } catch (error) {
      // Android reports a timeout as it does any network error.
      const timeIsUp = performance.now() - askedAt > TIMEOUT_MS * 0.95;
      throw new FetchError(classify(error, timeIsUp), { cause: error });
    } finally {
      clearTimeout(timer);
    }
  }
}
