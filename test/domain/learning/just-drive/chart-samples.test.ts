import { createChartSampler } from '../../../../src/domain/learning/just-drive/chart-samples';
import { createSamples } from '../../../support/synthetic-drive';

function getChartSamples(segment) {
  const sampler = createChartSampler();
  createSamples([segment]).forEach(sampler.addSample);
  return sampler.getSamples();
}

test('ten minutes at one speed give one point', () => {
  expect(getChartSamples({ durationMs: 600_000, speedKmh: 100, gear: 5 })).toEqual([
    { speedKmh: 100, rpm: 3100 },
  ]);
});

test('revs that fall during a shift give no point', () => {
  expect(getChartSamples({ durationMs: 500, speedKmh: 50, rpm: [4000, 2500] })).toEqual([]);
});

test('a stopped car gives no point', () => {
  expect(getChartSamples({ durationMs: 5000, speedKmh: 0, rpm: 800 })).toEqual([]);
});
