import getStream, { MaxBufferError } from 'get-stream';

import { Fault } from '../Fault';

/** Lists are large, and nobody waits for any but the first. */
export const LIST_TIMEOUT_MS = 20_000;
export const PRICE_TIMEOUT_MS = 7000;

/** Several times the longest list of markets. */
const MAX_REPLY_CHARACTERS = 64 * 2 ** 20;

const DEFAULT_PAUSE_SEC = 10;
const LONGEST_PAUSE_SEC = 300;
/** Binance answers 418 to an address that went on after a 429. */
const RATE_LIMITED = [418, 429];

export interface Network {
  relayUrl?: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

export interface Outgoing extends Pick<RequestInit, 'method' | 'headers' | 'body'> {
  timeout: number;
}

/** The way out to the exchanges. Every request takes it, whether ccxt made it or an adapter. */
export class Upstream {
  /** By host, which is what counts requests: an exchange may have several, or share one. */
  private readonly pausedUntil = new Map<string, number>();

  constructor(private readonly network: Network) {}

  async read(url: string, { method, headers, body, timeout }: Outgoing): Promise<string> {
    const { host } = new URL(url);
    if (performance.now() < (this.pausedUntil.get(host) ?? 0)) {
      throw new Fault('rate_limited', `${host} asked for a pause`);
    }
    // The timer also covers the body, which ccxt's own does not.
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeout);
    try {
      const { signal } = abort;
      const init: RequestInit = { method, headers, body, signal, redirect: 'manual' };
      const response = await this.network.fetch(this.route(url), init);
      if (!response.ok) throw this.refusal(url, response);
      if (!response.body) throw new Fault('bad_reply', `No body from ${url}`);
      // Node's fetch can lose its link to the signal in a garbage collection, and read for ever.
      const text = response.body.pipeThrough(new TextDecoderStream(), { signal });
      return await getStream(text, { maxBuffer: MAX_REPLY_CHARACTERS });
    } catch (error) {
      const timedOut = abort.signal.aborted;
      // Frees the connection of a body that was left unread.
      abort.abort();
      if (error instanceof Fault) throw error;
      if (error instanceof MaxBufferError) throw new Fault('bad_reply', `Too much from ${url}`);
      if (timedOut) throw new Fault('timeout', `No answer from ${url}`);
      throw new Fault('unavailable', error instanceof Error ? (error.cause ?? error) : error);
    } finally {
      clearTimeout(timer);
    }
  }

  /** The same form as ccxt's `proxyUrl`, so that any relay made for ccxt serves. */
  private route(url: string): string {
    const { relayUrl } = this.network;
    if (!relayUrl) return url;
    return `${relayUrl.replace(/\/$/, '')}/${url.includes('?') ? encodeURIComponent(url) : url}`;
  }

  private refusal(url: string, { status, headers }: Response): Fault {
    const detail = `HTTP ${status} from ${url}`;
    if (!RATE_LIMITED.includes(status)) return new Fault('unavailable', detail);
    const asked = headers.get('retry-after') ?? '';
    const askedSec = Number(asked) || (Date.parse(asked) - Date.now()) / 1000;
    const pauseMs = Math.min(askedSec > 0 ? askedSec : DEFAULT_PAUSE_SEC, LONGEST_PAUSE_SEC) * 1000;
    this.pausedUntil.set(new URL(url).host, performance.now() + pauseMs);
    return new Fault('rate_limited', detail);
  }
}
