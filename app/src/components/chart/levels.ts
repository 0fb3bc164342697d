import type { Alarm, Sample } from '../../engine/alarm';
import { boundsOf, snoozePrice } from '../../engine/trigger';
import type { Words } from '../../i18n/words';
import type { ColorRole } from '../../theme/tokens';

interface Level {
  price: number;
  label: string;
  color: ColorRole;
}

/** The lines across an alarm's chart, from the top down. */
export function levelsOf(
  words: Words,
  alarm: Alarm,
  baseline: Sample | null,
  firedSideOnly: boolean,
): Level[] {
  const { t } = words;
  const bounds = boundsOf(alarm, baseline?.price ?? null);
  const levels: Level[] = [];
  for (const side of ['up', 'down'] as const) {
    const price = bounds[side];
    if (price === null || (firedSideOnly && side !== alarm.firedReason?.direction)) continue;
    const label =
      alarm.type === 'hit'
        ? t(`chart.${side}`, { price: words.number(price) })
        : t(`next.rings.${side}`, { price: words.computed(price) });
    levels.push({ price, label, color: firedSideOnly ? 'muted' : side });
  }
  if (baseline) levels.push({ price: baseline.price, label: t('detail.baseline'), color: 'muted' });
  const quietAt = snoozePrice(alarm);
  if (quietAt !== null) {
    const label = t('ringing.snoozesAt', { price: words.computed(quietAt) });
    levels.push({ price: quietAt, label, color: 'warning' });
  }
  return levels.sort((a, b) => b.price - a.price);
}

/** Each label sits on its line, and moves only as far as it must to clear its neighbours. */
export function labelTops(
  lineYs: readonly number[],
  labelHeight: number,
  chartHeight: number,
): number[] {
  let floor = 0;
  return lineYs.map((y, index) => {
    const lowest = chartHeight - (lineYs.length - index) * labelHeight;
    const wanted = y - labelHeight >= floor ? y - labelHeight : Math.max(floor, y + 1);
    const top = Math.min(wanted, lowest);
    floor = top + labelHeight;
    return top;
  });
}
