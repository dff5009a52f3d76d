import { pairs } from 'd3-array';

import type { RatioCluster } from '../measurement/ratio-meter';
import { getSpeedPer1000Rpm } from '../same-gear';

/** The tallest 1st gear of a road car, in rpm per km/h. */
const MIN_FIRST_GEAR_RATIO = 60;
/** Some drivers pull away in 2nd, but hardly any 2nd gear is shorter than this. */
const MIN_PULL_AWAY_RATIO = 88;
/** What a gear adds to the road speed at 1000 rpm: at least, and at least on average. */
const MIN_SPEED_GAIN_KMH = 2.7;
const MIN_MEAN_SPEED_GAIN_KMH = 3.8;

/* A step is one gear's ratio divided by a higher gear's. */
const MAX_STEP_FROM_LOW_GEARS = [2.4, 1.8, 1.6];
const MAX_STEP_FROM_HIGH_GEARS = 1.65;
const MIN_FIRST_TO_SECOND_STEP = 1.4;
const MIN_FIRST_TO_THIRD_STEP = 2.05;

/*
 * Steps shrink towards the top of a gearbox, but slowly: one step is hardly larger than the step
 * before it, and two together are hardly smaller. Growth is the quotient of their logarithms.
 */
const MAX_SINGLE_STEP_GROWTH = 1.3;
const MIN_SKIP_GROWTH = 0.92;
/** Drivers rarely keep skipping a low gear in both directions, so that takes a larger step. */
const MIN_REPEATED_SKIP_GROWTH = 1.1;
const REPEATED_SHIFT_COUNT = 2;
const MAX_LOW_GEAR = 3;

/** A hypothesis about one ratio. `cluster` is absent for a stored gear that has not been driven. */
export interface GearAssignment {
  gear: number;
  rpmPerKmh: number;
  isStored: boolean;
  cluster?: RatioCluster;
}

/** Tells whether a road car's gearbox could have `assignments`, which are in gear order. */
export function isPlausibleGearbox(
  assignments: readonly GearAssignment[],
  gearCount: number,
): boolean {
  return (
    assignments.every(isPlausibleGear) &&
    pairs(assignments).every(([lower, upper], index) => {
      if (lower.isStored && upper.isStored) return true;
      const below = assignments[index - 1];
      return (
        isStepLargeEnough(lower, upper) &&
        isStepSmallEnough(lower, upper) &&
        (below?.gear !== lower.gear - 1 || isPlausibleGrowth([below, lower, upper], gearCount))
      );
    })
  );
}

function isPlausibleGear(assignment: GearAssignment, index: number): boolean {
  const { gear, rpmPerKmh, isStored, cluster } = assignment;
  if (isStored) return true;
  if (gear === 1) return rpmPerKmh >= MIN_FIRST_GEAR_RATIO;
  const isPullAwayGear = index === 0 && cluster?.hasPulledAway && rpmPerKmh >= MIN_PULL_AWAY_RATIO;
  return !isPullAwayGear && getSpeedPer1000Rpm(rpmPerKmh) >= gear * MIN_MEAN_SPEED_GAIN_KMH;
}

function isStepLargeEnough(lower: GearAssignment, upper: GearAssignment): boolean {
  if (lower.gear === 1) {
    const minStep = upper.gear === 2 ? MIN_FIRST_TO_SECOND_STEP : MIN_FIRST_TO_THIRD_STEP;
    if (lower.rpmPerKmh / upper.rpmPerKmh < minStep) return false;
  }
  const speedGainKmh = getSpeedPer1000Rpm(upper.rpmPerKmh) - getSpeedPer1000Rpm(lower.rpmPerKmh);
  return speedGainKmh >= (upper.gear - lower.gear) * MIN_SPEED_GAIN_KMH;
}

function isStepSmallEnough(lower: GearAssignment, upper: GearAssignment): boolean {
  let maxStep = 1;
  for (let gear = lower.gear; gear < upper.gear; gear += 1) {
    maxStep *= MAX_STEP_FROM_LOW_GEARS[gear - 1] ?? MAX_STEP_FROM_HIGH_GEARS;
  }
  return lower.rpmPerKmh / upper.rpmPerKmh <= maxStep;
}

function isPlausibleGrowth(
  [below, lower, upper]: readonly [GearAssignment, GearAssignment, GearAssignment],
  gearCount: number,
): boolean {
  const growth =
    Math.log(lower.rpmPerKmh / upper.rpmPerKmh) / Math.log(below.rpmPerKmh / lower.rpmPerKmh);
  if (upper.gear === lower.gear + 1) {
    // Top gear is often an overdrive, with a step of any size.
    return upper.gear === gearCount || growth <= MAX_SINGLE_STEP_GROWTH;
  }
  const shiftCount = Math.min(countShifts(lower, upper), countShifts(upper, lower));
  const isRepeated = lower.gear <= MAX_LOW_GEAR && shiftCount >= REPEATED_SHIFT_COUNT;
  return growth >= (isRepeated ? MIN_REPEATED_SKIP_GROWTH : MIN_SKIP_GROWTH);
}

function countShifts(from: GearAssignment, to: GearAssignment): number {
  return (to.cluster && from.cluster?.shiftCounts.get(to.cluster)) ?? 0;
}
