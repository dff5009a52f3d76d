import { createDriveConfig } from '../../../support/synthetic-drive';
import { detectDownshifts, holdGear, rampRpm, SHIFTS } from './shift-segments';

function createScaledConfig(getScale: (gear: number) => number) {
  const gearRatios = createDriveConfig().gearRatios.map((ratio) => ({
    ...ratio,
    rpmPerKmh: ratio.rpmPerKmh * getScale(ratio.gear),
  }));
  return createDriveConfig({ gearRatios });
}

test('a blip that suits 3rd is too low when the driver skips to 2nd', () => {
  const downshifts = detectDownshifts([
    holdGear(4),
    rampRpm(2340, 3178, 200, 70),
    rampRpm(3178, 3078, 100),
    rampRpm(3078, 4752, 400),
    holdGear(2),
  ]);

  expect(downshifts).toMatchObject([
    { fromGear: 4, toGear: 2, result: 'too-low', errorRpm: -1674 },
  ]);
});

test('two blips with 600 ms in gear between them are two shifts', () => {
  const downshifts = detectDownshifts([
    holdGear(4),
    rampRpm(2340, 3078, 200, 70),
    holdGear(3, 600),
    rampRpm(3078, 4752, 300, 70),
    holdGear(2),
  ]);

  expect(downshifts).toMatchObject([
    { fromGear: 4, toGear: 3, result: 'matched' },
    { fromGear: 3, toGear: 2, result: 'matched' },
  ]);
});

test('two blips with the clutch down between them are one shift', () => {
  const downshifts = detectDownshifts([
    holdGear(4),
    rampRpm(2340, 3200, 200, 70),
    rampRpm(3200, 2900, 300),
    rampRpm(2900, 4752, 300, 70),
    holdGear(2),
  ]);

  expect(downshifts).toMatchObject([{ fromGear: 4, toGear: 2, result: 'matched' }]);
});

test('an upshift is not reported', () => {
  expect(detectDownshifts([holdGear(3), rampRpm(3078, 2340, 600), holdGear(4)])).toEqual([]);
});

test('a blip to the target that returns to the old gear is not reported', () => {
  const segments = [
    holdGear(3),
    rampRpm(3078, 4800, 300, 70),
    rampRpm(4800, 3078, 1500),
    holdGear(3),
  ];

  expect(detectDownshifts(segments)).toEqual([]);
});

test('revs held 150 rpm above the target with the clutch down are not reported', () => {
  const segments = [holdGear(3), rampRpm(3078, 4902, 300, 70), rampRpm(4902, 4902, 3000, 30)];

  expect(detectDownshifts(segments)).toEqual([]);
});

test('revs that fall 4 % above the target in step with hard braking are not taken for engagement', () => {
  const downshifts = detectDownshifts([
    { durationMs: 1500, speedKmh: [115, 85], gear: 3 },
    { durationMs: 250, speedKmh: [85, 80], rpm: [4360, 6590], throttlePct: 70 },
    { durationMs: 500, speedKmh: [80, 70], rpm: [6590, 5766] },
    { durationMs: 1000, speedKmh: [70, 50], gear: 2 },
  ]);

  expect(downshifts).toMatchObject([{ timeMs: 2300, result: 'too-high' }]);
});

test.each([
  [2000, 1],
  [6000, 0],
])('a lower gear after %i ms at idle yields %i reports', (idleMs, expectedCount) => {
  const downshifts = detectDownshifts([
    holdGear(4),
    rampRpm(2340, 800, 1200),
    rampRpm(800, 800, idleMs),
    rampRpm(800, 3078, 700),
    holdGear(3),
  ]);

  expect(downshifts).toHaveLength(expectedCount);
});

test.each([0.97, 1.03])(
  'ratios stored at %f times the true ones do not change the report',
  (scale) => {
    const downshifts = detectDownshifts(
      SHIFTS['too-low'],
      createScaledConfig(() => scale),
    );

    expect(downshifts).toEqual(detectDownshifts(SHIFTS['too-low']));
  },
);

test('a shift into the one gear whose ratio is 3 % off is reported once speed has changed', () => {
  const config = createScaledConfig((gear) => (gear === 2 ? 1.03 : 1));
  const segments = [...SHIFTS['too-low'], { durationMs: 1000, speedKmh: [60, 55], gear: 2 }];

  expect(detectDownshifts(segments, config)).toMatchObject([{ timeMs: 2100, result: 'too-low' }]);
});
