import type { Sample } from './alarm';

export type ReadonlySeries = Pick<
  SampleSeries,
  'length' | 'times' | 'prices' | 'sampleAt' | 'first' | 'last' | 'indexFrom'
>;

/**
 * Prices in strictly rising time order, at 16 bytes each. Appending and expiring cost the same
 * whatever the length, so a 24 h window ticks as cheaply as a 15 min one.
 */
export class SampleSeries {
  private timeBuffer: Float64Array = new Float64Array(0);
  private priceBuffer: Float64Array = new Float64Array(0);
  private start = 0;
  private end = 0;
  private changedFrom = Infinity;

  static from(times: ArrayLike<number>, prices: ArrayLike<number>): SampleSeries {
    const series = new SampleSeries();
    series.reallocate(times, prices);
    return series;
  }

  get length(): number {
    return this.end - this.start;
  }

  get times(): Float64Array {
    return this.timeBuffer.subarray(this.start, this.end);
  }

  get prices(): Float64Array {
    return this.priceBuffer.subarray(this.start, this.end);
  }

  get first(): Sample | null {
    return this.sampleAt(0);
  }

  get last(): Sample | null {
    return this.sampleAt(this.length - 1);
  }

  sampleAt(index: number): Sample | null {
    const slot = this.start + index;
    if (index < 0 || slot >= this.end) return null;
    return { at: this.timeBuffer[slot]!, price: this.priceBuffer[slot]! };
  }

  /** The index of the first sample at or after `time`; the length if there is none. */
  indexFrom(time: number): number {
    let low = this.start;
    let high = this.end;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.timeBuffer[middle]! < time) low = middle + 1;
      else high = middle;
    }
    return low - this.start;
  }

  /** Replaces any sample stamped at or after the new one. */
  append({ at, price }: Sample): void {
    this.dropFrom(at);
    if (this.end === this.timeBuffer.length) this.reallocate(this.times, this.prices);
    this.timeBuffer[this.end] = at;
    this.priceBuffer[this.end] = price;
    this.end += 1;
  }

  dropBefore(time: number): void {
    this.start += this.indexFrom(time);
  }

  dropFrom(time: number): void {
    this.end = this.start + this.indexFrom(time);
    this.changedFrom = Math.min(this.changedFrom, time);
  }

  keepLast(count: number): void {
    this.start = Math.max(this.start, this.end - count);
  }

  clear(): void {
    this.dropFrom(-Infinity);
  }

  /** The time from which the series has been rewritten since the last call; Infinity if not. */
  takeChangedFrom(): number {
    const time = this.changedFrom;
    this.changedFrom = Infinity;
    return time;
  }

  private reallocate(times: ArrayLike<number>, prices: ArrayLike<number>): void {
    // Doubling would waste as much memory as a full window uses; 3 % keeps copies rare enough.
    const capacity = times.length + (times.length >>> 5) + 32;
    this.timeBuffer = new Float64Array(capacity);
    this.priceBuffer = new Float64Array(capacity);
    this.timeBuffer.set(times);
    this.priceBuffer.set(prices);
    this.start = 0;
    this.end = times.length;
  }
}
