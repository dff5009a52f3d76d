import { screen } from '@testing-library/react-native';

import { selectVehicles } from '../../../src/storage/vehicle-queries';
import { openLearningRoute } from '../../support/learning-screen';
import { advanceTime, pressButton } from '../../support/render-app';
import { createLearnedVehicle } from '../../support/vehicle-fixtures';

async function runDriveCycle(durationMs, options = {}) {
  const app = await openLearningRoute('/just-drive', options);
  await advanceTime(3000);
  app.simulation.car.behaviour = 'drive-cycle';
  await advanceTime(durationMs);
  return app;
}

/** One cruise shows a gear, but nothing shows its number. */
async function finishAfterCruise() {
  const app = await openLearningRoute('/just-drive', {
    vehicles: [createLearnedVehicle(Array(6).fill(null))],
  });
  await app.feedSignals(100, 3100, 12_000);
  await pressButton('Finish');
  return app;
}

test('a found gear fills in on the H-pattern', async () => {
  await runDriveCycle(9000);
  expect(screen.getByLabelText('1 of 3 gears have a ratio')).toBeOnTheScreen();
});

test('a found gear is saved at once', async () => {
  const app = await runDriveCycle(9000);
  expect(app.getStoredRatios()).toEqual([expect.closeTo(135, 0), null, null]);
});

test('each gear is announced', async () => {
  const { audioOutput } = await runDriveCycle(22_000);
  expect(audioOutput.speak.mock.calls.flat()).toEqual([
    'Drive as you usually do. Pull away in 1st, and accelerate for a few seconds in each gear.',
    'Found 1st gear.',
    'Found 2nd gear.',
    'Found 3rd gear. All gears found. The results open when you next stop.',
  ]);
});

test('with every gear found, the summary opens at the next stop', async () => {
  await runDriveCycle(45_000);
  expect(screen.getByText('3 of 3 gears learned')).toBeOnTheScreen();
});

test('the idle speed is stored with the ratios', async () => {
  const app = await runDriveCycle(9000);
  expect(selectVehicles(app.database)[0].idleRpm).toBe(810);
});

test('a skipped gear is filled, and the stored ones stay as they are', async () => {
  const app = await openLearningRoute('/just-drive', {
    vehicles: [createLearnedVehicle([135, null, 50])],
  });
  await app.feedSignals(40, 3168, 12_000);
  await app.feedSignals(60, 3078, 12_000);
  await pressButton('Finish');
  expect(app.getStoredRatios()).toEqual([135, 79.2, 50]);
});

test('an ambiguous gear cannot be numbered on the move', async () => {
  await finishAfterCruise();
  expect(screen.getByText('Stop the car to continue')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '5th' })).toBeNull();
});

test('an ambiguous gear is saved under the number chosen while stopped', async () => {
  const app = await finishAfterCruise();
  await app.feedSignals(0, 810, 1000);
  await pressButton('5th');
  expect(app.getStoredRatios()).toEqual([null, null, null, null, 31, null]);
});

test('choosing another number moves the stored ratio', async () => {
  const app = await finishAfterCruise();
  await app.feedSignals(0, 810, 1000);
  await pressButton('5th');
  await pressButton('4th');
  expect(app.getStoredRatios()).toEqual([null, null, null, 31, null, null]);
});

test('leaving with an unnumbered gear asks first', async () => {
  const app = await finishAfterCruise();
  app.systemUi.requestConfirmation.mockResolvedValue(false);
  await pressButton('Done');
  expect(screen.getByText('0 of 6 gears learned')).toBeOnTheScreen();
});

test('undoing the choice clears the stored ratio', async () => {
  const app = await finishAfterCruise();
  await app.feedSignals(0, 810, 1000);
  await pressButton('5th');
  await pressButton('Undo my choice');
  expect(app.getStoredRatios()).toEqual([null, null, null, null, null, null]);
});

test('switching the engine off leads to the choice for an ambiguous gear', async () => {
  const app = await finishAfterCruise();
  await pressButton('Keep driving');
  app.simulation.adapter.faults.ignitionOff = true;
  await advanceTime(40_000);
  expect(screen.getByRole('button', { name: '5th' })).toBeEnabled();
});

test('Keep driving continues with what was measured', async () => {
  await finishAfterCruise();
  await pressButton('Keep driving');
  expect(screen.getByText('1 gear without a number')).toBeOnTheScreen();
});
