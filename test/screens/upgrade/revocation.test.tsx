import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  CONNECTION_TIME_MS,
  goBack,
  pressButton,
  renderApp,
} from '../../support/render-app';
import { createLearnedVehicle } from '../../support/vehicle-fixtures';

/** Starts Drive before the launch's refresh has returned the revocation. */
async function driveThroughRevocation() {
  await renderApp({
    vehicles: [createLearnedVehicle()],
    hasAdapter: true,
    isUnlocked: true,
    simulation: { purchase: { outcome: 'revoked' } },
  });
  await pressButton('Drive');
  await advanceTime(CONNECTION_TIME_MS);
}

test('a revocation during a drive leaves the instruments in place', async () => {
  await driveThroughRevocation();

  expect(screen.getByLabelText(/^Shift lights/)).toBeVisible();
});

test('a revocation during a drive locks once the drive has ended', async () => {
  await driveThroughRevocation();

  await goBack();
  await pressButton('Upgrade');

  expect(screen.getByText('Purchase refunded')).toBeVisible();
});
