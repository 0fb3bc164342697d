import type { AlarmDraft, Market } from '../engine/alarm';
import type { Searchable } from '../engine/search';
import { joinFacts, type Words } from './words';

/** "BTC/USD", or for an option "BTC 26 Mar 2027 80,000 Call". */
export function marketTitle(words: Words, market: Market): string {
  const { pairBase, pairQuote, expiry, strike, optionSide } = market;
  const day = expiry === null ? '' : ` ${words.expiry(expiry)}`;
  if (strike === null || optionSide === null) return `${pairBase}/${pairQuote}${day}`;
  return `${pairBase}${day} ${words.number(strike)} ${words.term(`market.${optionSide}`)}`;
}

/** What the title leaves unsaid about the price. Empty for a spot market. */
export function marketDetail(words: Words, market: Market): string {
  const { t } = words;
  const { symbol, pairQuote, priceUnit } = market;
  switch (market.marketKind) {
    case 'spot':
      return '';
    case 'bullion':
      return t('market.perOunce');
    case 'option':
      return t('market.markPrice', { unit: priceUnit });
    case 'future': {
      const settlement = /:([^-]+)/.exec(symbol)?.[1] ?? pairQuote;
      return joinFacts(
        words.term(market.expiry === null ? 'market.perpetual' : 'market.future'),
        priceUnit !== pairQuote && t('market.pricedIn', { unit: priceUnit }),
        settlement !== pairQuote && t('market.settledIn', { unit: settlement }),
      );
    }
  }
}

export function alarmSubtitle(words: Words, alarm: AlarmDraft): string {
  return joinFacts(alarm.exchangeName, marketDetail(words, alarm), alarm.note);
}

/** "±5%" or "±40 USD". */
export function describeThreshold(words: Words, alarm: AlarmDraft): string {
  const unit = alarm.changeMode === 'percent' ? '%' : ` ${alarm.priceUnit}`;
  return `±${words.number(alarm.changeThreshold ?? 0)}${unit}`;
}

const OTHER_NAMES = new Map([
  ['BTC', ['XBT', 'Bitcoin']],
  ['ETH', ['Ethereum']],
  ['SOL', ['Solana']],
  ['XRP', ['Ripple']],
  ['ADA', ['Cardano']],
  ['AVAX', ['Avalanche']],
  ['DOGE', ['XDG', 'Dogecoin']],
  ['DOT', ['Polkadot']],
  ['LINK', ['Chainlink']],
  ['LTC', ['Litecoin']],
  ['TRX', ['Tron']],
  ['XLM', ['Stellar']],
  ['XMR', ['Monero']],
  ['XAU', ['Gold']],
  ['XAG', ['Silver']],
  ['XPT', ['Platinum']],
  ['XPD', ['Palladium']],
]);

const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

/** A dated contract as exchanges write it, "BTC-26Mar27-80000-c", and its month in full. */
function contractNames({ pairBase, expiry, strike, optionSide }: Market): string[] {
  if (expiry === null) return [];
  const date = new Date(expiry);
  const month = MONTHS[date.getUTCMonth()]!;
  const day = `${date.getUTCDate()}${month.slice(0, 3)}${date.getUTCFullYear() % 100}`;
  return [[pairBase, day, strike, optionSide?.[0]].join('-'), month];
}

/** How a trader might type the market's name. */
export function searchableMarket(words: Words, market: Market): Searchable {
  const { pairBase, pairQuote, marketKind, symbol } = market;
  const bases = [pairBase, ...(OTHER_NAMES.get(pairBase) ?? [])];
  const names = [...bases.map((base) => base + pairQuote), ...bases];
  if (marketKind === 'spot') return { names };
  // Not an option's detail: "Mark price" would answer to "Mar".
  const kind = marketKind === 'option' ? words.term('kind.option') : marketDetail(words, market);
  const text = `${marketTitle(words, market)} ${kind}`;
  return { names: [...names, symbol, ...contractNames(market)], text };
}
