import type { Downshift } from '../downshift';

export interface ShiftCounts {
  measuredCount: number;
  matchedCount: number;
}

export interface PracticeDrive extends ShiftCounts {
  id: number;
  vehicleId: string;
  startedAt: string;
  shiftCount: number;
}

/** A stored downshift. Its trace is loaded separately. */
export interface PracticeShift extends Omit<Downshift, 'timeMs' | 'trace'> {
  id: number;
  recordedAt: string;
}

export function isMeasured({ result }: Pick<Downshift, 'result'>): boolean {
  return result !== 'unmeasured';
}

/** Returns the share of measured shifts that matched, or null if none was measured. */
export function getMatchedPct({ matchedCount, measuredCount }: ShiftCounts): number | null {
  return measuredCount === 0 ? null : Math.round((100 * matchedCount) / measuredCount);
}
