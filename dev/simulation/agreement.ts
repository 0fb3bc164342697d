import assert from 'node:assert/strict';

import type { Alarm, Sample } from '@belfry/app/src/engine/alarm';
import type { ReadonlySeries } from '@belfry/app/src/engine/SampleSeries';

import type { VirtualPhone } from '../virtual/VirtualPhone';
import type { Reference } from './Reference';
import type { Facts } from './ReferenceAlarm';

export function samplesIn({ times, prices }: ReadonlySeries): Sample[] {
  return Array.from(times, (at, index) => ({ at, price: prices[index]! }));
}

/** The same line for an alarm and for the facts that agree with it. */
export function outlineOfAlarm(alarm: Alarm): string {
  const { state, snoozeUntil, failureCount, firingCount, firedAt, firedReason: reason } = alarm;
  const firing = [firingCount, firedAt, reason?.direction, reason?.triggerPrice];
  return [state, snoozeUntil, failureCount, ...firing, alarm.frozen?.baseline.price].join('|');
}

export function outlineOfFacts(facts: Facts): string {
  const { state, snoozeUntil, failures, firings, firing: last } = facts;
  const firing = [firings, last?.at, last?.direction, last?.trigger.toNumber()];
  return [state, snoozeUntil, Math.min(failures, 3), ...firing, facts.frozen?.baseline].join('|');
}

/** Throws unless the phone shows, plays and keeps just what the reference expects. */
export function assertAgreement(phone: VirtualPhone, reference: Reference): void {
  const shown = [...phone.state.alarms.values()].map((alarm) => {
    const { length, first } = phone.monitor.seriesOf(alarm.id);
    return `${alarm.id} ${outlineOfAlarm(alarm)} ${alarm.windowReady} ${length} from ${first?.at}`;
  });
  const expected = reference.alarms.map(
    ({ id, facts, window }) =>
      `${id} ${outlineOfFacts(facts)} ${facts.warm} ${window.length} from ${window[0]?.at}`,
  );
  assert.equal(shown.join('\n'), expected.join('\n'));

  const { ring, notified, watching } = phone.outputs.state;
  const ringing = reference.ringing.map(({ id }) => id);
  const { toneUri, vibrate } = reference.output;
  assert.equal(ring?.alarms.map(({ id }) => id).join() ?? '', ringing.join(), 'Wrong alarms ring');
  assert.equal([...notified].sort().join(), ringing.sort().join(), 'Wrong notifications show');
  assert.equal(ring?.toneUri ?? null, toneUri, 'The wrong tone plays');
  assert.equal(ring?.vibrate ?? false, vibrate, 'The vibration is wrong');
  const anyIsOn = reference.alarms.some(({ facts }) => facts.state !== 'off');
  assert.equal(watching !== null, anyIsOn, 'The persistent notice is wrong');
}
