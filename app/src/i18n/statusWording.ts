import type { Alarm } from '../engine/alarm';
import type { ReadonlySeries } from '../engine/SampleSeries';
import type { Settings } from '../engine/settings';
import type { WatchStatus } from '../engine/status';
import { boundsOf, nearerBound, percentChange } from '../engine/trigger';
import { isCollecting, shownBaseline, warmUpLeftMs } from '../engine/window';
import type { StandingWords } from '../ports/Notices';
import { describeReason } from './ringWording';
import type { Words } from './words';

export function describeStatus({ t }: Words, { kind, count }: WatchStatus): string {
  return t(`status.${kind}`, { count });
}

/** Whole minutes until the last one. */
export function describeWait(words: Words, ms: number): string {
  const seconds = Math.ceil(ms / 1000);
  return words.duration(seconds > 60 ? Math.ceil(seconds / 60) * 60 : seconds);
}

/** The one line that says what happens next. */
export function describeNext(
  words: Words,
  alarm: Alarm,
  series: ReadonlySeries,
  now: number,
): string {
  const { t } = words;
  const { state, lastPrice, snoozeUntil, firedReason } = alarm;
  if (state === 'off') return t('next.off');
  if (state === 'ringing' && firedReason) return describeReason(words, alarm, firedReason);
  if (snoozeUntil !== null) return t('next.snoozedUntil', { time: words.time(snoozeUntil) });
  if (isCollecting(alarm)) {
    const leftMs = warmUpLeftMs(alarm, series, now);
    if (leftMs === 0) return t('next.almostReady');
    return t('next.collecting', { duration: describeWait(words, leftMs) });
  }

  const bounds = boundsOf(alarm, shownBaseline(alarm, series)?.price ?? null);
  const nearer = lastPrice !== null && nearerBound(bounds, lastPrice);
  if (!nearer) return t('next.waiting');
  const { direction, triggerPrice } = nearer;
  const price = alarm.type === 'hit' ? words.number(triggerPrice) : words.computed(triggerPrice);
  if (state === 'snoozed') return t('next.retraced', { price });
  if (alarm.type === 'change') return t(`next.rings.${direction}`, { price });
  const percent = words.percent(percentChange(lastPrice, triggerPrice));
  return t(`next.toLimit.${direction}`, { percent });
}

export function standingWords({ t }: Words): StandingWords {
  return {
    starting: t('notice.starting'),
    stoppedTitle: t('notice.stopped'),
    stoppedBody: t('notice.stoppedByPhone'),
    channels: {
      watching: t('notice.channel.watching'),
      ringing: t('notice.channel.ringing'),
      backupRinging: t('notice.channel.backupRinging'),
      warnings: t('notice.channel.warnings'),
      traces: t('notice.channel.traces'),
    },
  };
}

/** An alarm's own auto-snooze: null follows the setting, and 0 is never. */
export function describeAutoSnooze(
  words: Words,
  minutes: number | null,
  settings: Settings,
): string {
  const { t } = words;
  if (minutes !== null) return minutes === 0 ? t('common.never') : words.duration(minutes * 60);
  if (!settings.autoSnoozeMin) return t('common.defaultNever');
  return t('common.defaultIs', { value: words.duration(settings.autoSnoozeMin * 60) });
}
