import { z } from 'zod';

const market = { exchangeId: z.string(), symbol: z.string() };

/** What the panel and the browser tests can do to the simulated market. */
export const commandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('price'), ...market, price: z.number().nonnegative() }),
  z.object({ type: z.literal('jolt'), ...market, percent: z.number().gt(-100) }),
  z.object({ type: z.literal('unlist'), ...market, on: z.boolean() }),
  z.object({ type: z.literal('fail'), exchangeId: z.string(), on: z.boolean() }),
  z.object({ type: z.literal('hold'), on: z.boolean() }),
  z.object({ type: z.literal('skip'), ms: z.number().nonnegative() }),
]);
export type Command = z.infer<typeof commandSchema>;

export interface MarketStatus {
  held: boolean;
  failing: boolean;
  unlisted: boolean;
  price: number | null;
  /** Unlisted ones too. */
  symbols: string[];
}

export const CONTROL_PATH = '/simulation';
