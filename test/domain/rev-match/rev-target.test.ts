import { runDrive } from '../../support/run-drive';

const THIRD_GEAR = { durationMs: 1500, speedKmh: 60, gear: 3 };
const NO_TARGET = { revTargetGear: null, revTargetRpm: null, revDelta: null };

test('with steady readings, revDelta is exactly rpm − target', () => {
  expect(runDrive([THIRD_GEAR]).lastDisplay).toMatchObject({
    revTargetGear: 2,
    revTargetRpm: 4752,
    revDelta: -1674,
  });
});

test('under braking, the target is recomputed on every sample', () => {
  const { displays } = runDrive([THIRD_GEAR, { durationMs: 150, speedKmh: [60, 57], gear: 3 }]);
  const targetsRpm = displays.slice(-3).map(({ revTargetRpm }) => Math.round(revTargetRpm));
  expect(targetsRpm).toEqual([4673, 4594, 4514]);
});

test.each([
  { intervalMs: 50, projectionMs: 35, expectedRevDelta: -639 },
  { intervalMs: 500, projectionMs: 100, expectedRevDelta: -574 },
])(
  'at a latency of $intervalMs ms, a revDelta of −674 that rises by 1 rpm/ms is projected by $projectionMs ms',
  ({ intervalMs, expectedRevDelta }) => {
    const { lastDisplay } = runDrive(
      [THIRD_GEAR, { durationMs: 1000, speedKmh: 60, rpm: [3078, 4078] }],
      { intervalMs },
    );
    expect(lastDisplay.revDelta).toBeCloseTo(expectedRevDelta);
  },
);

test.each([
  [4752, 4752],
  [4751, null],
])('with maxTargetRpm at %d, a target of 4752 rpm is offered as %s', (maxTargetRpm, expected) => {
  expect(runDrive([THIRD_GEAR], { maxTargetRpm }).lastDisplay.revTargetRpm).toBe(expected);
});

test.each([
  [10, 1350],
  [9, null],
])('in 2nd at %d km/h, the target is %s', (speedKmh, expectedTargetRpm) => {
  const { lastDisplay } = runDrive([{ durationMs: 3000, speedKmh: [20, speedKmh], gear: 2 }]);
  expect(lastDisplay.revTargetRpm).toBe(expectedTargetRpm);
});

test('1st gear has no target', () => {
  const { lastDisplay } = runDrive([{ durationMs: 1000, speedKmh: 20, gear: 1 }]);
  expect(lastDisplay).toMatchObject({ gear: 1, ...NO_TARGET });
});

test('no target is offered into a gear without a ratio', () => {
  const gearRatios = [
    { gear: 1, rpmPerKmh: 100, windowPct: 6 },
    { gear: 3, rpmPerKmh: 51.3, windowPct: 6 },
  ];
  const { lastDisplay } = runDrive([THIRD_GEAR], { gearRatios });
  expect(lastDisplay).toMatchObject({ gear: 3, ...NO_TARGET });
});
