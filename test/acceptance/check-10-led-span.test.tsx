import { screen } from '@testing-library/react-native';

import { selectSettings } from '../../src/storage/settings-queries';
import { fillField, pressButton, renderApp } from '../support/render-app';

test('check 10: an LED range from 5000 to 5500 is rejected', async () => {
  const { database } = await renderApp();
  await pressButton('Settings');

  await fillField('Start RPM', '5000');
  await fillField('Full-scale RPM', '5500');

  expect(
    screen.getByText('Not saved. Full scale must be at least 1,000 rpm above the start.'),
  ).toBeVisible();
  expect(selectSettings(database).ledFullRpm).toBe(6500);
});
