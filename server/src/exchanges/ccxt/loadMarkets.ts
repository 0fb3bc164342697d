import type { Exchange, MarketInterface } from 'ccxt';

/**
 * Leaves the instance one market for each symbol: the first that is trading. A relisted coin or a
 * dark pool can share a symbol, and ccxt would give it the state and price of whichever came last.
 */
export async function loadMarkets(exchange: Exchange): Promise<MarketInterface[]> {
  await exchange.loadMarkets();
  const all = Object.values(exchange.markets_by_id as Record<string, MarketInterface[]>).flat();
  const chosen = new Map<string, MarketInterface>();
  for (const market of all) {
    const rival = chosen.get(market.symbol);
    if (!rival || rival.active === false) chosen.set(market.symbol, market);
  }
  if (chosen.size < all.length) exchange.setMarkets([...chosen.values()], exchange.currencies);
  return Object.values(exchange.markets as Record<string, MarketInterface>);
}
