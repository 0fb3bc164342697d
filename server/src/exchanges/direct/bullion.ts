import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import {
  getJson,
  getText,
  midpoint,
  outright,
  perPairSection,
  price,
  splitAtQuote,
  tickerSection,
  type Adapter,
} from './adapter';

const TROY_OUNCES_PER_KILOGRAM = 32.1507466;
const IN_DOLLARS = ['XAU/USD', 'XAG/USD', 'XPT/USD', 'XPD/USD'];

const VAULT_METALS: Record<string, string> = { AUX: 'XAU', AGX: 'XAG', PTX: 'XPT', PDX: 'XPD' };
const vaultXml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  processEntities: false,
  isArray: (name) => name === 'pitch' || name === 'price',
});
const vaultLimits = z
  .object({ price: z.array(z.object({ limit: z.coerce.number().positive() })) })
  .transform((side) => side.price.map(({ limit }) => limit))
  // A side with no orders.
  .catch([]);
const vaultPitch = z.object({
  securityId: z.string(),
  considerationCurrency: z.string().toUpperCase(),
  buyPrices: vaultLimits,
  sellPrices: vaultLimits,
});
const vaultMarket = z.object({ pitches: z.object({ pitch: z.array(vaultPitch) }) });
const vaultReply = z.object({ envelope: z.object({ message: z.object({ market: vaultMarket }) }) });

export const bullionvault: Adapter = (upstream) => [
  tickerSection('all', async () => {
    const xml = await getText(upstream, 'https://www.bullionvault.com/view_market_xml.do');
    const { pitches } = vaultReply.parse(vaultXml.parse(xml)).envelope.message.market;

    // All vaults make one book, so that a thin one cannot move the price.
    const books = new Map<string, { bid: number; ask: number }>();
    for (const { securityId, considerationCurrency, buyPrices, sellPrices } of pitches.pitch) {
      const metal = VAULT_METALS[securityId.slice(0, 3)];
      if (!metal) continue;
      const symbol = `${metal}/${considerationCurrency}`;
      const { bid = 0, ask = Infinity } = books.get(symbol) ?? {};
      books.set(symbol, { bid: Math.max(bid, ...buyPrices), ask: Math.min(ask, ...sellPrices) });
    }
    return [...books].map(([symbol, { bid, ask }]) => {
      const perKilogram = midpoint(bid, ask);
      return [
        outright(symbol.split('/')),
        perKilogram && Number((perKilogram / TROY_OUNCES_PER_KILOGRAM).toFixed(4)),
      ];
    });
  }),
];

const goldapiReply = z.object({ price });

export const goldapi: Adapter = (upstream) => [
  perPairSection(IN_DOLLARS, async ({ base }) => {
    const reply = await getJson(upstream, `https://api.gold-api.com/price/${base}`, goldapiReply);
    return reply.price;
  }),
];

const SWISSQUOTE = 'https://forex-data-feed.swissquote.com/public-quotes/bboquotes/instrument';
const swissquoteReply = z.array(
  z.object({ spreadProfilePrices: z.array(z.object({ bid: price, ask: price })) }),
);

export const swissquote: Adapter = (upstream) => [
  perPairSection(
    [...IN_DOLLARS, 'XAU/EUR', 'XAG/EUR', 'EUR/USD', 'GBP/USD', 'USD/CHF', 'USD/JPY'],
    async ({ symbol }) => {
      const [platform] = await getJson(upstream, `${SWISSQUOTE}/${symbol}`, swissquoteReply);
      const profile = platform?.spreadProfilePrices[0];
      return midpoint(profile?.bid, profile?.ask);
    },
  ),
];

const upholdTicker = z.array(
  z.object({ pair: z.string(), currency: z.string(), bid: price, ask: price }),
);

export const uphold: Adapter = (upstream) => [
  tickerSection('all', async () => {
    const rows = await getJson(upstream, 'https://api.uphold.com/v0/ticker/USD', upholdTicker);
    return rows.map(({ pair, currency, bid, ask }) => [
      outright(pair.includes('-') ? pair.split('-') : splitAtQuote(pair, [currency])),
      midpoint(bid, ask),
    ]);
  }),
];
