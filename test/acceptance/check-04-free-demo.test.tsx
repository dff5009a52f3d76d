import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '../support/render-app';

test('check 4: free Demo animates the gear and the LEDs, and tilting shows no G bar', async () => {
  const { simulation } = await renderApp();
  await pressButton('Demo');
  await advanceTime(1000);
  expect(screen.getByLabelText('Neutral')).toBeVisible();
  expect(screen.getByLabelText('Shift lights: 0 of 12')).toBeVisible();

  simulation.motion.tiltDeg = 30;
  await advanceTime(6000);

  expect(screen.getByLabelText('Gear 1')).toBeVisible();
  expect(screen.getByLabelText('Shift lights: 12 of 12')).toBeVisible();
  expect(screen.queryByLabelText('G bar')).toBeNull();
});
