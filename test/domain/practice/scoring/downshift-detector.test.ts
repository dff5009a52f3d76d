import * as fc from 'fast-check';

import { createDriveConfig, createSamples } from '../../../support/synthetic-drive';
import { detectDownshifts, detectInSamples, holdGear, rampRpm, SHIFTS } from './shift-segments';

const RESULTS = Object.keys(SHIFTS);

test.each([
  ['matched', 150],
  ['too-high', 500],
  ['too-low', -400],
  ['late', -550],
  ['no-blip', -2274],
])(
  'a %s shift is reported once, with its error of %i rpm before engagement',
  (result, errorRpm) => {
    expect(detectDownshifts(SHIFTS[result])).toMatchObject([
      { fromGear: 3, toGear: 2, result, errorRpm },
    ]);
  },
);

test.each(RESULTS)('a %s shift is reported within 500 ms of engagement', (result) => {
  const [{ timeMs, reportedMs }] = detectDownshifts(SHIFTS[result]);

  expect(reportedMs - timeMs).toBeLessThanOrEqual(500);
});

test('an error of -400 rpm is matched with a tolerance of 400', () => {
  const config = createDriveConfig({ toleranceRpm: 400 });

  expect(detectDownshifts(SHIFTS['too-low'], config)).toMatchObject([
    { result: 'matched', toleranceRpm: 400 },
  ]);
});

describe.each([0, 23, 55])('with a closed throttle that reads %i %%', (closedPct) => {
  test.each(RESULTS)('a %s shift keeps its result', (result) => {
    const segments = SHIFTS[result].map((segment) => ({
      ...segment,
      throttlePct: segment.throttlePct ?? closedPct,
    }));

    expect(detectDownshifts(segments)).toMatchObject([{ result }]);
  });
});

test.each(RESULTS)('a %s shift keeps its result with a throttle that never changes', (result) => {
  const segments = SHIFTS[result].map((segment) => ({ ...segment, throttlePct: 80 }));

  expect(detectDownshifts(segments)).toMatchObject([{ result }]);
});

test.each(RESULTS)('a %s shift keeps its result at 40 samples per second', (result) => {
  expect(detectInSamples(createSamples(SHIFTS[result], 25))).toMatchObject([{ result }]);
});

test.each(RESULTS)('a %s shift is unmeasured at 3 samples per second', (result) => {
  expect(detectInSamples(createSamples(SHIFTS[result], 333))).toMatchObject([
    { toGear: 2, result: 'unmeasured', errorRpm: null, errorOffsetMs: null },
  ]);
});

test('rolling up to a junction and selecting 1st is not reported', () => {
  const downshifts = detectDownshifts([
    { durationMs: 2000, speedKmh: [30, 20], gear: 2 },
    { durationMs: 700, speedKmh: [20, 14], rpm: [1584, 900] },
    { durationMs: 400, speedKmh: 14, rpm: [900, 1890] },
    { durationMs: 2000, speedKmh: 14, gear: 1 },
  ]);

  expect(downshifts).toEqual([]);
});

test('any engine behaviour between 4th and 2nd yields a last report into 2nd with finite figures', () => {
  const ramp = fc.tuple(
    fc.integer({ min: 0, max: 8000 }),
    fc.integer({ min: 0, max: 8000 }),
    fc.integer({ min: 50, max: 500 }),
    fc.integer({ min: 0, max: 100 }),
  );
  const property = fc.property(fc.array(ramp, { maxLength: 6 }), (ramps) => {
    const segments = [holdGear(4), ...ramps.map((values) => rampRpm(...values)), holdGear(2)];

    const { toGear, errorRpm, durationMs, brakingG } = detectDownshifts(segments).at(-1);

    expect(toGear).toBe(2);
    expect([errorRpm, durationMs, brakingG].every(Number.isFinite)).toBe(true);
  });

  fc.assert(property, { seed: 1 });
});
