import { flatGroup } from 'd3-array';

import { isMeasured, type PracticeShift, type ShiftCounts } from './practice-drive';

export interface GearPairSummary extends ShiftCounts {
  fromGear: number;
  toGear: number;
}

/** Counts the results of each gear pair, from the highest gears down. */
export function summariseGearPairs(shifts: readonly PracticeShift[]): GearPairSummary[] {
  return flatGroup(
    shifts,
    (shift) => shift.fromGear,
    (shift) => shift.toGear,
  )
    .map(([fromGear, toGear, pairShifts]) => ({
      fromGear,
      toGear,
      measuredCount: pairShifts.filter(isMeasured).length,
      matchedCount: pairShifts.filter(({ result }) => result === 'matched').length,
    }))
    .sort((first, second) => second.fromGear - first.fromGear || second.toGear - first.toGear);
}
