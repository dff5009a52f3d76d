import { MAX_GEAR_COUNT } from './vehicle';

export const MAX_NAME_LENGTH = 40;

/** Inclusive ranges, wide enough for any road car and narrow enough to catch a wrong unit. */
export const VEHICLE_LIMITS = {
  gearCount: { min: 1, max: MAX_GEAR_COUNT },
  transmissionRatio: { min: 0.3, max: 8 },
  finalDrive: { min: 1.5, max: 8 },
  tyreCircumferenceMm: { min: 1200, max: 3500 },
  rpmPerKmh: { min: 8, max: 400 },
  rpmPerMph: { min: 13, max: 640 },
  windowPct: { min: 1, max: 20 },
  idleRpm: { min: 400, max: 2500 },
  redlineRpm: { min: 3000, max: 12000 },
} as const;
