import { and, eq, gt, sql } from 'drizzle-orm';

import type { Vehicle, VehicleValues } from '../domain/vehicle/vehicle';
import type { AppDatabase } from './database';
import { gearEntries, vehicleProfiles } from './schema/vehicle-tables';

/** Returns every vehicle, oldest first. */
export function selectVehicles(database: AppDatabase): Vehicle[] {
  const profiles = database.select().from(vehicleProfiles).orderBy(vehicleProfiles.createdAt).all();
  const entries = database.select().from(gearEntries).orderBy(gearEntries.gear).all();
  return profiles.map((profile) => ({
    ...profile,
    gears: entries.filter((entry) => entry.profileId === profile.id),
  }));
}

/** Returns the new vehicle's id. The first vehicle becomes active. */
export function insertVehicle(database: AppDatabase, values: VehicleValues): string {
  const { gears, ...profile } = values;
  const now = new Date().toISOString();
  return database.transaction((transaction) => {
    const isActive = transaction.select().from(vehicleProfiles).get() === undefined;
    const { id } = transaction
      .insert(vehicleProfiles)
      .values({ ...profile, isActive, createdAt: now, updatedAt: now })
      .returning({ id: vehicleProfiles.id })
      .get();
    replaceGearEntries(transaction, id, values);
    return id;
  });
}

export function updateVehicle(database: AppDatabase, id: string, values: VehicleValues): void {
  const { gears, ...profile } = values;
  database.transaction((transaction) => {
    transaction
      .update(vehicleProfiles)
      .set({ ...profile, updatedAt: new Date().toISOString() })
      .where(eq(vehicleProfiles.id, id))
      .run();
    replaceGearEntries(transaction, id, values);
  });
}

export function setActiveVehicle(database: AppDatabase, id: string): void {
  database
    .update(vehicleProfiles)
    .set({ isActive: sql`${vehicleProfiles.id} = ${id}` })
    .run();
}

/** Foreign keys delete the vehicle's gears and practice history with it. */
export function deleteVehicle(database: AppDatabase, id: string): void {
  database.delete(vehicleProfiles).where(eq(vehicleProfiles.id, id)).run();
}

function replaceGearEntries(database: AppDatabase, profileId: string, values: VehicleValues): void {
  database
    .delete(gearEntries)
    .where(and(eq(gearEntries.profileId, profileId), gt(gearEntries.gear, values.gearCount)))
    .run();
  for (const entry of values.gears) {
    database
      .insert(gearEntries)
      .values({ ...entry, profileId })
      .onConflictDoUpdate({ target: [gearEntries.profileId, gearEntries.gear], set: entry })
      .run();
  }
}
