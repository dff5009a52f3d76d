import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime, pressButton, renderApp } from '../support/render-app';

/** The bar is laid out 300 points wide, so 100 points are 1 g. */
function getOffset(testId: string) {
  return getAnimatedStyle(screen.getByTestId(testId)).transform[0].translateX;
}

test('check 5: in unlocked Demo, tilting moves the G bar and its peak holds for 1.5 s', async () => {
  const { simulation } = await renderApp({ isUnlocked: true });
  await pressButton('Demo');
  fireEvent(screen.getByLabelText('G bar'), 'layout', { nativeEvent: { layout: { width: 300 } } });
  await advanceTime(500);

  simulation.motion.tiltDeg = 30;
  await advanceTime(300);
  expect(getOffset('g-bar-fill')).toBeCloseTo(-25);

  simulation.motion.tiltDeg = 0;
  await advanceTime(1400);
  expect(getOffset('g-bar-fill')).toBeCloseTo(0);
  expect(getOffset('g-bar-peakNegG')).toBeCloseTo(-50);

  await advanceTime(200);
  expect(getOffset('g-bar-peakNegG')).toBeCloseTo(0);
});
