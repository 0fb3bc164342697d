import { LRUCache } from 'lru-cache';

import { Fault } from '../Fault';
import type { Section } from '../source';
import { isPastExpiry } from '../symbols';
import { MarketIndex, type IndexedMarket } from './MarketIndex';
import { SharedFetch, type Context } from './SharedFetch';
import { isRecent, MINUTE } from './timing';

const REFRESH_MS = 10 * MINUTE;
/** Only a list this new can say that a market is gone: an older one may predate its listing. */
const RECHECK_MS = MINUTE;
/** A list that stays short for this long is believed. */
const DOUBT_MS = 15 * MINUTE;

/** Knows which markets a section lists, and when it does not know. */
export class Directory {
  private readonly list: SharedFetch<MarketIndex>;
  /** Symbols already checked against a new list, so that nobody waits for a reload twice. */
  private readonly checked = new LRUCache<string, 'unlisted' | 'unpriced'>({ max: 1000 });
  private partialSince: number | undefined;

  constructor(
    private readonly section: Section,
    private readonly context: Context,
  ) {
    this.list = new SharedFetch(`${section.segment} markets`, context);
  }

  get loaded(): MarketIndex | undefined {
    return this.list.last?.value;
  }

  /** Waits only for the first load. From then on the last good list serves. */
  async index(): Promise<MarketIndex | Fault> {
    return this.loaded ?? this.refresh();
  }

  async refresh(maxAgeMs = REFRESH_MS): Promise<MarketIndex | Fault> {
    const answer = await this.list.get(maxAgeMs, () => this.load());
    return answer instanceof Fault ? answer : answer.value;
  }

  async find(symbol: string): Promise<IndexedMarket | 'unlisted' | Fault> {
    const index = await this.index();
    if (index instanceof Fault) return index;
    const market = index.find(symbol) ?? (await this.findMissing(symbol));
    if (market instanceof Fault) return market;
    return market && market.expiresAt > this.context.now() ? market : 'unlisted';
  }

  notePriced(symbol: string): void {
    this.checked.delete(symbol);
  }

  /** The market may have been delisted, or a new listing may have made the ticker unreadable. */
  noteUnpriced(symbol: string): void {
    if (this.checked.get(symbol) || this.list.recent(RECHECK_MS)) return;
    this.checked.set(symbol, 'unpriced');
    void this.refresh(RECHECK_MS);
  }

  private async findMissing(symbol: string): Promise<IndexedMarket | Fault | undefined> {
    if (this.checked.get(symbol) === 'unlisted') {
      // A halt can end at any time, often with a jump in the price.
      if (!isPastExpiry(symbol, this.context.now())) void this.refresh(RECHECK_MS);
      return undefined;
    }
    const index = await this.refresh(RECHECK_MS);
    if (index instanceof Fault) return index;
    const market = index.find(symbol);
    if (market) return market;
    if (this.partialSince !== undefined || index.mayLack(symbol, this.context.now())) {
      return new Fault('bad_reply', 'The list of markets may be partial');
    }
    this.checked.set(symbol, 'unlisted');
    return undefined;
  }

  private async load(): Promise<MarketIndex> {
    const { segment } = this.section;
    const index = new MarketIndex(await this.section.load(), segment);
    const previous = this.loaded;
    const now = this.context.now();
    if (previous && index.looksPartialAfter(previous, now)) {
      this.partialSince ??= now;
      if (isRecent(this.partialSince, DOUBT_MS, now)) {
        this.context.log.warn({ segment }, 'market list looks partial, keeping the last one');
        return previous;
      }
    }
    this.partialSince = undefined;
    return index;
  }
}
