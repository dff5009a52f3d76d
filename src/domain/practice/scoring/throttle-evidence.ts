import type { ShiftPoint, ShiftRecord } from './shift-record';

/** Idle control moves the throttle by less than this; a driver's foot moves it by more. */
const MIN_OPENING_PCT = 8;

export function isThrottleOpen(throttlePct: number, closedPct: number): boolean {
  return throttlePct - closedPct >= MIN_OPENING_PCT;
}

/** Returns true if the throttle is further open at `point` than at some earlier point. */
export function hasThrottleOpened({ points }: ShiftRecord, point: ShiftPoint): boolean {
  return points.some(
    ({ t, throttlePct }) => t < point.t && isThrottleOpen(point.throttlePct, throttlePct),
  );
}

/** Returns true if the throttle has opened before `point` and closes again after it. */
export function isInThrottlePulse(record: ShiftRecord, point: ShiftPoint): boolean {
  return (
    hasThrottleOpened(record, point) &&
    record.points.some(
      ({ t, throttlePct }) => t > point.t && isThrottleOpen(point.throttlePct, throttlePct),
    )
  );
}

export function hasThrottlePulse(record: ShiftRecord, points: readonly ShiftPoint[]): boolean {
  return points.some((point) => isInThrottlePulse(record, point));
}

/** Returns true if a throttle pulse still has more than half of its opening at `point`. */
export function isThrottleHeld(record: ShiftRecord, point: ShiftPoint): boolean {
  const readings = record.points.map(({ throttlePct }) => throttlePct);
  const halfOpenPct = (Math.min(...readings) + Math.max(...readings)) / 2;
  return point.throttlePct > halfOpenPct && isInThrottlePulse(record, point);
}
