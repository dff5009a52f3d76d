import { screen } from '@testing-library/react-native';

import { selectVehicles } from '../../../src/storage/vehicle-queries';
import { insertNewTyreMeasurement } from '../../support/ratio-measurement-fixture';
import {
  advanceTime,
  CONNECTION_TIME_MS,
  fillField,
  goBack,
  pressButton,
  renderApp,
} from '../../support/render-app';
import { createEnteredVehicle } from '../../support/vehicle-fixtures';

function openHomeWithOffer() {
  return renderApp({ vehicles: [createEnteredVehicle()], insertRows: insertNewTyreMeasurement });
}

/** Cruises at 60 km/h in 3rd, whose stored ratio gives 3078 rpm, then stops. */
async function driveInThird(rpm) {
  const app = await renderApp({
    url: '/drive',
    vehicles: [createEnteredVehicle()],
    hasAdapter: true,
    simulation: { car: { behaviour: 'fixed', speedKmh: 60, rpm } },
  });
  await advanceTime(CONNECTION_TIME_MS + 21_000);
  app.simulation.car.behaviour = 'parked';
  await advanceTime(1000);
  await goBack();
  return app;
}

test('a drive that measures a gear 3 % off makes Home offer the correction', async () => {
  await driveInThird(3170);
  expect(screen.getByText(/3\.0\s% higher in 3rd/)).toBeOnTheScreen();
});

test('a drive that measures a gear 1 % off offers nothing', async () => {
  await driveInThird(3109);
  expect(screen.queryByRole('button', { name: 'Correct' })).toBeNull();
});

test('a measurement alone changes no ratio', async () => {
  const app = await driveInThird(3170);
  expect(selectVehicles(app.database)[0].gears[2].rpmPerKmh).toBeCloseTo(51.3);
});

test('accepting changes the tyre circumference as the card says', async () => {
  const app = await openHomeWithOffer();
  expect(screen.getByText(/from 1900 to 1845 mm/)).toBeOnTheScreen();
  await pressButton('Correct');
  expect(selectVehicles(app.database)[0].tyreCircumferenceMm).toBe(1845);
});

test('accepting removes the offer', async () => {
  await openHomeWithOffer();
  await pressButton('Correct');
  expect(screen.queryByText('New tyres?')).toBeNull();
});

test('an accepted correction survives editing and saving the entered vehicle', async () => {
  const app = await openHomeWithOffer();
  await pressButton('Correct');
  await app.relaunch(`/vehicle-setup?vehicleId=${app.vehicleIds[0]}`);
  await fillField('Name', 'Track car');
  await pressButton('Save');
  const [{ name, gears }] = selectVehicles(app.database);
  expect([name, gears[2].rpmPerKmh]).toEqual(['Track car', expect.closeTo(52.83)]);
});

test('a dismissed offer stays away after a relaunch', async () => {
  const app = await openHomeWithOffer();
  await pressButton('Dismiss');
  await app.relaunch();
  expect(screen.queryByText('New tyres?')).toBeNull();
});
