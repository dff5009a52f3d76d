import { formatGearName } from '../../format/format-number';
import type { Vehicle } from '../../vehicle/vehicle';
import { applyCorrection } from './apply-correction';
import { getRelativeError } from './drive-measurement';
import type { RatioCorrection } from './ratio-correction';

/** Says what was measured and what accepting the correction changes. */
export function describeCorrection(
  vehicle: Vehicle,
  correction: RatioCorrection,
): { title: string; message: string } {
  const { changes, commonFactor } = correction;
  if (commonFactor === null) {
    const differences = changes.map(
      ({ gear, rpmPerKmh, storedRpmPerKmh }) =>
        `${formatDifference(rpmPerKmh / storedRpmPerKmh)} in ${formatGearName(gear)}`,
    );
    return {
      title: changes.length === 1 ? 'One ratio looks off' : `${changes.length} ratios look off`,
      message: `Your drives measured revs ${differences.join(', ')}. Use what was measured?`,
    };
  }
  const storedMm = vehicle.tyreCircumferenceMm;
  const correctedMm = applyCorrection(vehicle, correction, vehicle.updatedAt).tyreCircumferenceMm;
  const question =
    correctedMm === storedMm
      ? 'Adjust every ratio to match?'
      : `Change the tyre circumference from ${storedMm} to ${correctedMm} mm?`;
  return {
    title: 'New tyres?',
    message: `Your drives measured revs ${formatDifference(commonFactor)} than expected. ${question}`,
  };
}

function formatDifference(factor: number): string {
  return `${(getRelativeError(factor, 1) * 100).toFixed(1)}\u00A0% ${factor > 1 ? 'higher' : 'lower'}`;
}
