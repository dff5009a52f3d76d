import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  CONNECTION_TIME_MS,
  goBack,
  pressButton,
  renderApp,
} from '../support/render-app';
import { createLearnedVehicle } from '../support/vehicle-fixtures';

test('check 11: with rev-match switched off, a downshift shows the gear and no bar', async () => {
  const { simulation } = await renderApp({
    isUnlocked: true,
    hasAdapter: true,
    vehicles: [createLearnedVehicle()],
    simulation: { car: { behaviour: 'fixed', speedKmh: 60, rpm: 2340 } },
  });
  await pressButton('Settings');
  fireEvent(screen.getByLabelText('Show the indicator'), 'valueChange', false);
  await goBack();
  await pressButton('Drive');
  await advanceTime(CONNECTION_TIME_MS);
  expect(screen.getByLabelText('Gear 4')).toBeVisible();

  simulation.car.rpm = 3078;
  await advanceTime(1000);

  expect(screen.getByLabelText('Gear 3')).toBeVisible();
  expect(screen.queryByLabelText(/^Revs/)).toBeNull();
});
