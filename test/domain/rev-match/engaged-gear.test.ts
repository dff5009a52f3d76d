import { runDrive } from '../../support/run-drive';

const FOURTH_GEAR = { durationMs: 1000, speedKmh: 60, gear: 4 };

test('500 ms after engagement, the target is still the gear just entered', () => {
  const { lastDisplay } = runDrive([FOURTH_GEAR, { durationMs: 550, speedKmh: 60, gear: 3 }]);
  expect(lastDisplay).toMatchObject({ gear: 3, revTargetGear: 3 });
});

test('while the target is kept after engagement, the marker still follows RPM', () => {
  const { lastDisplay } = runDrive([
    FOURTH_GEAR,
    { durationMs: 400, speedKmh: 60, gear: 3 },
    { durationMs: 150, speedKmh: 60, rpm: 3118 },
  ]);
  expect(lastDisplay.revDelta).toBe(40);
});

test('an upshift moves the target up', () => {
  const { targetGearSequence } = runDrive([FOURTH_GEAR, { ...FOURTH_GEAR, gear: 5 }]);
  expect(targetGearSequence).toEqual([null, 3, 4]);
});

test('RPM that dips into a higher window before the blip does not move the target up', () => {
  const { targetGearSequence } = runDrive([
    FOURTH_GEAR,
    { durationMs: 400, speedKmh: 60, rpm: 1860 },
    { durationMs: 300, speedKmh: 60, rpm: [1860, 3078] },
  ]);
  expect(targetGearSequence).toEqual([null, 3]);
});

test('a downshift that skips a gear targets the gear below the one entered', () => {
  const { targetGearSequence } = runDrive([{ ...FOURTH_GEAR, gear: 6 }, FOURTH_GEAR]);
  expect(targetGearSequence).toEqual([null, 5, 3]);
});

test('after a stop, there is no target until a gear is engaged again', () => {
  const { targetGearSequence } = runDrive([
    { durationMs: 1000, speedKmh: 20, gear: 2 },
    { durationMs: 1500, speedKmh: [20, 0], rpm: 800 },
    { durationMs: 1500, speedKmh: [0, 12], rpm: 2500 },
  ]);
  expect(targetGearSequence).toEqual([null, 1, null]);
});

test.each([
  [4000, 3],
  [6000, null],
])('after a coast of %d ms from 4th, the target gear is %s', (durationMs, expectedTargetGear) => {
  const { lastDisplay } = runDrive([FOURTH_GEAR, { durationMs, speedKmh: [60, 55], rpm: 800 }]);
  expect(lastDisplay.revTargetGear).toBe(expectedTargetGear);
});

test('revs held outside every window are not a coast, so the target stays', () => {
  const { lastDisplay } = runDrive([FOURTH_GEAR, { durationMs: 60_000, speedKmh: 60, rpm: 3378 }]);
  expect(lastDisplay).toMatchObject({ gear: null, revTargetGear: 3, revDelta: 300 });
});
