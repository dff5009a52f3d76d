import { screen } from '@testing-library/react-native';

import { selectVehicles } from '../../src/storage/vehicle-queries';
import { fillField, pressButton, renderApp } from '../support/render-app';

test('check 3: a gear count of 9 shows an error and saves nothing', async () => {
  const { database } = await renderApp({ url: '/vehicle-setup' });
  await fillField('Gears', '9');

  await pressButton('Save');

  expect(screen.getByText('The number of gears must be between 1 and 8.')).toBeVisible();
  expect(selectVehicles(database)).toEqual([]);
});
