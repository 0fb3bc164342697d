import type { Exchange, Pair } from '@belfry/contract';
import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo } from 'react';

import { isGoodPrice, type Market } from '../engine/alarm';
import { FetchError } from '../ports/PriceClient';
import { cacheStorage } from '../storage/cacheStorage';
import { CACHE_PREFIX, FORMAT_VERSION } from '../storage/keys';
import { usePause, useServices } from './services';
import { useAppIsVisible } from './useAppIsVisible';

const LIST_FRESH_MS = 10 * 60_000;
const LIVE_PRICE_MS = 10_000;

export function createQueryClient(): QueryClient {
  // The monitor knows the network; a failure is shown at once, with Retry.
  return new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always' } } });
}

function useCachedList<T>(queryKey: string[], load: () => Promise<T[]>): UseQueryResult<T[]> {
  const { ports } = useServices();
  const paused = usePause() !== null;
  // One stored value per list: Android cannot read back a value of more than 2 MB.
  const { persisterFn } = useMemo(
    () =>
      createQueryPersister({
        storage: cacheStorage(ports.store),
        prefix: CACHE_PREFIX,
        buster: String(FORMAT_VERSION),
        maxAge: Infinity,
        // Its own refetch leaves a failure unhandled.
        refetchOnRestore: false,
      }),
    [ports.store],
  );
  const query = useQuery<T[]>({
    queryKey,
    // A disabled query would not read its cache, so a paused one runs and fails instead.
    queryFn: () => (paused ? Promise.reject(new FetchError('unreachable')) : load()),
    persister: persisterFn,
    staleTime: LIST_FRESH_MS,
  });

  // Refreshes a list that was restored old, has grown old, or was held back by a pause.
  const { refetch, isStale, dataUpdatedAt } = query;
  useEffect(() => {
    if (isStale) void refetch({ cancelRefetch: false });
  }, [refetch, isStale, dataUpdatedAt, paused]);
  return query;
}

export function useExchanges(): UseQueryResult<Exchange[]> {
  const { prices } = useServices().ports;
  return useCachedList(['exchanges'], () => prices.listExchanges());
}

export function usePairs(exchangeId: string): UseQueryResult<Pair[]> {
  const { prices } = useServices().ports;
  return useCachedList(['pairs', exchangeId], () => prices.listPairs(exchangeId));
}

/** Undefined while loading, and null when there is no price that can be called live. */
export function useLivePrice({ exchangeId, symbol }: Market): number | null | undefined {
  const { prices } = useServices().ports;
  const paused = usePause() !== null;
  const visible = useAppIsVisible();
  const { data, isError } = useQuery({
    queryKey: ['price', exchangeId, symbol],
    queryFn: async () => {
      const price = (await prices.fetchPrices(exchangeId, [symbol])).prices[symbol];
      return isGoodPrice(price) ? price : null;
    },
    enabled: visible && !paused,
    refetchInterval: LIVE_PRICE_MS,
    gcTime: 0,
  });
  return paused || isError ? null : data;
}
