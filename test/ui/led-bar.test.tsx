import { act, render, screen } from '@testing-library/react-native';
import { pairs } from 'd3-array';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { LedBar } from '../../src/ui/instruments/led-bar';

/** Counts the changes between lit and dark over two seconds. */
async function countFlashTransitions(isMotionReduced: boolean) {
  jest.useFakeTimers();
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isMotionReduced);
  render(<LedBar level="flashing" height={30} />);
  const opacities = [];
  for (let elapsedMs = 0; elapsedMs < 2000; elapsedMs += 20) {
    await act(() => jest.advanceTimersByTimeAsync(20));
    opacities.push(getAnimatedStyle(screen.getByRole('img')).opacity);
  }
  return pairs(opacities).filter(([previous, next]) => previous !== next).length;
}

test('at full scale, the bar flashes at between 2 and 2.5 Hz', async () => {
  const transitionCount = await countFlashTransitions(false);

  expect(transitionCount).toBeGreaterThanOrEqual(8);
  expect(transitionCount).toBeLessThanOrEqual(10);
});

test('under Reduce Motion, the bar does not flash', async () => {
  expect(await countFlashTransitions(true)).toBe(0);
});
