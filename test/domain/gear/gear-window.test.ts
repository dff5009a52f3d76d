import { findMatchingGear } from '../../../src/domain/gear/gear-window';
import { createSamples } from '../../support/synthetic-drive';

function findGear(rpm, speedKmh, gearRatios) {
  const [sample] = createSamples([{ durationMs: 50, rpm, speedKmh }]);
  return findMatchingGear(sample, gearRatios)?.gear ?? null;
}

test.each([
  { windowPct: 6, rpm: 4259, expectedGear: 4 },
  { windowPct: 6, rpm: 4261, expectedGear: null },
  { windowPct: 6, rpm: 3741, expectedGear: 4 },
  { windowPct: 6, rpm: 3739, expectedGear: null },
  { windowPct: 2, rpm: 4099, expectedGear: 4 },
  { windowPct: 2, rpm: 4101, expectedGear: null },
])(
  'where the gear needs 4000 rpm ± $windowPct %, $rpm rpm matches gear $expectedGear',
  ({ windowPct, rpm, expectedGear }) => {
    expect(findGear(rpm, 100, [{ gear: 4, rpmPerKmh: 40, windowPct }])).toBe(expectedGear);
  },
);

test.each([
  [1109, 1],
  [1111, null],
])('at 10 km/h, 0.5/speed widens a window of 6 per cent to 11: %d rpm is gear %s', (rpm, gear) => {
  expect(findGear(rpm, 10, [{ gear: 1, rpmPerKmh: 100, windowPct: 6 }])).toBe(gear);
});

test.each([
  [2920, 5],
  [2880, 6],
])('where windows overlap, %d rpm matches the nearest ratio, gear %d', (rpm, expectedGear) => {
  const gearRatios = [
    { gear: 5, rpmPerKmh: 30, windowPct: 6 },
    { gear: 6, rpmPerKmh: 28, windowPct: 6 },
  ];
  expect(findGear(rpm, 100, gearRatios)).toBe(expectedGear);
});

test.each([
  [4, 800, null],
  [5, 1000, 1],
])('at %d km/h, an exact ratio (%d rpm) matches gear %s', (speedKmh, rpm, expectedGear) => {
  expect(findGear(rpm, speedKmh, [{ gear: 1, rpmPerKmh: 200, windowPct: 6 }])).toBe(expectedGear);
});
