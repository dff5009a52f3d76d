import type { Downshift } from '../../domain/practice/downshift';
import type { AppDatabase } from '../../storage/database';
import { insertDrive, insertShift } from '../../storage/practice-queries';

export interface RecordingOutcome {
  /** Null if the drive was never stored. */
  driveId: number | null;
  unsavedShiftCount: number;
}

/** Stores one drive as it happens. No method throws, so a failed write never interrupts Drive. */
export interface PracticeRecording {
  /** Stores the drive, so that it is listed even without a downshift. Later calls do nothing. */
  start(): void;
  addShift(downshift: Downshift): void;
  /** Retries any failed write. */
  finish(): RecordingOutcome;
}

export function createPracticeRecording(
  database: AppDatabase,
  vehicleId: string,
): PracticeRecording {
  let startedAt: Date | null = null;
  let driveId: number | null = null;
  const unsavedShifts: Downshift[] = [];

  function writePending(): void {
    startedAt ??= new Date();
    try {
      driveId ??= insertDrive(database, vehicleId, startedAt);
      for (const downshift of [...unsavedShifts]) {
        insertShift(database, driveId, downshift);
        unsavedShifts.shift();
      }
    } catch {
      // The shifts stay queued for the next write, and `finish` reports those that remain.
    }
  }

  return {
    start() {
      if (!startedAt) writePending();
    },
    addShift(downshift) {
      unsavedShifts.push(downshift);
      writePending();
    },
    finish() {
      if (startedAt) writePending();
      return { driveId, unsavedShiftCount: unsavedShifts.length };
    },
  };
}
