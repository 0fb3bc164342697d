import { newAlarm, type Alarm, type AlarmDraft, type AlarmState } from './alarm';
import { SampleSeries, type ReadonlySeries } from './SampleSeries';
import { DEFAULT_SETTINGS } from './settings';
import { transition } from './transition';
import { isCollecting, shownBaseline, warmUpLeftMs } from './window';

export interface Forecast {
  /** Once saved, and before any price is judged. */
  state: AlarmState;
  ringsAtOnce: boolean;
  /** What a Price Change alarm measures from, or will once it is ready. */
  baseline: number | null;
  readyInMs: number;
}

/** The draft may be a whole alarm, whose state must not be taken for part of the edit. */
function changesTo(alarm: Alarm, draft: AlarmDraft): Partial<AlarmDraft> {
  return Object.fromEntries(
    Object.entries(draft).filter(([field, value]) => value !== alarm[field as keyof Alarm]),
  );
}

/** What saving a draft would do at this price, found by doing it to a copy. */
export function forecastSave(
  draft: AlarmDraft,
  price: number | null,
  now: number,
  edited?: { alarm: Alarm; series: ReadonlySeries },
): Forecast {
  const series = SampleSeries.from(edited?.series.times ?? [], edited?.series.prices ?? []);
  // No setting bears on an edit or a price.
  const context = { now, series, settings: DEFAULT_SETTINGS };
  const saved = edited
    ? transition(edited.alarm, { type: 'edit', changes: changesTo(edited.alarm, draft) }, context)
    : newAlarm(draft, '', 0, now);
  const judged = price === null ? saved : transition(saved, { type: 'price', price }, context);
  return {
    state: saved.state,
    ringsAtOnce: judged.firingCount > saved.firingCount,
    baseline: shownBaseline(judged, series)?.price ?? null,
    readyInMs: isCollecting(judged) ? warmUpLeftMs(judged, series, now) : 0,
  };
}
