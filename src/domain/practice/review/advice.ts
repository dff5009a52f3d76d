import { greatest, groups, median } from 'd3-array';

import { isMeasured, type PracticeShift } from './practice-drive';

const FAULTS = ['too-low', 'too-high', 'late', 'no-blip'] as const;

/** A fault is a habit once it occurs this often, and in this share of the shifts considered. */
const MIN_FAULT_COUNT = 3;
const MIN_FAULT_SHARE = 1 / 3;
/** Advice names a gear only if that gear accounts for this share of the fault's occurrences. */
const MIN_GEAR_SHARE = 2 / 3;

export interface Advice {
  fault: (typeof FAULTS)[number];
  /** The gear that the fault concentrates in, or null if it is general. */
  toGear: number | null;
  faultCount: number;
  /** Measured shifts into `toGear`, or into any gear. */
  shiftCount: number;
  /** Median absolute error of the faulty shifts. */
  typicalErrorRpm: number;
}

/** Returns the drive's most frequent habit, or null if the shifts show none. */
export function selectAdvice(shifts: readonly PracticeShift[]): Advice | null {
  const measuredShifts = shifts.filter(isMeasured);
  const habits = FAULTS.flatMap((fault) => findHabit(measuredShifts, fault) ?? []);
  return greatest(habits, (habit) => habit.faultCount) ?? null;
}

function findHabit(shifts: readonly PracticeShift[], fault: Advice['fault']): Advice | undefined {
  const general = describeFault(shifts, fault, null);
  const specific = groups(shifts, (shift) => shift.toGear)
    .map(([toGear, gearShifts]) => describeFault(gearShifts, fault, toGear))
    .filter(({ faultCount }) => faultCount >= MIN_GEAR_SHARE * general.faultCount);
  return [...specific, general].find(
    ({ faultCount, shiftCount }) =>
      faultCount >= Math.max(MIN_FAULT_COUNT, MIN_FAULT_SHARE * shiftCount),
  );
}

function describeFault(
  shifts: readonly PracticeShift[],
  fault: Advice['fault'],
  toGear: number | null,
): Advice {
  const faultyShifts = shifts.filter(({ result }) => result === fault);
  const typicalErrorRpm = Math.abs(median(faultyShifts, (shift) => shift.errorRpm) ?? 0);
  return {
    fault,
    toGear,
    faultCount: faultyShifts.length,
    shiftCount: shifts.length,
    typicalErrorRpm,
  };
}
