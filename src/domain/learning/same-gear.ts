import { least } from 'd3-array';

/*
 * Neighbouring gears differ by at least 10 % and by about 3 km/h per 1000 rpm, so ratios that
 * are closer than either limit below are one gear measured twice.
 */
const MAX_SAME_GEAR_STEP = 1.08;
const MAX_SAME_GEAR_SPEED_GAP_KMH = 1.2;

/** Returns the road speed at 1000 rpm. */
export function getSpeedPer1000Rpm(rpmPerKmh: number): number {
  return 1000 / rpmPerKmh;
}

export function isSameGear(firstRpmPerKmh: number, secondRpmPerKmh: number): boolean {
  const speedGapKmh = getSpeedPer1000Rpm(firstRpmPerKmh) - getSpeedPer1000Rpm(secondRpmPerKmh);
  return (
    getStep(firstRpmPerKmh, secondRpmPerKmh) <= MAX_SAME_GEAR_STEP ||
    Math.abs(speedGapKmh) <= MAX_SAME_GEAR_SPEED_GAP_KMH
  );
}

/** Returns the nearest of `candidates` that is the same gear as `rpmPerKmh`. */
export function findSameGear<Candidate extends { rpmPerKmh: number }>(
  candidates: readonly Candidate[],
  rpmPerKmh: number,
): Candidate | undefined {
  return least(
    candidates.filter((candidate) => isSameGear(candidate.rpmPerKmh, rpmPerKmh)),
    (candidate) => getStep(candidate.rpmPerKmh, rpmPerKmh),
  );
}

function getStep(firstRpmPerKmh: number, secondRpmPerKmh: number): number {
  return Math.max(firstRpmPerKmh / secondRpmPerKmh, secondRpmPerKmh / firstRpmPerKmh);
}
