import { median } from 'd3-array';

import {
  findOrderConflict,
  listKnownRatios,
  setRatio,
  type NumberedRatio,
  type RatioTable,
} from '../ratio-table';
import { getRelativeError, MEASUREMENT_ERROR, type MeasuredRatio } from './drive-measurement';

const MAX_STORED_ERROR = 0.02;
/** 1st is measured at low speed, and so only to about 2 % itself. */
const MAX_STORED_FIRST_GEAR_ERROR = 0.04;
/** Saving in Vehicle Setup can round a ratio by this much without the driver editing it. */
const MAX_ROUNDING_ERROR = 0.001;

export interface RatioMeasurement {
  measuredRatios: readonly MeasuredRatio[];
  /** The values of the last correction that the driver declined. */
  dismissedRatios: readonly NumberedRatio[];
}

export interface RatioCorrection {
  /** The gears that change, in gear order; never empty. */
  changes: readonly MeasuredRatio[];
  /** Measured ÷ stored if all gears share it, as after a tyre change; otherwise null. */
  commonFactor: number | null;
}

/** Returns the correction to offer, or null if no stored ratio is more than 2 % off. */
export function findCorrection(
  storedRatios: RatioTable,
  { measuredRatios, dismissedRatios }: RatioMeasurement,
): RatioCorrection | null {
  // A ratio that was edited or learned after its measurement is the newer knowledge.
  const comparisons = measuredRatios.filter(
    ({ gear, storedRpmPerKmh }) =>
      getRelativeError(storedRatios[gear - 1] ?? 0, storedRpmPerKmh) <= MAX_ROUNDING_ERROR,
  );
  const wrongGears = comparisons.filter((measured) => isOff(measured, measured.storedRpmPerKmh));
  const isDismissed = wrongGears.every((measured) =>
    dismissedRatios.some(
      ({ gear, rpmPerKmh }) => gear === measured.gear && !isOff(measured, rpmPerKmh),
    ),
  );
  if (wrongGears.length === 0 || isDismissed) return null;

  const commonFactor = findCommonFactor(comparisons.filter(({ gear }) => gear > 1));
  const changes =
    commonFactor === null
      ? wrongGears
      : listKnownRatios(storedRatios).map(({ gear, rpmPerKmh }) => ({
          gear,
          rpmPerKmh: rpmPerKmh * commonFactor,
          storedRpmPerKmh: rpmPerKmh,
        }));
  const correctedRatios = changes.reduce(setRatio, storedRatios);
  const isInOrder = changes.every((change) => !findOrderConflict(correctedRatios, change));
  return isInOrder ? { changes, commonFactor } : null;
}

function isOff({ gear, rpmPerKmh }: NumberedRatio, referenceRpmPerKmh: number): boolean {
  const maxError = gear === 1 ? MAX_STORED_FIRST_GEAR_ERROR : MAX_STORED_ERROR;
  return getRelativeError(rpmPerKmh, referenceRpmPerKmh) > maxError;
}

function findCommonFactor(comparisons: readonly MeasuredRatio[]): number | null {
  const factors = comparisons.map(({ rpmPerKmh, storedRpmPerKmh }) => rpmPerKmh / storedRpmPerKmh);
  const medianFactor = median(factors) ?? 1;
  const isShared =
    factors.length >= 2 &&
    getRelativeError(medianFactor, 1) > MEASUREMENT_ERROR &&
    factors.every((factor) => getRelativeError(factor, medianFactor) <= MEASUREMENT_ERROR);
  return isShared ? medianFactor : null;
}
