import { marketKey } from '@belfry/app/src/engine/alarm';
import { FetchError, type PriceClient } from '@belfry/app/src/ports/PriceClient';
import type { Prices } from '@belfry/contract';

import { DEFAULT_MARKET, type MarketName } from './drafts';

export interface HeldReply {
  exchangeId: string;
  symbols: readonly string[];
  /** As it stood when it was asked for. Null is a failure. */
  reply: Prices | null;
  deliver: () => void;
}

/** Answers with whatever it was last told. */
export class ScriptedPrices implements Pick<PriceClient, 'fetchPrices'> {
  requestCount = 0;
  /** While true, replies wait in `held` until they are delivered. */
  holdsReplies = false;
  readonly held: HeldReply[] = [];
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

  async fetchPrices(exchangeId: string, symbols: readonly string[]): Promise<Prices> {
    this.requestCount += 1;
    const reply = this.failing.get(exchangeId) ? null : this.replyTo(exchangeId, symbols);
    if (this.holdsReplies) {
      await new Promise<void>((deliver) => this.held.push({ exchangeId, symbols, reply, deliver }));
    }
    if (!reply) throw new FetchError('exchange');
    return reply;
  }

  private replyTo(exchangeId: string, symbols: readonly string[]): Prices {
    const prices: Prices['prices'] = {};
    const unlisted: string[] = [];
    for (const symbol of symbols) {
      const key = marketKey({ exchangeId, symbol });
      if (this.unlisted.get(key)) unlisted.push(symbol);
      else prices[symbol] = this.prices.get(key) ?? null;
    }
    return { fetchedAt: new Date().toISOString(), prices, unlisted };
  }
}
