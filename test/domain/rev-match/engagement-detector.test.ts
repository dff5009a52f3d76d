import { isRevMatched } from '../../../src/domain/rev-match/marker';
import { runDrive } from '../../support/run-drive';
import { createDriveConfig } from '../../support/synthetic-drive';

/** At 60 km/h the target, for 2nd gear, is 4752 rpm. */
const THIRD_GEAR = { durationMs: 1000, speedKmh: 60, gear: 3 };

function scaleRatios(factor) {
  return createDriveConfig().gearRatios.map((ratio) => ({
    ...ratio,
    rpmPerKmh: ratio.rpmPerKmh * factor,
  }));
}

describe.each([100, 10_000, 600_000])('acceptance check 6 with feeds of %d ms', (durationMs) => {
  function getMarkerColours(firstRpm, secondRpm) {
    const { getDisplayAt, lastDisplay } = runDrive([
      THIRD_GEAR,
      { durationMs, speedKmh: 60, rpm: firstRpm },
      { durationMs, speedKmh: 60, rpm: secondRpm },
    ]);
    return [getDisplayAt(1000 + durationMs), lastDisplay].map(({ revDelta }) => [
      revDelta,
      isRevMatched(revDelta, 200) ? 'green' : 'amber',
    ]);
  }

  test('target + 150 is green, and then target + 300 is amber', () => {
    expect(getMarkerColours(4902, 5052)).toEqual([
      [150, 'green'],
      [300, 'amber'],
    ]);
  });

  test('target + 300 is amber, and then target + 150 is green', () => {
    expect(getMarkerColours(5052, 4902)).toEqual([
      [300, 'amber'],
      [150, 'green'],
    ]);
  });
});

test('revs held near the target display the lower gear, but do not move the target', () => {
  const { lastDisplay } = runDrive([THIRD_GEAR, { durationMs: 5000, speedKmh: 60, rpm: 4902 }]);
  expect(lastDisplay).toMatchObject({ gear: 2, revTargetGear: 2 });
});

test('a close fit that lasts moves the target down at a constant speed', () => {
  const { targetGearSequence } = runDrive([{ ...THIRD_GEAR, gear: 4 }, THIRD_GEAR]);
  expect(targetGearSequence).toEqual([null, 3, 2]);
});

test('a blip that matches exactly for 250 ms does not move the target', () => {
  const { targetGearSequence } = runDrive([
    THIRD_GEAR,
    { durationMs: 250, speedKmh: 60, rpm: 4752 },
    { durationMs: 2000, speedKmh: 60, rpm: [4400, 3500] },
  ]);
  expect(targetGearSequence).toEqual([null, 2]);
});

test.each([
  { factor: 1.03, speedChangeKmh: -3, expectedTargetGear: 2 },
  { factor: 1.03, speedChangeKmh: 3, expectedTargetGear: 2 },
  { factor: 0.97, speedChangeKmh: -3, expectedTargetGear: 2 },
  { factor: 0.97, speedChangeKmh: 3, expectedTargetGear: 2 },
  { factor: 0.97, speedChangeKmh: 2, expectedTargetGear: 3 },
])(
  'with stored ratios × $factor, a change of $speedChangeKmh km/h after a shift into 3rd targets gear $expectedTargetGear',
  ({ factor, speedChangeKmh, expectedTargetGear }) => {
    const { lastDisplay } = runDrive(
      [
        { durationMs: 1000, speedKmh: 70, gear: 4 },
        { durationMs: 1000, speedKmh: 70, gear: 3 },
        { durationMs: 1500, speedKmh: [70, 70 + speedChangeKmh], gear: 3 },
      ],
      { gearRatios: scaleRatios(factor) },
    );
    expect(lastDisplay.revTargetGear).toBe(expectedTargetGear);
  },
);

test('revs held constant in the lower window across a speed change do not move the target', () => {
  const { targetGearSequence } = runDrive([
    { durationMs: 1000, speedKmh: 110, gear: 4 },
    { durationMs: 3000, speedKmh: [110, 106], rpm: 5780 },
  ]);
  expect(targetGearSequence).toEqual([null, 3]);
});
