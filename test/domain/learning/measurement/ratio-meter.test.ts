import { createRatioMeter } from '../../../../src/domain/learning/measurement/ratio-meter';
import { createAcceleration, STANDSTILL } from '../../../support/learning-drives';
import { createSamples } from '../../../support/synthetic-drive';

function measureClusters(segments) {
  const meter = createRatioMeter();
  createSamples([...segments, STANDSTILL]).forEach(meter.addSample);
  return meter.clusters;
}

test('revs that rise in proportion to speed give their ratio', () => {
  const clusters = measureClusters([{ durationMs: 3000, speedKmh: [40, 55], gear: 3 }]);
  expect(clusters).toMatchObject([{ rpmPerKmh: expect.closeTo(51.3, 0) }]);
});

test('a long cruise at one speed gives its ratio', () => {
  const clusters = measureClusters([{ durationMs: 16_000, speedKmh: 100, gear: 6 }]);
  expect(clusters).toMatchObject([{ rpmPerKmh: expect.closeTo(26) }]);
});

test('a single speed spike does not interrupt a cruise', () => {
  const halfCruise = { durationMs: 6000, speedKmh: 100, gear: 6 };
  const spike = { durationMs: 50, speedKmh: 110, rpm: 2600 };
  expect(measureClusters([halfCruise, spike, halfCruise])).toMatchObject([
    { rpmPerKmh: expect.closeTo(26) },
  ]);
});

test.each([
  ['coasting to a stop at idle', { durationMs: 60_000, speedKmh: [80, 0], rpm: 800 }],
  ['coasting downhill at one speed', { durationMs: 60_000, speedKmh: 30, rpm: 1100 }],
  ['slipping the clutch', { durationMs: 5000, speedKmh: [0, 20], rpm: 2800 }],
  ['revs that briefly fall with speed', { durationMs: 2000, speedKmh: [40, 20], rpm: [1800, 900] }],
  ['rolling with the engine off', { durationMs: 20_000, speedKmh: [10, 30], rpm: 0 }],
])('%s gives no ratio', (_name, segment) => {
  expect(measureClusters([segment])).toEqual([]);
});

test('a speed signal that lags by 300 ms leaves 1st gear within 1 %', () => {
  const cycle = [
    ...createAcceleration([1, 2, 3]),
    { durationMs: 9000, speedKmh: [65, 30], gear: 3 },
  ];
  const samples = createSamples([...cycle, ...cycle, ...cycle]);
  const meter = createRatioMeter();
  samples
    .slice(6)
    .forEach((sample, index) => meter.addSample({ ...sample, speedKmh: samples[index].speedKmh }));
  expect(Math.abs(meter.clusters[0].rpmPerKmh - 135)).toBeLessThan(1.35);
});

test('only the first gear after a standstill counts as pulling away', () => {
  expect(measureClusters(createAcceleration([1, 2]))).toMatchObject([
    { hasPulledAway: true },
    { hasPulledAway: false },
  ]);
});

test('a gear entered by an upshift does not count as pulling away, even if 1st was missed', () => {
  const clusters = measureClusters([
    STANDSTILL,
    { durationMs: 2000, speedKmh: [0, 15], rpm: 2100 },
    { durationMs: 4000, speedKmh: [15, 35], gear: 2 },
  ]);
  expect(clusters).toMatchObject([{ hasPulledAway: false }]);
});

test('an hour of driving keeps one cluster for each gear', () => {
  const segments = Array(90)
    .fill(createAcceleration([1, 2, 3, 4, 5, 6]))
    .flat();
  expect(measureClusters(segments)).toHaveLength(6);
});
