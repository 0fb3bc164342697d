import type { Exchange, Pair, Prices } from '@belfry/contract';

import { NotFound } from '../errors';
import { Fault } from '../Fault';
import type { Section, Source } from '../source';
import { isInSegment } from '../symbols';
import { SectionFeed } from './SectionFeed';
import type { Context } from './SharedFetch';
import { Tally, type Perishable } from './Tally';
import { DEADLINE_MS, isRecent, MINUTE, PRICES_FRESH_MS, waitAtMost } from './timing';

/** Longer than the longest update interval, so that an hourly alarm never meets a cold start. */
const IDLE_MS = 70 * MINUTE;

/** Every exchange's pairs and prices, each fetched once for all callers. */
export class Feeds {
  private readonly sources: Map<string, Source>;
  private readonly inUse = new Map<Section, { feed: SectionFeed; usedAt: number }>();

  constructor(
    sources: readonly Source[],
    private readonly context: Context,
  ) {
    this.sources = new Map(sources.map((source) => [source.id, source]));
  }

  exchanges(): Exchange[] {
    return [...this.sources.values()].map(({ id, name, category }) => ({ id, name, category }));
  }

  async pairs(exchangeId: string): Promise<Perishable<Pair[]>> {
    const source = this.source(exchangeId);
    const feeds = source.sections.map((section) => this.use(source, section));
    const faults: (Fault | undefined)[] = [];
    const inTime = await waitAtMost(
      DEADLINE_MS,
      feeds.map(async (feed) => faults.push(await feed.preparePairs())),
    );
    const pairs = feeds.flatMap((feed) => feed.pairs());
    if (pairs.length === 0) {
      throw faults.find(Boolean) ?? new Fault(inTime ? 'bad_reply' : 'timeout');
    }
    return { value: pairs, staleAt: this.context.now() + PRICES_FRESH_MS };
  }

  /** Without symbols, every price that the exchange gives in bulk. */
  async prices(exchangeId: string, symbols?: readonly string[]): Promise<Perishable<Prices>> {
    const source = this.source(exchangeId);
    const tally = new Tally(symbols);
    const work = symbols
      ? symbols.map(async (symbol) => {
          const section = source.sections.find(({ segment }) => isInSegment(symbol, segment));
          return section ? this.use(source, section).price(symbol, tally) : tally.unlist(symbol);
        })
      : source.sections.map((section) => this.use(source, section).priceAll(tally));
    if (!(await waitAtMost(DEADLINE_MS, work))) tally.fail(new Fault('timeout'));
    return tally.close(this.context.now());
  }

  releaseIdle(): void {
    for (const [section, { usedAt }] of this.inUse) {
      if (!isRecent(usedAt, IDLE_MS, this.context.now())) this.inUse.delete(section);
    }
  }

  releaseAll(): void {
    this.inUse.clear();
  }

  private source(exchangeId: string): Source {
    const source = this.sources.get(exchangeId);
    if (!source) throw new NotFound('There is no such exchange. GET /exchanges lists them.');
    return source;
  }

  private use({ id }: Source, section: Section): SectionFeed {
    const { context } = this;
    const feed =
      this.inUse.get(section)?.feed ??
      new SectionFeed(section, { ...context, log: context.log.child({ exchange: id }) });
    this.inUse.set(section, { feed, usedAt: context.now() });
    return feed;
  }
}
