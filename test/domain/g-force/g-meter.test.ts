import { range } from 'd3-array';

import { createGMeter } from '../../../src/domain/g-force/g-meter';
import { createDrivingBaseline } from '../../../src/domain/g-force/resting-baseline';

const STEP_MS = 20;
const SIN_30 = 0.5;
const COS_30 = Math.sqrt(3) / 2;

/** Each mount gives the car's up and forward directions in device axes. */
const MOUNTS = {
  upright: { orientation: 'portrait', up: [0, 1, 0], forward: [0, 0, -1] },
  tilted: { orientation: 'portrait', up: [0, COS_30, SIN_30], forward: [0, SIN_30, -COS_30] },
  flat: { orientation: 'portrait', up: [0, 0, 1], forward: [0, 1, 0] },
  'upright landscape': { orientation: 'landscape-left', up: [1, 0, 0], forward: [0, 0, -1] },
  'flat landscape': { orientation: 'landscape-right', up: [0, 0, 1], forward: [-1, 0, 0] },
  'rotation-locked landscape': { orientation: 'portrait', up: [1, 0, 0], forward: [0, 0, -1] },
} as const;

/** Returns a function that holds an acceleration for a duration, and returns the last result. */
function createTestDrive(initialSpeedKmh = 0) {
  let timeMs = 0;
  let speedKmh = initialSpeedKmh;
  const gMeter = createGMeter(1.5, (startMs) => createDrivingBaseline(startMs, () => speedKmh));

  return (durationMs: number, accelG: number, { orientation, up, forward } = MOUNTS.upright) => {
    const [x, y, z] = up.map((component, axis) => 9.80665 * (component + accelG * forward[axis]));
    const results = range(durationMs / STEP_MS).map(() => {
      timeMs += STEP_MS;
      speedKmh += (accelG * 9.80665 * 3.6 * STEP_MS) / 1000;
      return gMeter.addReading({ specificForce: { x, y, z }, orientation }, timeMs);
    });
    return results.at(-1);
  };
}

describe.each(Object.entries(MOUNTS))('%s mount', (_name, mount) => {
  test('a stopped car reads 0 g', () => {
    expect(createTestDrive()(2000, 0, mount).accelG).toBeCloseTo(0);
  });

  test('braking at 0.6 g reads −0.6 g', () => {
    const holdAcceleration = createTestDrive();
    holdAcceleration(2000, 0, mount);
    holdAcceleration(4000, 0.3, mount);

    expect(holdAcceleration(500, -0.6, mount).accelG).toBeCloseTo(-0.6);
  });
});

test('a phone mounted differently during a stop reads 0 g again', () => {
  const holdAcceleration = createTestDrive();
  holdAcceleration(2000, 0, MOUNTS.flat);

  expect(holdAcceleration(2000, 0, MOUNTS.tilted).accelG).toBeCloseTo(0);
});

test('opened while braking, the meter takes the deceleration from road speed', () => {
  expect(createTestDrive(100)(2000, -0.3, MOUNTS.tilted).accelG).toBeCloseTo(-0.3, 1);
});

test('the reading is limited to 1.5 g', () => {
  const holdAcceleration = createTestDrive();
  holdAcceleration(2000, 0);

  expect(holdAcceleration(500, 3).accelG).toBeCloseTo(1.5);
});

test('the 10 Hz filter passes 72 % of a step in 20 ms', () => {
  const holdAcceleration = createTestDrive();
  holdAcceleration(2000, 0);

  expect(holdAcceleration(20, 1).accelG).toBeCloseTo(0.715);
});

test.each([
  [1400, 0.5],
  [1600, 0],
])('%i ms after a peak of 0.5 g, the held peak is %d g', (elapsedMs, expectedPeakG) => {
  const holdAcceleration = createTestDrive();
  holdAcceleration(2000, 0);
  holdAcceleration(200, 0.5);

  expect(holdAcceleration(elapsedMs, 0).peakPosG).toBeCloseTo(expectedPeakG);
});
