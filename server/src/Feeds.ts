import { LRUCache } from 'lru-cache';

import type { Connection, Listing, Source } from './source';

const PRICES_FRESH_MS = 5000;
const MARKETS_FRESH_MS = 30 * 60_000;

interface Snapshot {
  fetchedAt: string;
  prices: Map<string, number>;
}

/** One upstream fetch per exchange, shared by all callers. */
export class Feeds {
  private readonly connections = new LRUCache<Source, Connection>({
    max: 200,
    memoMethod: (source) => source.connect(),
  });
  private readonly markets = new LRUCache<Source, Map<string, Listing>>({
    max: 200,
    ttl: MARKETS_FRESH_MS,
    ignoreFetchAbort: true,
    fetchMethod: async (source) => {
      const listings = await this.connections.memo(source).listMarkets();
      if (listings.length === 0) throw new Error('The exchange listed no markets');
      return new Map(listings.map((listing) => [listing.symbol, listing]));
    },
  });
  private readonly snapshots = new LRUCache<Source, Snapshot>({
    max: 200,
    ttl: PRICES_FRESH_MS,
    ignoreFetchAbort: true,
    fetchMethod: async (source) => {
      const prices = await this.connections.memo(source).fetchPrices();
      if (prices.size === 0) throw new Error('The exchange gave no prices');
      return { fetchedAt: new Date().toISOString(), prices };
    },
  });

  constructor(readonly sources: readonly Source[]) {}

  async read(source: Source): Promise<Snapshot & { markets: Map<string, Listing> }> {
    const markets = await this.markets.forceFetch(source);
    return { ...(await this.snapshots.forceFetch(source)), markets };
  }

  releaseAll(): void {
    for (const cache of [this.snapshots, this.markets, this.connections]) cache.clear();
  }
}
