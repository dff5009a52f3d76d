import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/render-app';

test('check 8: with Bluetooth permission denied, Connect explains and opens system settings', async () => {
  const { systemUi } = await renderApp({
    simulation: { adapter: { availability: 'permission-denied' } },
  });

  await pressButton('Adapter connection');
  await pressButton('Open settings');

  expect(screen.getByText('Allow Bluetooth')).toBeVisible();
  expect(systemUi.openSystemSettings).toHaveBeenCalledWith('app');
});
