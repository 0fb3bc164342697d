import { isGoodPrice, marketKey, type Alarm } from '../engine/alarm';
import { SampleSeries } from '../engine/SampleSeries';
import { chunkKey } from './keys';
import { parseJson } from './records';

export const SAMPLES_PER_CHUNK = 64;
/** After a full disk, a long window is written back a little at a time. */
const CHUNKS_PER_WRITE = 8;
/** On iOS, AsyncStorage keeps all shorter values in one file, which every save rewrites whole. */
const FULL_CHUNK_LENGTH = 1025;

interface Chunk {
  from: number;
  until: number;
}

export interface StoredChunk {
  from: number;
  text: string | null;
}

/** A chunk is `[market, time, price, time step, price, …]`. A damaged one gives no samples. */
function decodeInto(times: number[], prices: number[], text: string | null, market: string): void {
  const values = parseJson(text);
  if (!Array.isArray(values) || values[0] !== market) return;
  const lengthBefore = times.length;
  let latest = times[lengthBefore - 1] ?? -Infinity;
  let at = 0;
  for (let index = 1; index < values.length; index += 2) {
    const step: unknown = values[index];
    const price: unknown = values[index + 1];
    if (typeof step !== 'number' || !isGoodPrice(price) || at + step <= latest) {
      times.length = prices.length = lengthBefore;
      return;
    }
    latest = at += step;
    times.push(at);
    prices.push(price);
  }
}

/** Maps one alarm's samples onto small stored chunks, so that a tick rewrites only the newest. */
export class ChunkLog {
  readonly series: SampleSeries;
  readonly alarmId: string;
  /** Stored with the samples, so that they never serve another market. */
  market: string;
  private readonly chunks: Chunk[];
  private readonly unsaved = new Set<Chunk>();
  private evicted = false;

  /** `stored` is oldest first. */
  constructor(alarm: Alarm, stored: readonly StoredChunk[] = []) {
    const times: number[] = [];
    const prices: number[] = [];
    this.alarmId = alarm.id;
    this.market = marketKey(alarm);
    for (const { text } of stored) decodeInto(times, prices, text, this.market);
    this.series = SampleSeries.from(times, prices);
    this.chunks = stored.map(({ from }, at) => ({ from, until: stored[at + 1]?.from ?? Infinity }));
  }

  /** How many chunks may be taking up room in storage. */
  get footprint(): number {
    return this.evicted ? 0 : this.chunks.length;
  }

  /** Follows the series' changes, and returns the keys of chunks that are no longer wanted. */
  reconcile(): string[] {
    const changedFrom = this.series.takeChangedFrom();
    const { first } = this.series;
    const { chunks } = this;
    const dropped = first ? [] : chunks.splice(0);
    while (chunks.length > 0 && chunks.at(-1)!.from >= changedFrom) dropped.push(chunks.pop()!);
    if (first) {
      while (chunks.length > 1 && chunks[0]!.until <= first.at) dropped.push(chunks.shift()!);
      if (changedFrom < Infinity) this.extend(first.at);
    }
    for (const chunk of dropped) this.unsaved.delete(chunk);
    return dropped.map((chunk) => this.keyOf(chunk));
  }

  /** The next entries to write. Once they are, `confirm` gives the number still unsaved. */
  nextWrite(): { entries: [string, string][]; confirm: () => number } {
    this.evicted = false;
    const batch = [...this.unsaved].sort((a, b) => b.from - a.from).slice(0, CHUNKS_PER_WRITE);
    return {
      entries: batch.map((chunk) => [this.keyOf(chunk), this.encode(chunk)]),
      confirm: () => {
        for (const chunk of batch) this.unsaved.delete(chunk);
        return this.unsaved.size;
      },
    };
  }

  /** Gives up every stored chunk. The samples stay in memory, and can be written again. */
  evict(): string[] {
    this.evicted = true;
    for (const chunk of this.chunks) this.unsaved.add(chunk);
    return this.chunks.map((chunk) => this.keyOf(chunk));
  }

  private extend(firstAt: number): void {
    let open = this.chunks.pop() ?? { from: firstAt, until: Infinity };
    for (;;) {
      const overflow = this.series.sampleAt(this.series.indexFrom(open.from) + SAMPLES_PER_CHUNK);
      open.until = overflow?.at ?? Infinity;
      this.chunks.push(open);
      this.unsaved.add(open);
      if (!overflow) return;
      open = { from: overflow.at, until: Infinity };
    }
  }

  private encode({ from, until }: Chunk): string {
    const { times, prices } = this.series;
    const end = this.series.indexFrom(until);
    const values: (string | number)[] = [this.market];
    let previous = 0;
    for (let index = this.series.indexFrom(from); index < end; index += 1) {
      values.push(times[index]! - previous, prices[index]!);
      previous = times[index]!;
    }
    return JSON.stringify(values).padEnd(until < Infinity ? FULL_CHUNK_LENGTH : 0);
  }

  private keyOf(chunk: Chunk): string {
    return chunkKey(this.alarmId, chunk.from);
  }
}
