import { advanceTime, CONNECTION_TIME_MS, pressButton, renderApp } from './render-app';
import type { TestOptions } from './test-dependencies';
import { createLearnedVehicle } from './vehicle-fixtures';

/** Opens Drive from Home and waits for the connection. The car holds 60 km/h in 3rd by default. */
export async function openDrive(options: TestOptions = {}) {
  const app = await renderApp({
    vehicles: [createLearnedVehicle()],
    hasAdapter: true,
    ...options,
    simulation: { car: { behaviour: 'fixed', speedKmh: 60, rpm: 3078 }, ...options.simulation },
  });
  await pressButton('Drive');
  await advanceTime(CONNECTION_TIME_MS);
  return app;
}
