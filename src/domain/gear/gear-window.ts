import type { LiveSample } from '../sampling/live-sample';
import type { GearRatio } from '../vehicle/vehicle';

export const MIN_ESTIMATION_SPEED_KMH = 5;

/** OBD reports whole km/h, so the true speed is within this of the reading. */
const SPEED_ROUNDING_KMH = 0.5;

/** Returns the distance of the sample's ratio from `rpmPerKmh`, as a fraction of `rpmPerKmh`. */
function getRatioError(sample: LiveSample, rpmPerKmh: number): number {
  return Math.abs(sample.rpm / sample.speedKmh / rpmPerKmh - 1);
}

/** Returns true if the sample's ratio is within `limitPct` of `rpmPerKmh`, plus speed rounding. */
export function isRatioWithin(sample: LiveSample, rpmPerKmh: number, limitPct: number): boolean {
  return (
    sample.speedKmh >= MIN_ESTIMATION_SPEED_KMH &&
    getRatioError(sample, rpmPerKmh) <= limitPct / 100 + SPEED_ROUNDING_KMH / sample.speedKmh
  );
}

/** Returns the gear whose window holds the sample; where windows overlap, the nearest. */
export function findMatchingGear(
  sample: LiveSample,
  gearRatios: readonly GearRatio[],
): GearRatio | null {
  const [nearest] = gearRatios
    .filter(({ rpmPerKmh, windowPct }) => isRatioWithin(sample, rpmPerKmh, windowPct))
    .sort((a, b) => getRatioError(sample, a.rpmPerKmh) - getRatioError(sample, b.rpmPerKmh));
  return nearest ?? null;
}
