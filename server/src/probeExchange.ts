import type { Pair } from '@belfry/contract';
import pMap from 'p-map';
import { pino } from 'pino';

import { Fault } from './Fault';
import { Feeds } from './feeds/Feeds';
import type { Section, Source } from './source';

/** One quiet market does not make an exchange broken. */
const PAIRS_TRIED = 3;

interface Finding {
  pairs?: number;
  symbol?: string;
  price?: number;
  problem?: string;
}

const likelihood = ({ base, lastPrice, marketKind }: Pair): number =>
  (lastPrice ? 8 : 0) +
  (marketKind === 'option' ? 0 : 4) +
  (base === 'BTC' || base === 'XAU' ? 2 : 0) +
  (marketKind === 'future' ? 0 : 1);

/** Asks what a phone would: the pairs, then a price. */
async function probeSection(source: Source, section: Section): Promise<Finding> {
  const { id } = source;
  const feeds = new Feeds([{ ...source, sections: [section] }], {
    now: Date.now,
    log: pino({ enabled: false }),
  });
  let pairs: Pair[] | undefined;
  try {
    pairs = (await feeds.pairs(id)).value;
    const likeliest = pairs.toSorted((a, b) => likelihood(b) - likelihood(a)).slice(0, PAIRS_TRIED);
    const symbols = likeliest.map(({ symbol }) => symbol);
    const { prices } = (await feeds.prices(id, symbols)).value;
    const symbol = symbols.find((each) => prices[each]);
    return symbol
      ? { pairs: pairs.length, symbol, price: prices[symbol]! }
      : { pairs: pairs.length, problem: `No price for ${symbols.join(', ')}` };
  } catch (error) {
    const { reason, detail } = Fault.from(error);
    return { pairs: pairs?.length ?? 0, problem: `${reason}: ${detail.replace(/\s+/g, ' ')}` };
  }
}

/** Section by section, since a host can be blocked from an exchange's futures and not its spot. */
export async function probeExchange(source: Source): Promise<Finding & { result: string }> {
  const findings = await pMap(source.sections, (section) => probeSection(source, section), {
    concurrency: 1,
  });
  const priced = findings.find(({ price }) => price);
  const problem = findings
    .flatMap((each, index) =>
      each.problem ? `${source.sections[index]!.segment} markets, ${each.problem}` : [],
    )
    .join('; ');
  return {
    result: priced ? (problem ? 'PARTLY' : 'ok') : 'BROKEN',
    ...priced,
    pairs: findings.reduce((sum, { pairs = 0 }) => sum + pairs, 0),
    problem,
  };
}
