import { numberClusters } from '../just-drive/gear-numbering';
import type { RatioCluster } from '../measurement/ratio-meter';
import { listKnownRatios, type NumberedRatio, type RatioTable } from '../ratio-table';

const MIN_MEASURED_DURATION_MS = 20_000;
/** Under half of the smallest step between gears. */
const MAX_MATCH_ERROR = 0.05;
/** Two measurements of an unchanged gear agree this closely. */
export const MEASUREMENT_ERROR = 0.01;

export interface MeasuredRatio extends NumberedRatio {
  /** The gear's stored ratio at the time of the measurement. */
  storedRpmPerKmh: number;
}

/** Returns the unsigned relative difference of `value` from `reference`. */
export function getRelativeError(value: number, reference: number): number {
  return Math.abs(value / reference - 1);
}

/**
 * Returns the stored gears that a drive measured well. Their ratios may be far off, so they
 * number a measurement only where the drive itself does not.
 */
export function measureGears(
  clusters: readonly RatioCluster[],
  storedRatios: RatioTable,
): MeasuredRatio[] {
  const blankRatios = storedRatios.map(() => null);
  return numberClusters(clusters, blankRatios).flatMap(({ cluster, gear }) => {
    const { rpmPerKmh, durationMs } = cluster;
    const stored = listKnownRatios(storedRatios).find((ratio) =>
      gear === null
        ? getRelativeError(rpmPerKmh, ratio.rpmPerKmh) <= MAX_MATCH_ERROR
        : ratio.gear === gear,
    );
    if (!stored || durationMs < MIN_MEASURED_DURATION_MS) return [];
    return [{ gear: stored.gear, rpmPerKmh, storedRpmPerKmh: stored.rpmPerKmh }];
  });
}

/** Adds the gears that only earlier drives measured, unless the vehicle has changed since. */
export function mergeMeasurements(
  earlier: readonly MeasuredRatio[],
  latest: readonly MeasuredRatio[],
): MeasuredRatio[] {
  const latestRatios = new Map(latest.map(({ gear, rpmPerKmh }) => [gear, rpmPerKmh]));
  const hasChanged = earlier.some(
    ({ gear, rpmPerKmh }) =>
      getRelativeError(latestRatios.get(gear) ?? rpmPerKmh, rpmPerKmh) > MEASUREMENT_ERROR,
  );
  const kept = hasChanged ? [] : earlier.filter(({ gear }) => !latestRatios.has(gear));
  return [...kept, ...latest].sort((first, second) => first.gear - second.gear);
}
