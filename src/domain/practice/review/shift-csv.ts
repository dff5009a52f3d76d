import { unparse } from 'papaparse';

import type { PracticeShift } from './practice-drive';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that holds a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Returns one row for each shift, in metric units. Text that looks like a formula is escaped. */
export function formatShiftsAsCsv(vehicleName: string, shifts: readonly PracticeShift[]): string {
  const rows = shifts.map((shift) => ({
    vehicle: vehicleName,
    time: shift.recordedAt,
    from_gear: shift.fromGear,
    to_gear: shift.toGear,
    result: shift.result,
    error_rpm: shift.errorRpm === null ? null : Math.round(shift.errorRpm),
    tolerance_rpm: shift.toleranceRpm,
    speed_kmh: Math.round(shift.speedKmh),
    shift_time_ms: Math.round(shift.durationMs),
    braking_g: Number(shift.brakingG.toFixed(2)),
  }));
  return BYTE_ORDER_MARK + unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
