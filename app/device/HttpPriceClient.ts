import {
  exchangesSchema,
  MAX_SYMBOLS_PER_REQUEST,
  pairsSchema,
  pricesSchema,
  type Exchange,
  type Pair,
  type Prices,
} from '@belfry/contract';
import { AxiosError, create, isAxiosError, type AxiosInstance } from 'axios';
import type { z } from 'zod';

import type { FetchFailure } from '../src/engine/alarm';
import { FetchError, type PriceClient } from '../src/ports/PriceClient';

const TIMEOUT_MS = 10_000;

function classify(error: unknown): FetchFailure {
  if (!isAxiosError(error)) return 'malformed';
  if (error.code === AxiosError.ETIMEDOUT) return 'timeout';
  const status = error.response?.status ?? 0;
  if (status < 300) return 'unreachable';
  return status === 502 || status === 504 ? 'exchange' : 'refused';
}

export class HttpPriceClient implements PriceClient {
  private readonly http: AxiosInstance;

  constructor(baseURL: string, timeout = TIMEOUT_MS) {
    this.http = create({ baseURL, timeout, transitional: { clarifyTimeoutError: true } });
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
    try {
      return schema.parse((await this.http.get(path)).data);
    } catch (error) {
      throw new FetchError(classify(error), { cause: error });
    }
  }
}
