import type { VehicleValues } from '../vehicle/vehicle';
import { findOrderConflict, roundRatio, type RatioTable } from './ratio-table';

export interface LearnedValues {
  /** Null keeps the stored value. */
  idleRpm: number | null;
  ratios: RatioTable;
}

/**
 * Returns `vehicle` with the learned values. A gear without a learned ratio keeps its stored one,
 * unless that is now out of order.
 */
export function applyLearnedValues(
  vehicle: VehicleValues,
  { idleRpm, ratios }: LearnedValues,
  learnedAt: string,
): VehicleValues {
  const gears = vehicle.gears.map((entry) => {
    const { gear, rpmPerKmh } = entry;
    const learnedRatio = ratios[gear - 1] ?? null;
    if (learnedRatio === rpmPerKmh) return entry;
    if (learnedRatio !== null) return { ...entry, rpmPerKmh: roundRatio(learnedRatio), learnedAt };
    const isOutOfOrder = rpmPerKmh !== null && findOrderConflict(ratios, { gear, rpmPerKmh });
    return isOutOfOrder ? { ...entry, rpmPerKmh: null, learnedAt: null } : entry;
  });
  return { ...vehicle, idleRpm: idleRpm ?? vehicle.idleRpm, gears };
}
