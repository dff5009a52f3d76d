import { screen } from '@testing-library/react-native';

import { advanceTime, CONNECTION_TIME_MS, pressButton, renderApp } from '../support/render-app';
import { createLearnedVehicle } from '../support/vehicle-fixtures';

test('check 12: after a purchase, an offline relaunch still shows the unlocked elements', async () => {
  const app = await renderApp({
    url: '/upgrade',
    vehicles: [createLearnedVehicle()],
    hasAdapter: true,
    simulation: { car: { behaviour: 'fixed' } },
  });
  await advanceTime(1000);
  await pressButton(/^Buy/);
  await advanceTime(1000);

  app.simulation.purchase.outcome = 'unavailable';
  await app.relaunch();
  await advanceTime(1000);
  await pressButton('Drive');
  await advanceTime(CONNECTION_TIME_MS);

  expect(screen.getByLabelText(/^Shift lights/)).toBeVisible();
  expect(screen.getByLabelText('Revs too low')).toBeVisible();
  expect(screen.getByLabelText('G bar')).toBeVisible();
});
