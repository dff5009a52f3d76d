import {
  measureGears,
  mergeMeasurements,
} from '../../../../src/domain/learning/correction/drive-measurement';

const STORED_RATIOS = [135, 79.2, 51.3, 39, 31, 26];

function createCluster(rpmPerKmh, durationMs = 20_000) {
  return { rpmPerKmh, durationMs, hasPulledAway: false, shiftCounts: new Map() };
}

test('a ratio near a stored one measures that gear', () => {
  expect(measureGears([createCluster(32)], STORED_RATIOS)).toEqual([
    { gear: 5, rpmPerKmh: 32, storedRpmPerKmh: 31 },
  ]);
});

test('under 20 s in a gear measure nothing', () => {
  expect(measureGears([createCluster(32, 19_000)], STORED_RATIOS)).toEqual([]);
});

test('a lone ratio halfway between two stored gears measures nothing', () => {
  expect(measureGears([createCluster(28.4)], STORED_RATIOS)).toEqual([]);
});

test('with a final drive 15 % off, the drive numbers 6th although it is nearest to the stored 5th', () => {
  const clusters = [155, 91, 59, 44.9, 35.7, 29.9].map((ratio) => createCluster(ratio));
  expect(measureGears(clusters, STORED_RATIOS)).toContainEqual({
    gear: 6,
    rpmPerKmh: 29.9,
    storedRpmPerKmh: 26,
  });
});

describe('mergeMeasurements', () => {
  const earlier = [
    { gear: 3, rpmPerKmh: 51.3 },
    { gear: 6, rpmPerKmh: 26 },
  ];

  test('a drive that agrees keeps the gears that it did not use', () => {
    expect(mergeMeasurements(earlier, [{ gear: 3, rpmPerKmh: 51.4 }])).toEqual([
      { gear: 3, rpmPerKmh: 51.4 },
      { gear: 6, rpmPerKmh: 26 },
    ]);
  });

  test('a drive that disagrees discards the earlier measurements', () => {
    expect(mergeMeasurements(earlier, [{ gear: 3, rpmPerKmh: 53 }])).toEqual([
      { gear: 3, rpmPerKmh: 53 },
    ]);
  });
});
