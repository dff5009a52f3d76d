import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/render-app';

test('check 1: after the notice on a fresh install, Home prompts for a vehicle and offers only Demo', async () => {
  await renderApp({ settings: { safetyAccepted: false } });

  await pressButton('I understand');

  expect(screen.getByText('No vehicle set up')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add your first vehicle' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Drive' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Demo' })).toBeEnabled();
});
