import type { TracePoint } from '../../domain/practice/downshift';
import type { PracticeDrive, PracticeShift } from '../../domain/practice/review/practice-drive';
import type { AppDatabase } from '../../storage/database';
import {
  countDrives,
  deleteDrive,
  selectDrive,
  selectDrives,
  selectShifts,
  selectTrace,
} from '../../storage/practice-queries';
import { createPracticeRecording, type PracticeRecording } from './practice-recording';

export const TREND_DRIVE_COUNT = 8;
/** A little more than one screenful. */
export const DRIVE_PAGE_SIZE = 12;

export interface PracticeOverview {
  driveCount: number;
  /** The latest drives with a measured shift, oldest first. */
  trend: PracticeDrive[];
}

export interface DriveReview {
  drive: PracticeDrive;
  shifts: PracticeShift[];
  /** The latest earlier drive with a measured shift. */
  previousDrive: PracticeDrive | undefined;
}

/** History can be large, so it is queried when a screen needs it rather than kept in memory. */
export interface PracticeHistory {
  createRecording(vehicleId: string): PracticeRecording;
  getOverview(vehicleId: string): PracticeOverview;
  /** Returns up to `limit` drives, newest first. */
  getLatestDrives(vehicleId: string, limit: number): PracticeDrive[];
  getReview(driveId: number): DriveReview | null;
  getTrace(shiftId: number): readonly TracePoint[];
  deleteDrive(driveId: number): void;
}

export function createPracticeHistory(database: AppDatabase): PracticeHistory {
  return {
    createRecording: (vehicleId) => createPracticeRecording(database, vehicleId),
    getOverview: (vehicleId) => ({
      driveCount: countDrives(database, vehicleId),
      trend: selectDrives(database, {
        vehicleId,
        limit: TREND_DRIVE_COUNT,
        isMeasuredOnly: true,
      }).reverse(),
    }),
    getLatestDrives: (vehicleId, limit) => selectDrives(database, { vehicleId, limit }),
    getReview(driveId) {
      const drive = selectDrive(database, driveId);
      if (!drive) return null;
      const [previousDrive] = selectDrives(database, {
        vehicleId: drive.vehicleId,
        beforeDriveId: driveId,
        limit: 1,
        isMeasuredOnly: true,
      });
      return { drive, shifts: selectShifts(database, driveId), previousDrive };
    },
    getTrace: (shiftId) => selectTrace(database, shiftId),
    deleteDrive: (driveId) => deleteDrive(database, driveId),
  };
}
