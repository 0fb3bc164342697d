import Decimal from 'big.js';

import type { Alarm, Direction, Trigger } from './alarm';

// Multiplying keeps every digit; big.js rounds a division to 20 places.
const PERCENT = new Decimal('0.01');

/** The prices at which an alarm rings. A side that cannot ring is null. */
type Bounds = Record<Direction, number | null>;

export interface Crossing {
  direction: Direction;
  triggerPrice: number;
}

function changeLimits(trigger: Trigger, baseline: number): Record<Direction, Decimal> {
  const base = new Decimal(baseline);
  const threshold = new Decimal(trigger.changeThreshold ?? 0);
  const step = trigger.changeMode === 'percent' ? base.times(threshold).times(PERCENT) : threshold;
  return { up: base.plus(step), down: base.minus(step) };
}

export function boundsOf(trigger: Trigger, baseline: number | null): Bounds {
  if (trigger.type === 'hit') return { up: trigger.upperLimit, down: trigger.lowerLimit };
  if (baseline === null) return { up: null, down: null };
  const { up, down } = changeLimits(trigger, baseline);
  return { up: up.toNumber(), down: down.gt(0) ? down.toNumber() : null };
}

/** Touching a limit counts. With no arithmetic, numbers order exactly as their decimals do. */
export function hitCrossing({ upperLimit, lowerLimit }: Trigger, price: number): Crossing | null {
  if (upperLimit !== null && price >= upperLimit) {
    return { direction: 'up', triggerPrice: upperLimit };
  }
  if (lowerLimit !== null && price <= lowerLimit) {
    return { direction: 'down', triggerPrice: lowerLimit };
  }
  return null;
}

/** A move equal to the threshold does not count. */
export function changeCrossing(trigger: Trigger, baseline: number, price: number): Crossing | null {
  const { up, down } = changeLimits(trigger, baseline);
  const exact = new Decimal(price);
  if (exact.gt(up)) return { direction: 'up', triggerPrice: up.toNumber() };
  if (exact.lt(down)) return { direction: 'down', triggerPrice: down.toNumber() };
  return null;
}

/** What `cmp` gives for a price that lies further out than another. */
const OUTWARD = { up: 1, down: -1 } as const;

function exactRetracePrice(crossing: Crossing, percent: number, baseline: number | null): Decimal {
  const outward = OUTWARD[crossing.direction];
  const trigger = new Decimal(crossing.triggerPrice);
  const byMargin = trigger.minus(trigger.times(percent).times(PERCENT).times(outward));
  const passesBaseline = baseline !== null && byMargin.cmp(baseline) !== outward;
  return passesBaseline ? new Decimal(baseline) : byMargin;
}

/** Where a ring goes quiet: `percent` inside the trigger price, but never past the baseline. */
export function retracePrice(crossing: Crossing, percent: number, baseline: number | null): number {
  return exactRetracePrice(crossing, percent, baseline).toNumber();
}

/** A margin this wide never snoozes: the other limit rings first. */
export function ringsOtherWay(trigger: Trigger, direction: Direction, price: number): boolean {
  return (
    trigger.type === 'hit' && (hitCrossing(trigger, price)?.direction ?? direction) !== direction
  );
}

/** The retrace price of an alarm that is ringing now, if it snoozes on retrace. */
export function snoozePrice(alarm: Alarm): number | null {
  const { firedReason: reason } = alarm;
  if (alarm.state !== 'ringing' || !alarm.snoozeOnRetrace || !reason) return null;
  const price = retracePrice(reason, alarm.retracePercent, reason.move?.from ?? null);
  return ringsOtherWay(alarm, reason.direction, price) ? null : price;
}

export function hasRetraced(alarm: Alarm, price: number): boolean {
  const { firedReason: reason } = alarm;
  if (!alarm.snoozeOnRetrace || !reason) return false;
  if (price === reason.move?.from) return true;
  if (price === reason.triggerPrice) return false;
  const quietAt = exactRetracePrice(reason, alarm.retracePercent, reason.move?.from ?? null);
  return new Decimal(price).cmp(quietAt) !== OUTWARD[reason.direction];
}

export function difference(from: number, to: number): number {
  return new Decimal(to).minus(from).toNumber();
}

/** For display only: no ring is decided on it. */
export function percentChange(from: number, to: number): number {
  return ((to - from) / from) * 100;
}

export function nearerBound({ up, down }: Bounds, price: number): Crossing | null {
  if (up !== null && (down === null || up - price <= price - down)) {
    return { direction: 'up', triggerPrice: up };
  }
  return down === null ? null : { direction: 'down', triggerPrice: down };
}
