import { screen } from '@testing-library/react-native';

import { openDrive } from '../support/open-drive';
import { advanceTime } from '../support/render-app';

test('check 7: a silent adapter gives Reconnecting and a dash in 3 s, and a failure 30 s later', async () => {
  const { simulation } = await openDrive();
  expect(screen.getByLabelText('Gear 3')).toBeVisible();

  simulation.adapter.faults.silent = true;
  await advanceTime(3300);
  expect(screen.getByText('Reconnecting')).toBeVisible();
  expect(screen.getByLabelText('No gear')).toBeVisible();

  await advanceTime(30_000);
  expect(screen.getByText('Adapter not responding')).toBeVisible();
});
