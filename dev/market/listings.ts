import type { Exchange } from '@belfry/contract';
import type { ExchangeId } from '@belfry/server/exchanges/catalogue';
import type { Listing } from '@belfry/server/source';

interface SeededListing {
  listing: Listing;
  price: number;
}

// Made-up dollar values, of a believable size.
const MAJORS = {
  BTC: 69_850,
  ETH: 3400,
  SOL: 195.4,
  XRP: 2.31,
  ADA: 0.842,
  DOGE: 0.2134,
  LTC: 104.2,
};
const MINORS = {
  AVAX: 36.1,
  DOT: 6.72,
  LINK: 21.4,
  TON: 5.27,
  SHIB: 0.00002143,
  PEPE: 0.00001722,
  BABYDOGE: 0.00000000172,
};
const METALS = { XAU: 4102.3, XAG: 48.62, XPT: 1584, XPD: 1412 };
const DOLLARS: Record<string, number> = {
  ...MAJORS,
  ...MINORS,
  ...METALS,
  USD: 1,
  USDT: 1,
  EUR: 1.09,
  GBP: 1.28,
  JPY: 0.0066,
  AUD: 0.66,
  BRL: 0.18,
  INR: 0.0117,
  KRW: 0.00072,
  TRY: 0.024,
};
const HOME_MARKETS: Record<string, ExchangeId[]> = {
  AUD: ['btcmarkets', 'coinspot', 'independentreserve'],
  BRL: ['foxbit', 'mercado'],
  INR: ['bitbns', 'coindcx', 'zebpay'],
  JPY: ['bitbank', 'bitflyer', 'bittrade', 'btcbox', 'coincheck', 'gmocoin', 'zaif'],
  KRW: ['bithumb', 'coinone', 'korbit', 'upbit'],
  TRY: ['btcturk', 'paribu'],
};

const STRIKE_STEPS = { BTC: 1000, ETH: 50 };
const STRIKES_EACH_WAY = 52;

function outright(
  bases: object,
  quotes: string[],
  marketKind: 'spot' | 'bullion',
): SeededListing[] {
  return Object.keys(bases).flatMap((base) =>
    quotes
      .filter((quote) => quote !== base)
      .map((quote) => ({
        listing: { symbol: `${base}/${quote}`, base, quote, marketKind },
        price: DOLLARS[base]! / DOLLARS[quote]!,
      })),
  );
}

const perpetuals = (): SeededListing[] =>
  Object.entries(MAJORS).map(([base, price]) => ({
    listing: { symbol: `${base}/USDT:USDT`, base, quote: 'USDT', marketKind: 'future' },
    price,
  }));

/** The last Friday of each coming month, at 08:00 UTC. */
function expiries(months: number): Date[] {
  const today = new Date();
  return Array.from({ length: months }, (_, ahead) => {
    const day = new Date(Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + ahead + 2, 0, 8));
    day.setUTCDate(day.getUTCDate() - ((day.getUTCDay() + 2) % 7));
    return day;
  });
}

function dated(months: number, withOptions: boolean): SeededListing[] {
  return Object.entries(STRIKE_STEPS).flatMap(([base, step]) =>
    expiries(months).flatMap((day, ahead) => {
      const spot = DOLLARS[base]!;
      const expiry = day.toISOString();
      const symbol = `${base}/USD:${base}-${expiry.slice(2, 10).replaceAll('-', '')}`;
      const future: Listing = { symbol, base, quote: 'USD', marketKind: 'future', expiry };
      const chain: SeededListing[] = [{ listing: future, price: spot * (1.005 + 0.005 * ahead) }];
      for (let offset = -STRIKES_EACH_WAY; withOptions && offset <= STRIKES_EACH_WAY; offset += 1) {
        const strike = (Math.round(spot / step) + offset) * step;
        const gain = 1 - strike / spot;
        const spread = 0.15 * Math.sqrt(ahead + 1);
        const timeValue = 0.4 * spread * Math.exp((-1.25 * Math.abs(gain)) / spread);
        for (const [optionSide, letter, sign] of [
          ['call', 'C', 1],
          ['put', 'P', -1],
        ] as const) {
          chain.push({
            listing: {
              ...future,
              symbol: `${symbol}-${strike}-${letter}`,
              marketKind: 'option',
              strike,
              optionSide,
              priceUnit: base,
            },
            price: Math.max(0, sign * gain) + timeValue,
          });
        }
      }
      return chain;
    }),
  );
}

function fiatQuotes(id: string): string[] {
  const home = Object.entries(HOME_MARKETS).find(([, ids]) => ids.some((each) => each === id));
  return home ? [home[0]] : ['USD', 'EUR', 'GBP', 'JPY'];
}

const OPTION_MONTHS: Record<string, number> = { deribit: 12, bybit: 2, okx: 2 };

/** Believable markets for an exchange of this kind. */
export function listingsOf({ id, category }: Exchange): SeededListing[] {
  const contracts = (): SeededListing[] => dated(OPTION_MONTHS[id] ?? 3, id in OPTION_MONTHS);
  switch (category) {
    case 'fiat':
      return outright(MAJORS, fiatQuotes(id), 'spot');
    case 'altcoin':
      return [
        ...outright({ ...MAJORS, ...MINORS }, ['USDT', 'BTC'], 'spot'),
        ...perpetuals(),
        ...contracts(),
      ];
    case 'derivatives':
      return [...perpetuals(), ...contracts()];
    case 'bullion':
      return outright(METALS, ['USD', 'EUR', 'GBP'], 'bullion');
  }
}
