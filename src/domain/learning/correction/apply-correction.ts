import { computeRpmPerKmh } from '../../vehicle/gear-ratio';
import type { VehicleValues } from '../../vehicle/vehicle';
import { VEHICLE_LIMITS } from '../../vehicle/vehicle-limits';
import { applyLearnedValues } from '../learned-values';
import { getRatioTable, setRatio } from '../ratio-table';
import type { RatioCorrection } from './ratio-correction';

/**
 * Returns the corrected vehicle. Vehicle Setup recomputes an entered vehicle's ratios on every
 * save, so there the correction goes into the entered values: an error that all gears share into
 * the tyre circumference, and any other into the gear's transmission ratio.
 */
export function applyCorrection(
  vehicle: VehicleValues,
  { changes, commonFactor }: RatioCorrection,
  correctedAt: string,
): VehicleValues {
  if (vehicle.method === 'learned') {
    const ratios = changes.reduce(setRatio, getRatioTable(vehicle));
    return applyLearnedValues(vehicle, { idleRpm: null, ratios }, correctedAt);
  }
  const corrected =
    scaleCircumference(vehicle, commonFactor) ?? scaleTransmissionRatios(vehicle, changes);
  const gears = corrected.gears.map((entry) => ({
    ...entry,
    rpmPerKmh: computeRpmPerKmh(corrected, entry.gear, entry.transmissionRatio),
  }));
  return { ...corrected, gears };
}

/** Returns null if no valid circumference explains `factor`. */
function scaleCircumference(vehicle: VehicleValues, factor: number | null): VehicleValues | null {
  if (factor === null || vehicle.tyreCircumferenceMm === null) return null;
  const tyreCircumferenceMm = Math.round(vehicle.tyreCircumferenceMm / factor);
  const { min, max } = VEHICLE_LIMITS.tyreCircumferenceMm;
  const isValid = tyreCircumferenceMm >= min && tyreCircumferenceMm <= max;
  return isValid ? { ...vehicle, tyreCircumferenceMm } : null;
}

function scaleTransmissionRatios(
  vehicle: VehicleValues,
  changes: RatioCorrection['changes'],
): VehicleValues {
  const gears = vehicle.gears.map((entry) => {
    const change = changes.find(({ gear }) => gear === entry.gear);
    if (!change || entry.transmissionRatio === null) return entry;
    const ratio = (entry.transmissionRatio * change.rpmPerKmh) / change.storedRpmPerKmh;
    return { ...entry, transmissionRatio: Number(ratio.toFixed(3)) };
  });
  return { ...vehicle, gears };
}
