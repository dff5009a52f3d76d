import { range } from 'd3-array';

import {
  DEFAULT_WINDOW_PCT,
  MAX_GEAR_COUNT,
  REDLINE_PRESETS_RPM,
  type SetupMethod,
  type Vehicle,
} from '../vehicle';

export const DEFAULT_GEAR_COUNT = 6;
const DEFAULT_NAME = 'My car';

/** The setup form holds text exactly as typed, so an error loses nothing. */
export interface VehicleForm {
  name: string;
  method: SetupMethod;
  gearCount: string;
  /** Always eight rows, so that lowering the gear count and raising it again keeps the text. */
  gears: { transmissionRatio: string; rpmPerKmh: string; windowPct: string }[];
  finalDrive: string;
  secondFinalDrive: string;
  secondFinalDriveFromGear: string;
  tyreCircumferenceMm: string;
  idleRpm: string;
  redlineRpm: string;
}

/** Returns the form of `vehicle`, or of a new vehicle with a name that `vehicles` do not use. */
export function createVehicleForm(
  vehicle: Vehicle | undefined,
  vehicles: readonly Vehicle[],
): VehicleForm {
  return {
    name: vehicle?.name ?? findUnusedName(vehicles),
    method: vehicle?.method ?? 'entered',
    gearCount: formatField(vehicle?.gearCount ?? DEFAULT_GEAR_COUNT),
    gears: range(MAX_GEAR_COUNT).map((index) => ({
      transmissionRatio: formatField(vehicle?.gears[index]?.transmissionRatio),
      rpmPerKmh: formatRpmPerKmh(vehicle?.gears[index]?.rpmPerKmh),
      windowPct: formatField(vehicle?.gears[index]?.windowPct ?? DEFAULT_WINDOW_PCT),
    })),
    finalDrive: formatField(vehicle?.finalDrive),
    secondFinalDrive: formatField(vehicle?.secondFinalDrive),
    secondFinalDriveFromGear: formatField(vehicle?.secondFinalDriveFromGear),
    tyreCircumferenceMm: formatField(vehicle?.tyreCircumferenceMm),
    idleRpm: formatField(vehicle?.idleRpm),
    redlineRpm: formatField(vehicle?.redlineRpm ?? REDLINE_PRESETS_RPM.petrol),
  };
}

export function formatRpmPerKmh(rpmPerKmh: number | null | undefined): string {
  return formatField(rpmPerKmh && Number(rpmPerKmh.toFixed(2)));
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
