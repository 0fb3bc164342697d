import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { LRUCache } from 'lru-cache';

import type { Perishable } from '../feeds/Tally';

/** Below this, a reply fits one packet as it is. */
const COMPRESS_FROM_BYTES = 1024;
const MAX_REPLIES = 20_000;
const MAX_BYTES = 48 * 2 ** 20;

const compress = promisify(gzip);

export interface Body {
  /** A short reply stays a string, which Node sends in one write with the headers. */
  plain: string | Buffer;
  gzipped?: Buffer;
}

interface Kept extends Body {
  madeAt: number;
  staleAt: number;
}

export async function serialise(value: unknown): Promise<Body> {
  const json = JSON.stringify(value);
  if (json.length < COMPRESS_FROM_BYTES) return { plain: json };
  const plain = Buffer.from(json);
  return { plain, gzipped: await compress(plain) };
}

/** Serialises and compresses each reply once, for as long as its prices are fresh. */
export class Replies {
  private readonly making = new Map<string, Promise<Kept>>();
  private readonly kept = new LRUCache<string, Kept>({
    max: MAX_REPLIES,
    maxSize: MAX_BYTES,
    sizeCalculation: ({ plain, gzipped }, url) =>
      url.length + plain.length + (gzipped?.length ?? 0),
  });

  constructor(private readonly now: () => number) {}

  get(url: string, make: () => Promise<Perishable<unknown>>): Body | Promise<Body> {
    const kept = this.kept.get(url);
    const now = this.now();
    if (kept && kept.madeAt <= now && now < kept.staleAt) return kept;
    return this.making.get(url) ?? this.keep(url, make);
  }

  clear(): void {
    this.kept.clear();
    this.making.clear();
  }

  private async keep(url: string, make: () => Promise<Perishable<unknown>>): Promise<Body> {
    const making = make().then(async ({ value, staleAt }) => {
      const { plain, gzipped } = await serialise(value);
      return { plain, gzipped, madeAt: this.now(), staleAt };
    });
    this.making.set(url, making);
    const isCurrent = (): boolean => this.making.get(url) === making;
    try {
      const reply = await making;
      if (isCurrent()) this.kept.set(url, reply);
      return reply;
    } finally {
      if (isCurrent()) this.making.delete(url);
    }
  }
}
