import { and, count, desc, eq, getTableColumns, gt, lt, sql } from 'drizzle-orm';

import type { Downshift, TracePoint } from '../domain/practice/downshift';
import {
  isMeasured,
  type PracticeDrive,
  type PracticeShift,
} from '../domain/practice/review/practice-drive';
import type { AppDatabase } from './database';
import { practiceDrives, practiceShifts } from './schema/practice-tables';

interface DrivePageQuery {
  vehicleId: string;
  limit: number;
  /** Returns only drives older than this one. */
  beforeDriveId?: number;
  /** Leaves out drives with no measured shift. */
  isMeasuredOnly?: boolean;
}

/** Returns the new drive's id. */
export function insertDrive(database: AppDatabase, vehicleId: string, startedAt: Date): number {
  return database
    .insert(practiceDrives)
    .values({ vehicleId, startedAt: startedAt.toISOString() })
    .returning({ id: practiceDrives.id })
    .get().id;
}

export function insertShift(database: AppDatabase, driveId: number, downshift: Downshift): void {
  const { timeMs, ...shift } = downshift;
  database.transaction((transaction) => {
    transaction
      .insert(practiceShifts)
      .values({ ...shift, driveId, recordedAt: new Date().toISOString() })
      .run();
    transaction
      .update(practiceDrives)
      .set({
        shiftCount: sql`${practiceDrives.shiftCount} + 1`,
        measuredCount: sql`${practiceDrives.measuredCount} + ${Number(isMeasured(shift))}`,
        matchedCount: sql`${practiceDrives.matchedCount} + ${Number(shift.result === 'matched')}`,
      })
      .where(eq(practiceDrives.id, driveId))
      .run();
  });
}

export function deleteDrive(database: AppDatabase, driveId: number): void {
  database.delete(practiceDrives).where(eq(practiceDrives.id, driveId)).run();
}

export function countDrives(database: AppDatabase, vehicleId: string): number {
  const row = database
    .select({ driveCount: count() })
    .from(practiceDrives)
    .where(eq(practiceDrives.vehicleId, vehicleId))
    .get();
  return row?.driveCount ?? 0;
}

/** Returns a vehicle's drives, newest first. */
export function selectDrives(database: AppDatabase, query: DrivePageQuery): PracticeDrive[] {
  const { vehicleId, limit, beforeDriveId, isMeasuredOnly } = query;
  return database
    .select()
    .from(practiceDrives)
    .where(
      and(
        eq(practiceDrives.vehicleId, vehicleId),
        beforeDriveId === undefined ? undefined : lt(practiceDrives.id, beforeDriveId),
        isMeasuredOnly ? gt(practiceDrives.measuredCount, 0) : undefined,
      ),
    )
    .orderBy(desc(practiceDrives.id))
    .limit(limit)
    .all();
}

export function selectDrive(database: AppDatabase, driveId: number): PracticeDrive | undefined {
  return database.select().from(practiceDrives).where(eq(practiceDrives.id, driveId)).get();
}

/** Returns a drive's shifts in order, without their traces. */
export function selectShifts(database: AppDatabase, driveId: number): PracticeShift[] {
  const { trace, ...columns } = getTableColumns(practiceShifts);
  return database
    .select(columns)
    .from(practiceShifts)
    .where(eq(practiceShifts.driveId, driveId))
    .orderBy(practiceShifts.id)
    .all();
}

export function selectTrace(database: AppDatabase, shiftId: number): readonly TracePoint[] {
  const row = database
    .select({ trace: practiceShifts.trace })
    .from(practiceShifts)
    .where(eq(practiceShifts.id, shiftId))
    .get();
  return row?.trace ?? [];
}
