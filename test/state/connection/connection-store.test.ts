import { isSpeedLocked } from '../../../src/state/connection/connection-state';
import { createAppState } from '../../../src/state/create-app-state';
import { createTestDependencies } from '../../support/test-dependencies';

/** Connects to a car at 60 km/h, with no screen requesting polling. */
async function connectToMovingCar() {
  const app = await createTestDependencies({
    hasAdapter: true,
    simulation: { car: { behaviour: 'fixed' } },
  });
  jest.useFakeTimers();
  const { connection } = await createAppState(app.dependencies);
  await connection.connectToLastAdapter();
  await jest.advanceTimersByTimeAsync(14_000);

  async function countSamples() {
    const listener = jest.fn();
    connection.subscribeToSamples(listener);
    await jest.advanceTimersByTimeAsync(1000);
    return listener.mock.calls.length;
  }

  return { ...app, connection, countSamples };
}

afterEach(() => jest.useRealTimers());

test('a moving car is polled with no screen asking', async () => {
  const { countSamples } = await connectToMovingCar();

  expect(await countSamples()).toBeGreaterThan(10);
});

test('polling stops once the car has stopped', async () => {
  const { simulation, countSamples } = await connectToMovingCar();

  simulation.car.behaviour = 'parked';
  await jest.advanceTimersByTimeAsync(1000);

  expect(await countSamples()).toBe(0);
});

test('a stopped car is polled again when a screen asks', async () => {
  const { connection, simulation, countSamples } = await connectToMovingCar();
  simulation.car.behaviour = 'parked';
  await jest.advanceTimersByTimeAsync(1000);

  connection.requestPolling();

  expect(await countSamples()).toBeGreaterThan(10);
});

test.each([
  [10_000, 'reconnecting', true],
  [34_000, 'failed', false],
])(
  'after %i ms of silence the phase is %s, and the speed lock holds: %s',
  async (silenceMs, expectedPhase, isLocked) => {
    const { connection, simulation } = await connectToMovingCar();

    simulation.adapter.faults.silent = true;
    await jest.advanceTimersByTimeAsync(silenceMs);

    expect(connection.state.status.phase).toBe(expectedPhase);
    expect(isSpeedLocked(connection.state)).toBe(isLocked);
  },
);

test('a first connection survives a system dialog that backgrounds the app', async () => {
  const { dependencies, setForeground } = await createTestDependencies({ hasAdapter: true });
  jest.useFakeTimers();
  const { connection } = await createAppState(dependencies);
  await connection.connectToLastAdapter();

  setForeground(false);
  await jest.advanceTimersByTimeAsync(14_000);

  expect(connection.state.status.phase).toBe('ready');
});
