import { getRatioTable } from '../../src/domain/learning/ratio-table';
import { selectVehicles } from '../../src/storage/vehicle-queries';
import { advanceTime, CONNECTION_TIME_MS, renderApp } from './render-app';
import type { TestOptions } from './test-dependencies';
import { createLearnedVehicle } from './vehicle-fixtures';

/** Opens a learning route for a parked three-speed car without ratios, and waits until connected. */
export async function openLearningRoute(
  path: '/learning' | '/just-drive',
  options: TestOptions = {},
) {
  const app = await renderApp({
    url: (vehicleId) => `${path}?vehicleId=${vehicleId}`,
    vehicles: [createLearnedVehicle([null, null, null])],
    hasAdapter: true,
    ...options,
  });
  await advanceTime(CONNECTION_TIME_MS);

  async function feedSignals(speedKmh: number, rpm: number, durationMs: number) {
    Object.assign(app.simulation.car, { behaviour: 'fixed', speedKmh, rpm });
    await advanceTime(durationMs);
  }

  return {
    ...app,
    feedSignals,
    async learnFirstGear() {
      await feedSignals(0, 810, 3500);
      await feedSignals(16, 2160, 11_000);
    },
    getStoredRatios: () => getRatioTable(selectVehicles(app.database)[0]),
    setReadOnly: (isReadOnly: boolean) => app.database.run(`PRAGMA query_only = ${isReadOnly}`),
  };
}
