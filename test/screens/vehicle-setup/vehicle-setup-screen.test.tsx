import { fireEvent, screen } from '@testing-library/react-native';

import { selectVehicles } from '../../../src/storage/vehicle-queries';
import { fillField, goBack, pressButton, renderApp } from '../../support/render-app';
import { createEnteredVehicle, createLearnedVehicle } from '../../support/vehicle-fixtures';

const getSetupUrl = (vehicleId: string) => `/vehicle-setup?vehicleId=${vehicleId}`;

test('the first saved vehicle becomes active', async () => {
  await renderApp({ url: '/vehicle-setup' });

  await pressButton('Save');

  expect(screen.getByText('Active vehicle')).toBeVisible();
});

test('a double tap on Save stores one vehicle', async () => {
  const { database } = await renderApp({ url: '/vehicle-setup' });

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await pressButton('Save');

  expect(selectVehicles(database)).toHaveLength(1);
});

test('a tyre size fills in the circumference', async () => {
  await renderApp({ url: '/vehicle-setup' });
  await pressButton('Work it out from tyre size');

  await fillField('Tyre size', '205/45R17');

  expect(screen.getByLabelText('Tyre circumference')).toHaveDisplayValue('1880');
});

test('the Diesel preset sets the redline to 4500', async () => {
  await renderApp({ url: '/vehicle-setup' });

  await pressButton('Diesel');

  expect(screen.getByLabelText('Redline')).toHaveDisplayValue('4500');
});

test('correcting one gear clears the order error at its neighbour', async () => {
  await renderApp({ url: getSetupUrl, vehicles: [createEnteredVehicle()] });
  await fillField('2nd gear ratio', '1.2');
  expect(screen.getByText(/out of order/)).toBeVisible();

  await fillField('2nd gear ratio', '2.1');

  expect(screen.queryByText(/out of order/)).toBeNull();
});

test('lowering and raising the gear count keeps the typed ratios', async () => {
  await renderApp({ url: getSetupUrl, vehicles: [createEnteredVehicle()] });

  await fillField('Gears', '4');
  await fillField('Gears', '6');

  expect(screen.getByLabelText('6th gear ratio')).toHaveDisplayValue('0.689');
});

test('declining to discard unsaved edits keeps the form open', async () => {
  const { systemUi } = await renderApp({ url: '/vehicle-setup' });
  systemUi.requestConfirmation.mockResolvedValue(false);
  await fillField('Name', 'Civic');

  await goBack();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Civic');
});

test('agreeing to discard unsaved edits leaves the form', async () => {
  await renderApp({ url: '/vehicle-setup' });
  await fillField('Name', 'Civic');

  await goBack();

  expect(screen.getByText('No vehicle set up')).toBeVisible();
});

test('saving edits leaves without a confirmation', async () => {
  const { systemUi } = await renderApp({ url: '/vehicle-setup' });
  await fillField('Name', 'Civic');

  await pressButton('Save');

  expect(systemUi.requestConfirmation).not.toHaveBeenCalled();
});

test('a failed write is reported and keeps the typed text', async () => {
  const { database } = await renderApp({ url: '/vehicle-setup' });
  await fillField('Name', 'Civic');
  database.run('PRAGMA query_only = ON');

  await pressButton('Save');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Civic');
});

test('switching to Entered keeps the learned ratios unless the user consents', async () => {
  const { database, systemUi } = await renderApp({
    url: getSetupUrl,
    vehicles: [createLearnedVehicle()],
  });
  systemUi.requestConfirmation.mockResolvedValue(false);

  await pressButton('Entered');
  await pressButton('Save');

  expect(selectVehicles(database)[0].gears[0].rpmPerKmh).toBe(135);
});

test('with mph selected, the preview is in mph', async () => {
  await renderApp({
    url: getSetupUrl,
    vehicles: [createLearnedVehicle()],
    settings: { speedUnit: 'mph' },
  });

  expect(screen.getByText('3rd · 82.6 rpm per mph · 3,300 rpm at 40 mph')).toBeVisible();
});

test('switching to Learned carries the entered ratios over', async () => {
  await renderApp({ url: getSetupUrl, vehicles: [createEnteredVehicle()] });
  await fillField('Final drive', '3.9');

  await pressButton('Learned');

  expect(screen.getByLabelText('3rd gear learned ratio')).toHaveDisplayValue('46.53');
});
