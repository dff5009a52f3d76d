import { range } from 'd3-array';

import { convertSpeed } from '../../format/speed-unit';
import type { SpeedUnit } from '../../settings/settings';
import {
  DEFAULT_WINDOW_PCT,
  MAX_GEAR_COUNT,
  REDLINE_PRESETS_RPM,
  type SetupMethod,
  type Vehicle,
} from '../vehicle';

export const DEFAULT_GEAR_COUNT = 6;
const DEFAULT_NAME = 'My car';

export interface GearTexts {
  transmissionRatio: string;
  /** In rpm per unit of the form's `speedUnit`. */
  learnedRatio: string;
  windowPct: string;
}

/** The setup form holds text exactly as typed, so an error loses nothing. */
export interface VehicleForm {
  name: string;
  method: SetupMethod;
  speedUnit: SpeedUnit;
  gearCount: string;
  /** Always eight rows, so that lowering the gear count and raising it again keeps the text. */
  gears: GearTexts[];
  finalDrive: string;
  secondFinalDrive: string;
  secondFinalDriveFromGear: string;
  tyreCircumferenceMm: string;
  /** Only fills in the circumference, and is not stored. */
  tyreSize: string;
  idleRpm: string;
  redlineRpm: string;
}

/** Returns the form of `vehicle`, or of a new vehicle with a name that `vehicles` do not use. */
export function createVehicleForm(
  vehicle: Vehicle | undefined,
  vehicles: readonly Vehicle[],
  speedUnit: SpeedUnit,
): VehicleForm {
  return {
    name: vehicle?.name ?? findUnusedName(vehicles),
    method: vehicle?.method ?? 'entered',
    speedUnit,
    gearCount: formatField(vehicle?.gearCount ?? DEFAULT_GEAR_COUNT),
    gears: range(MAX_GEAR_COUNT).map((index) => ({
      transmissionRatio: formatField(vehicle?.gears[index]?.transmissionRatio),
      learnedRatio: formatLearnedRatio(vehicle?.gears[index]?.rpmPerKmh ?? null, speedUnit),
      windowPct: formatField(vehicle?.gears[index]?.windowPct ?? DEFAULT_WINDOW_PCT),
    })),
    finalDrive: formatField(vehicle?.finalDrive),
    secondFinalDrive: formatField(vehicle?.secondFinalDrive),
    secondFinalDriveFromGear: formatField(vehicle?.secondFinalDriveFromGear),
    tyreCircumferenceMm: formatField(vehicle?.tyreCircumferenceMm),
    tyreSize: '',
    idleRpm: formatField(vehicle?.idleRpm),
    redlineRpm: formatField(vehicle?.redlineRpm ?? REDLINE_PRESETS_RPM.petrol),
  };
}

export function formatLearnedRatio(rpmPerKmh: number | null, speedUnit: SpeedUnit): string {
  if (rpmPerKmh === null) return '';
  return String(Number((rpmPerKmh / convertSpeed(1, speedUnit)).toFixed(2)));
}

function formatField(value: number | null | undefined): string {
  return String(value ?? '');
}

function findUnusedName(vehicles: readonly Vehicle[]): string {
  const usedNames = new Set(vehicles.map(({ name }) => name));
  let name = DEFAULT_NAME;
  for (let suffix = 2; usedNames.has(name); suffix += 1) name = `${DEFAULT_NAME} ${suffix}`;
  return name;
}
