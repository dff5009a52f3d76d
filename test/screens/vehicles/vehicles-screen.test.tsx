import { screen } from '@testing-library/react-native';

import { goBack, pressButton, renderApp } from '../../support/render-app';
import { createEnteredVehicle, createLearnedVehicle } from '../../support/vehicle-fixtures';

const vehicles = [createLearnedVehicle(), createEnteredVehicle()];

test('the list shows the setup method of each vehicle', async () => {
  await renderApp({ url: '/vehicles', vehicles });

  expect(screen.getByText('6 gears · Learned')).toBeVisible();
  expect(screen.getByText('6 gears · Entered')).toBeVisible();
});

test('setting a vehicle active moves the mark', async () => {
  await renderApp({ url: '/vehicles', vehicles });

  await pressButton('Set GT86 active');

  expect(screen.getByLabelText('Set GT86 active')).toBeChecked();
  expect(screen.getByLabelText('Set MX-5 ND active')).not.toBeChecked();
});

test('declining the confirmation deletes nothing', async () => {
  const { systemUi } = await renderApp({ url: '/vehicles', vehicles });
  systemUi.requestConfirmation.mockResolvedValue(false);

  await pressButton('Delete GT86');

  expect(screen.getByText('GT86')).toBeVisible();
});

test('the confirmation says that the practice history is deleted too', async () => {
  const { systemUi } = await renderApp({ url: '/vehicles', vehicles, isUnlocked: true });

  await pressButton('Delete GT86');

  expect(systemUi.requestConfirmation.mock.calls[0][0].message).toContain('practice history');
});

test('deleting the active vehicle disables Drive until another is chosen', async () => {
  await renderApp({ url: '/vehicles', vehicles });

  await pressButton('Delete MX-5 ND');
  await goBack();

  expect(screen.getByText('No active vehicle')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Drive' })).toBeDisabled();
});

test('a vehicle with no ratio disables Drive', async () => {
  await renderApp({ vehicles: [createLearnedVehicle([null, null])] });

  expect(screen.getByRole('button', { name: 'Drive' })).toBeDisabled();
});
