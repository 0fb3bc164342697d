import type { Alarm, AlarmDraft, FiredReason, PastRing } from '../engine/alarm';
import type { Pause } from '../engine/schedule';
import type { Settings } from '../engine/settings';
import { TEST_RING_ID, testedChoice, type TestRing } from '../engine/sound';
import { difference, percentChange, snoozePrice } from '../engine/trigger';
import type { RingingAlarm } from '../ports/AlarmNotifier';
import { alarmSubtitle, marketTitle } from './marketWording';
import { describeOutput } from './soundWording';
import { joinFacts, type Words } from './words';

export function describeReason(words: Words, alarm: AlarmDraft, reason: FiredReason): string {
  const { direction, move, price } = reason;
  if (!move)
    return words.t(`reason.hit.${direction}`, { price: words.number(reason.triggerPrice) });
  return words.t(`reason.change.${direction}`, {
    move:
      alarm.changeMode === 'amount'
        ? `${words.number(Math.abs(difference(move.from, price)))} ${alarm.priceUnit}`
        : words.percent(percentChange(move.from, price)),
    duration: words.duration(move.spanSec),
    from: words.number(move.from),
    to: words.number(price),
  });
}

/** Why the alarm's price is not being updated, if it is not. */
export function describeTrouble({ t }: Words, alarm: Alarm, pause: Pause | null): string | null {
  if (pause) return t(`pause.${pause}`);
  return alarm.lastError && t(`failure.${alarm.lastError}`);
}

export function describeRinging(
  words: Words,
  alarm: Alarm,
  context: { settings: Settings; pause: Pause | null; toneWarning: string | null },
): RingingAlarm {
  const { t } = words;
  const { firedReason: reason, lastPrice } = alarm;
  const quietAt = snoozePrice(alarm);
  const cause = describeTrouble(words, alarm, context.pause);
  const notLive =
    cause && t('ringing.notLive', { cause, time: words.time(alarm.lastFetchAt ?? 0) });
  return {
    id: alarm.id,
    firing: alarm.firingCount,
    title: marketTitle(words, alarm),
    subtitle: alarmSubtitle(words, alarm),
    price: lastPrice === null ? '' : words.price(lastPrice, alarm.previousPrice),
    priceIsLive: cause === null,
    direction: reason?.direction ?? null,
    reason: reason ? describeReason(words, alarm, reason) : '',
    firedAt: t('ringing.firedAt', { time: words.time(alarm.firedAt ?? 0) }),
    retrace: quietAt === null ? null : t('ringing.snoozesAt', { price: words.computed(quietAt) }),
    warning: [notLive, context.toneWarning].filter(Boolean).join('\n') || null,
    turnOffLabel: t('ringing.turnOff'),
    snoozeLabel: t('ringing.snooze', { duration: words.duration(context.settings.snoozeMin * 60) }),
  };
}

export function describeTestRing(
  words: Words,
  test: TestRing,
  settings: Settings,
  toneWarning: string | null,
): RingingAlarm {
  const { draft } = test;
  return {
    id: TEST_RING_ID,
    firing: test.firing,
    title: words.t('settings.testRing'),
    subtitle: draft ? joinFacts(marketTitle(words, draft), draft.exchangeName) : '',
    price: '',
    priceIsLive: false,
    direction: null,
    reason: describeOutput(words, testedChoice(test), settings),
    firedAt: words.t('ringing.testHint'),
    retrace: null,
    warning: toneWarning,
    turnOffLabel: words.t('ringing.turnOff'),
    snoozeLabel: null,
  };
}

export function describeTrace(
  words: Words,
  alarm: Alarm,
  { reason, firedAt, furthestPrice, endedAt }: PastRing,
  ending: 'retraced' | 'autoSnoozed',
): { title: string; body: string } {
  const pair = marketTitle(words, alarm);
  return {
    title: joinFacts(pair, alarm.exchangeName),
    body: words.t('trace.body', {
      pair,
      price: reason.move ? words.computed(reason.triggerPrice) : words.number(reason.triggerPrice),
      time: words.time(firedAt),
      furthest: words.t(`trace.${reason.direction}`, { price: words.number(furthestPrice) }),
      ending: words.t(`trace.${ending}`, { time: words.time(endedAt) }),
    }),
  };
}
