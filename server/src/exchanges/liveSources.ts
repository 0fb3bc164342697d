import type { Source } from '../source';
import { CATALOGUE, type ExchangeId } from './catalogue';
import { ccxtSections } from './ccxt/ccxtSections';
import { bullionvault, goldapi, swissquote, uphold } from './direct/bullion';
import { bitkub, coindcx, gmocoin, korbit, paribu, pionex, valr } from './direct/crypto';
import { Upstream, type Network } from './Upstream';

const ADAPTERS = {
  bitkub,
  bullionvault,
  coindcx,
  gmocoin,
  goldapi,
  korbit,
  paribu,
  pionex,
  swissquote,
  uphold,
  valr,
};

const hasAdapter = (id: ExchangeId): id is keyof typeof ADAPTERS => id in ADAPTERS;

/** The real exchanges. Nothing is fetched until one is asked for. */
export function liveSources(network: Network): Source[] {
  const upstream = new Upstream(network);
  return CATALOGUE.map(({ id, name, category }) => {
    const sections = hasAdapter(id) ? ADAPTERS[id](upstream) : ccxtSections(id, upstream);
    return { id, name, category, sections };
  });
}
