import type { Sample } from '../../engine/alarm';

interface Scale {
  width: number;
  height: number;
  from: number;
  to: number;
  x: (at: number) => number;
  y: (price: number) => number;
  timeAt: (x: number) => number;
}

/** Room for the dot on the latest price. */
const DOT_ROOM = 5;

const tenths = (value: number): number => Math.round(value * 10) / 10;

/** Fits the samples, and any `levels` drawn across them, into a box. */
export function fitScale(
  samples: readonly Sample[],
  levels: readonly number[],
  box: { width: number; height: number; headroom?: number },
): Scale {
  const { width, height, headroom = DOT_ROOM } = box;
  const from = samples[0]?.at ?? 0;
  const to = samples.at(-1)?.at ?? 0;
  const prices = [...samples.map((sample) => sample.price), ...levels];
  const low = Math.min(...prices);
  const high = Math.max(...prices);
  const plotWidth = width - DOT_ROOM;
  const plotHeight = height - headroom - DOT_ROOM;
  return {
    width,
    height,
    from,
    to,
    x: (at) => tenths((to > from ? (at - from) / (to - from) : 1) * plotWidth),
    y: (price) =>
      tenths(headroom + (high > low ? (high - price) / (high - low) : 0.5) * plotHeight),
    timeAt: (x) => from + (x / plotWidth) * (to - from),
  };
}

export interface Trace {
  line: string;
  area: string;
  endX: number;
  endY: number;
}

/** SVG paths for the runs. Nothing is drawn between two runs, so a gap stays a gap. */
export function traceOf(runs: readonly Sample[][], { x, y, height, to }: Scale): Trace {
  const lines = runs.map((run) => {
    const points = run.map(({ at, price }) => `${x(at)} ${y(price)}`);
    // The points inside a level stretch add nothing, and without them a still price draws the same.
    const bends = (_: string, index: number): boolean =>
      run[index - 1]?.price !== run[index]!.price || run[index + 1]?.price !== run[index]!.price;
    // "h0" gives a lone sample a length, so that its round cap is drawn.
    return `M${points.filter(bends).join('L')}h0`;
  });
  return {
    line: lines.join(''),
    area: lines.map((line, index) => `${line}V${height}H${x(runs[index]![0]!.at)}Z`).join(''),
    endX: x(to),
    endY: y(runs.at(-1)?.at(-1)?.price ?? 0),
  };
}
