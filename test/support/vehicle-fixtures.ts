import { computeRpmPerKmh } from '../../src/domain/vehicle/gear-ratio';
import type { VehicleValues } from '../../src/domain/vehicle/vehicle';

/** The default ratios are the simulated car's own. A null ratio is a gear not yet learned. */
export function createLearnedVehicle(
  rpmPerKmh: (number | null)[] = [135, 79.2, 51.3, 39, 31, 26],
  overrides: Partial<VehicleValues> = {},
): VehicleValues {
  return {
    name: 'MX-5 ND',
    method: 'learned',
    gearCount: rpmPerKmh.length,
    finalDrive: null,
    secondFinalDrive: null,
    secondFinalDriveFromGear: null,
    tyreCircumferenceMm: null,
    idleRpm: null,
    redlineRpm: 6500,
    gears: rpmPerKmh.map((ratio, index) => ({
      gear: index + 1,
      transmissionRatio: null,
      rpmPerKmh: ratio,
      windowPct: 6,
      learnedAt: null,
    })),
    ...overrides,
  };
}

/** 2nd gear gives 79.2 and 3rd gives 51.3 rpm per km/h. */
export function createEnteredVehicle(overrides: Partial<VehicleValues> = {}): VehicleValues {
  const profile = createLearnedVehicle([], {
    name: 'GT86',
    method: 'entered',
    gearCount: 6,
    finalDrive: 4.3,
    tyreCircumferenceMm: 1900,
    ...overrides,
  });
  const gears = [3.58, 2.1, 1.36, 1.034, 0.822, 0.689].map((transmissionRatio, index) => ({
    gear: index + 1,
    transmissionRatio,
    rpmPerKmh: computeRpmPerKmh(profile, index + 1, transmissionRatio),
    windowPct: 6,
    learnedAt: null,
  }));
  return { ...profile, gears };
}
