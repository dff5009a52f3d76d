import { screen } from '@testing-library/react-native';

import { createAdapterSettings } from '../../../dev/adapter/adapter-settings';
import { createFakeBleCentral } from '../../../dev/adapter/fake-ble-central';
import { pressButton, renderApp } from '../../support/render-app';
import { createLearnedVehicle } from '../../support/vehicle-fixtures';

test.each(['/settings', '/demo', '/unknown'])(
  'a link to %s opens the safety notice at first launch',
  async (url) => {
    await renderApp({ url, settings: { safetyAccepted: false } });

    expect(screen.getByRole('button', { name: 'I understand' })).toBeVisible();
  },
);

test('the accepted notice does not return at the next launch', async () => {
  const { relaunch } = await renderApp({ settings: { safetyAccepted: false } });
  await pressButton('I understand');

  await relaunch();

  expect(screen.getByText('No vehicle set up')).toBeVisible();
});

test('retrying after a database failure opens the stored data', async () => {
  const { simulation } = await renderApp({
    vehicles: [createLearnedVehicle()],
    simulation: { database: { failsToOpen: true } },
  });
  expect(screen.getByText('Can’t open your saved data')).toBeVisible();

  simulation.database.failsToOpen = false;
  await pressButton('Try again');

  expect(screen.getByText('MX-5 ND')).toBeVisible();
});

test('an unknown route leads back to Home', async () => {
  await renderApp({ url: '/unknown' });

  await pressButton('Go to Home');

  expect(screen.getByText('No vehicle set up')).toBeVisible();
});

test('neither launch nor Demo asks for Bluetooth permission', async () => {
  const bleCentral = createFakeBleCentral(createAdapterSettings(), () => null);
  const requestAvailability = jest.spyOn(bleCentral, 'requestAvailability');
  const checkAvailability = jest.spyOn(bleCentral, 'checkAvailability');
  await renderApp({ hasAdapter: true, dependencies: { bleCentral } });

  await pressButton('Demo');

  expect(requestAvailability).not.toHaveBeenCalled();
  expect(checkAvailability).not.toHaveBeenCalled();
});
