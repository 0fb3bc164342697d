import { fitScale, traceOf, type Trace } from '../../components/chart/scale';
import type { Alarm, AlarmState, SoundChoice } from '../../engine/alarm';
import { thinForChart } from '../../engine/chart';
import type { ReadonlySeries } from '../../engine/SampleSeries';
import { percentChange } from '../../engine/trigger';
import { isCollecting, shownBaseline } from '../../engine/window';
import { alarmSubtitle, describeThreshold, marketTitle } from '../../i18n/marketWording';
import type { Words } from '../../i18n/words';

export const SPARKLINE = { width: 84, height: 28 };
const SPARKLINE_COLUMNS = 24;
/** A limit that stands alone is drawn at the end of a range this wide. */
const LONE_LIMIT_RANGE = 0.1;

/** Flat, so that comparing one level deep tells whether a row has anything new to show. */
export interface RowModel extends SoundChoice, Trace {
  id: string;
  type: Alarm['type'];
  state: AlarmState;
  title: string;
  subtitle: string;
  snoozeOnRetrace: boolean;
  lower: string | null;
  upper: string | null;
  /** Where the price stands between the limits, from 0 to 1. */
  standing: number | null;
  threshold: string;
  frameSec: number;
  collecting: boolean;
  movePercent: number | null;
}

function standingOf({ lastPrice, lowerLimit, upperLimit, type }: Alarm): number | null {
  if (lastPrice === null || type === 'change') return null;
  const low = lowerLimit ?? (upperLimit ?? 0) * (1 - LONE_LIMIT_RANGE);
  const high = upperLimit ?? low * (1 + LONE_LIMIT_RANGE);
  return Math.min(1, Math.max(0, (lastPrice - low) / (high - low)));
}

function describeRow(words: Words, alarm: Alarm, series: ReadonlySeries): RowModel {
  const { id, type, state, soundOverride, vibrateOverride, ringtoneUri, snoozeOnRetrace } = alarm;
  const collecting = isCollecting(alarm);
  const baseline = collecting ? null : shownBaseline(alarm, series);
  const runs = baseline ? thinForChart(alarm, series, SPARKLINE_COLUMNS) : [];
  return {
    ...{ id, type, state, soundOverride, vibrateOverride, ringtoneUri, snoozeOnRetrace },
    ...traceOf(runs, fitScale(runs.flat(), [], SPARKLINE)),
    title: marketTitle(words, alarm),
    subtitle: alarmSubtitle(words, alarm),
    lower: alarm.lowerLimit === null ? null : words.number(alarm.lowerLimit),
    upper: alarm.upperLimit === null ? null : words.number(alarm.upperLimit),
    standing: standingOf(alarm),
    threshold: describeThreshold(words, alarm),
    frameSec: alarm.timeFrameSec ?? 0,
    collecting,
    movePercent: baseline && percentChange(baseline.price, alarm.lastPrice ?? baseline.price),
  };
}

const described = new WeakMap<Alarm, { words: Words; row: RowModel }>();

/** Every row asks on every change to any alarm, so each version of an alarm is described once. */
export function rowModelOf(words: Words, alarm: Alarm, series: ReadonlySeries): RowModel {
  const known = described.get(alarm);
  if (known?.words === words) return known.row;
  const row = describeRow(words, alarm, series);
  described.set(alarm, { words, row });
  return row;
}
