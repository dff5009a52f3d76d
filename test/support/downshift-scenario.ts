import { createSimulatedDownshift } from '../../dev/vehicle/drivetrain/simulated-downshift';
import type { VehicleModel } from '../../dev/vehicle/vehicle-model';
import { openDrive } from './open-drive';
import { advanceTime } from './render-app';
import { createDriveConfig } from './synthetic-drive';
import type { TestOptions } from './test-dependencies';

/** Opens Drive and performs one simulated downshift from 3rd to 2nd, with this result. */
export async function driveThroughDownshift(
  result: Parameters<typeof createSimulatedDownshift>[1],
  options: TestOptions,
) {
  const config = createDriveConfig();
  const shift = createSimulatedDownshift(
    { ...config, gearRatios: config.gearRatios.slice(0, 3) },
    result,
    1,
  );
  let vehicleModel: VehicleModel = () => shift.vehicleModel(0);
  const app = await openDrive({ ...options, vehicleModel: (timeMs) => vehicleModel(timeMs) });

  const startMs = performance.now();
  vehicleModel = (timeMs) => shift.vehicleModel(timeMs - startMs);
  await advanceTime(shift.durationMs);

  async function stopCar() {
    vehicleModel = () => ({ rpm: 800, speedKmh: 0, throttlePct: 0 });
    await advanceTime(3000);
  }

  return { ...app, stopCar };
}
