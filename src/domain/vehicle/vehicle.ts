export const MAX_GEAR_COUNT = 8;
export const DEFAULT_WINDOW_PCT = 6;
export const REDLINE_PRESETS_RPM = { petrol: 6500, diesel: 4500 } as const;

export const SETUP_METHODS = ['learned', 'entered'] as const;
export type SetupMethod = (typeof SETUP_METHODS)[number];

export interface VehicleProfile {
  id: string;
  name: string;
  method: SetupMethod;
  gearCount: number;
  finalDrive: number | null;
  /** Replaces `finalDrive` for gear `secondFinalDriveFromGear` and above. */
  secondFinalDrive: number | null;
  secondFinalDriveFromGear: number | null;
  tyreCircumferenceMm: number | null;
  idleRpm: number | null;
  redlineRpm: number;
  isActive: boolean;
  createdAt: string;
  updatedAt: string;
}

export interface GearEntry {
  id: string;
  profileId: string;
  gear: number;
  transmissionRatio: number | null;
  rpmPerKmh: number | null;
  windowPct: number;
  learnedAt: string | null;
}

/** A profile with one entry for each gear from 1 to `gearCount`, in gear order. */
export interface Vehicle extends VehicleProfile {
  gears: readonly GearEntry[];
}

export type ProfileValues = Omit<VehicleProfile, 'id' | 'isActive' | 'createdAt' | 'updatedAt'>;
export type GearValues = Omit<GearEntry, 'id' | 'profileId'>;

/** The editable part of a vehicle. */
export interface VehicleValues extends ProfileValues {
  gears: readonly GearValues[];
}

/** A gear whose ratio is known. */
export interface GearRatio {
  gear: number;
  rpmPerKmh: number;
  windowPct: number;
}

export function hasGearRatio(vehicle: Vehicle): boolean {
  return getGearRatios(vehicle).length > 0;
}

/** Returns the gears that have a ratio, in gear order. */
export function getGearRatios(vehicle: Pick<VehicleValues, 'gears'>): GearRatio[] {
  return vehicle.gears.flatMap(({ gear, rpmPerKmh, windowPct }) =>
    rpmPerKmh === null ? [] : [{ gear, rpmPerKmh, windowPct }],
  );
}
