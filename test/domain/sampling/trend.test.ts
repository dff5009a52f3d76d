import { fitTrend } from '../../../src/domain/sampling/trend';
import { createSamples } from '../../support/synthetic-drive';

const STEADY = { durationMs: 1000, speedKmh: 60, rpm: 3001 };

test.each([50, 1000])(
  'a signal that is constant for %d ms has a slope of exactly 0',
  (durationMs) => {
    const samples = createSamples([{ ...STEADY, durationMs }]);
    expect(fitTrend(samples, 'rpm', 400)).toEqual({ value: 3001, slopePerS: 0 });
  },
);

test('samples before the window do not affect the slope', () => {
  const samples = createSamples([STEADY, { durationMs: 500, speedKmh: 60, rpm: [4000, 5000] }]);
  expect(fitTrend(samples, 'rpm', 400).slopePerS).toBeCloseTo(2000);
});

test('a window shorter than the sample interval uses the last two samples', () => {
  const samples = createSamples([STEADY, { durationMs: 500, speedKmh: 55, rpm: 3001 }], 500);
  expect(fitTrend(samples, 'speedKmh', 100).slopePerS).toBeCloseTo(-10);
});

test('the value is that of the line, not that of the last sample', () => {
  const samples = createSamples([STEADY, { durationMs: 50, speedKmh: 66, rpm: 3001 }]);
  expect(fitTrend(samples, 'speedKmh', 100).value).toBeCloseTo(65);
});
