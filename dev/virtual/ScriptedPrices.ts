import { marketKey } from '@belfry/app/src/engine/alarm';
import { FetchError, type PriceClient } from '@belfry/app/src/ports/PriceClient';
import type { Prices } from '@belfry/contract';

import { DEFAULT_MARKET, type MarketName } from './drafts';

/** Answers at once with whatever it was last told. */
export class ScriptedPrices implements Pick<PriceClient, 'fetchPrices'> {
  requestCount = 0;
  private readonly prices = new Map<string, number>();
  private readonly unlisted = new Map<string, boolean>();
  private readonly failing = new Map<string, boolean>();

  setPrice(price: number, market: Partial<MarketName> = {}): void {
    this.prices.set(marketKey({ ...DEFAULT_MARKET, ...market }), price);
  }

  setUnlisted(unlisted: boolean, market: Partial<MarketName> = {}): void {
    this.unlisted.set(marketKey({ ...DEFAULT_MARKET, ...market }), unlisted);
  }

  setFailing(failing: boolean, exchangeId: string = DEFAULT_MARKET.exchangeId): void {
    this.failing.set(exchangeId, failing);
  }

  fetchPrices(exchangeId: string, symbols: readonly string[]): Promise<Prices> {
    this.requestCount += 1;
    if (this.failing.get(exchangeId)) return Promise.reject(new FetchError('exchange'));
    const prices: Prices['prices'] = {};
    const unlisted: string[] = [];
    for (const symbol of symbols) {
      const key = marketKey({ exchangeId, symbol });
      if (this.unlisted.get(key)) unlisted.push(symbol);
      else prices[symbol] = this.prices.get(key) ?? null;
    }
    return Promise.resolve({ fetchedAt: new Date().toISOString(), prices, unlisted });
  }
}
