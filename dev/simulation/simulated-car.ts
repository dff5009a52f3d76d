import { createDriveCycle } from '../../src/domain/demo/drive-cycle';
import { getGearRatios, REDLINE_PRESETS_RPM, type Vehicle } from '../../src/domain/vehicle/vehicle';
import { createLearningDriver } from '../vehicle/learning-driver';
import type { VehicleModel } from '../vehicle/vehicle-model';
import type { CarSettings } from './simulation-settings';

/** The gearbox of a car whose ratios the app has yet to learn. */
const DEFAULT_RPM_PER_KMH = [135, 79.2, 51.3, 39, 31, 26, 22, 19];
const DEFAULT_GEAR_COUNT = 6;
const DEFAULT_IDLE_RPM = 810;
const VEHICLE_CHECK_INTERVAL_MS = 1000;
/** A freshly learned ratio differs a little from the car's own, which must not restart the drive. */
const MIN_RATIO_CHANGE = 0.02;

/** A car that behaves as `settings` say, with the ratios of the app's active vehicle. */
export function createSimulatedCar(
  settings: CarSettings,
  getActiveVehicle: () => Vehicle | undefined,
): VehicleModel {
  let drive: {
    behaviour: string;
    rpmPerKmh: number[];
    startMs: number;
    model: VehicleModel;
  } | null = null;
  let nextCheckMs = -Infinity;

  return (timeMs) => {
    if (drive?.behaviour !== settings.behaviour || timeMs >= nextCheckMs) {
      nextCheckMs = timeMs + VEHICLE_CHECK_INTERVAL_MS;
      const vehicle = getActiveVehicle();
      const rpmPerKmh = getCarRatios(vehicle);
      if (
        drive?.behaviour !== settings.behaviour ||
        haveRatiosChanged(drive.rpmPerKmh, rpmPerKmh)
      ) {
        const model = createBehaviourModel(settings, rpmPerKmh, vehicle);
        drive = { behaviour: settings.behaviour, rpmPerKmh, startMs: timeMs, model };
      }
    }
    return drive.model(timeMs - drive.startMs);
  };
}

function getCarRatios(vehicle: Vehicle | undefined): number[] {
  const defaults = DEFAULT_RPM_PER_KMH.slice(0, vehicle?.gearCount ?? DEFAULT_GEAR_COUNT);
  if (vehicle?.method === 'entered' && getGearRatios(vehicle).length > 0) {
    return getGearRatios(vehicle).map(({ rpmPerKmh }) => rpmPerKmh);
  }
  return defaults.map((ratio, index) => vehicle?.gears[index]?.rpmPerKmh ?? ratio);
}

function haveRatiosChanged(previous: number[], next: number[]): boolean {
  return (
    previous.length !== next.length ||
    next.some((ratio, index) => Math.abs((previous[index] ?? 0) / ratio - 1) > MIN_RATIO_CHANGE)
  );
}

function createBehaviourModel(
  settings: CarSettings,
  rpmPerKmh: number[],
  vehicle: Vehicle | undefined,
): VehicleModel {
  const idleRpm = vehicle?.idleRpm ?? DEFAULT_IDLE_RPM;
  const shiftRpm = vehicle?.redlineRpm ?? REDLINE_PRESETS_RPM.petrol;
  switch (settings.behaviour) {
    case 'drive-cycle':
      return createDriveCycle({ rpmPerKmh, idleRpm, shiftRpm, blipErrorsRpm: [0, -450, 60, 450] });
    case 'learning-drive':
      return createLearningDriver({ rpmPerKmh, idleRpm });
    case 'parked':
      return () => ({ rpm: idleRpm, speedKmh: 0, throttlePct: 13 });
    case 'fixed':
      return () => settings;
  }
}
