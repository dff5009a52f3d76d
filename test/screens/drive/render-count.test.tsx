import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { GBar } from '../../../src/ui/instruments/g-bar';
import { GearNumber } from '../../../src/ui/instruments/gear-number';
import { LedBar } from '../../../src/ui/instruments/led-bar';
import { RevMatchBar } from '../../../src/ui/instruments/rev-match-bar';
import { openDrive } from '../../support/open-drive';
import { advanceTime, renderApp } from '../../support/render-app';

const INSTRUMENTS = { GearNumber, LedBar, RevMatchBar, GBar };
const STEP_MS = 20;

/** Counts each instrument's renders over one second. Every render gives it a new props object. */
async function countRenders() {
  const propsHistory = [];
  for (let elapsedMs = 0; elapsedMs <= 1000; elapsedMs += STEP_MS) {
    propsHistory.push(
      Object.values(INSTRUMENTS).map((type) => screen.UNSAFE_getByType(type).props),
    );
    await advanceTime(STEP_MS);
  }
  return Object.fromEntries(
    Object.keys(INSTRUMENTS).map((name, index) => [
      name,
      new Set(propsHistory.map((props) => props[index])).size - 1,
    ]),
  );
}

test('samples that change no value render no instrument', async () => {
  await openDrive({ isUnlocked: true });

  expect(await countRenders()).toEqual({ GearNumber: 0, LedBar: 0, RevMatchBar: 0, GBar: 0 });
});

test('an rpm change that lights one more segment renders only the LED bar, once', async () => {
  const { simulation } = await openDrive({ isUnlocked: true });

  simulation.car.rpm = 3150;

  expect(await countRenders()).toEqual({ GearNumber: 0, LedBar: 1, RevMatchBar: 0, GBar: 0 });
});

test('the marker moves without a render', async () => {
  const { simulation } = await openDrive({
    isUnlocked: true,
    simulation: { car: { behaviour: 'fixed', speedKmh: 60, rpm: 2340 } },
  });
  // At this width, the marker travels one point for 10 rpm.
  fireEvent(screen.getByLabelText('Revs too low'), 'layout', {
    nativeEvent: { layout: { width: 326 } },
  });

  simulation.car.rpm = 2378;

  expect((await countRenders()).RevMatchBar).toBe(0);
  expect(
    getAnimatedStyle(screen.getByTestId('rev-match-marker')).transform[0].translateX,
  ).toBeCloseTo(-70);
});

test('the G bar moves without a render', async () => {
  const { simulation } = await renderApp({ url: '/demo', isUnlocked: true });
  await advanceTime(24_000);

  simulation.motion.tiltDeg = 30;

  expect((await countRenders()).GBar).toBe(0);
  expect(getAnimatedStyle(screen.getByTestId('g-bar-fill')).transform[1].scaleX).toBeCloseTo(1 / 3);
});
