import { range } from 'd3-array';

import { createLearningDriver } from '../../../dev/vehicle/learning-driver';
import { addGuidedSample } from '../../../src/domain/learning/guided/guided-drive';
import { createGuidedState } from '../../../src/domain/learning/guided/guided-state';

test.each([60, 330])('one loop sampled every %d ms completes the guided drive', (intervalMs) => {
  const getSignals = createLearningDriver({ rpmPerKmh: [114, 64, 39, 26, 19], idleRpm: 825 });
  const samples = range(0, 90_000, intervalMs).map((t) => {
    const { rpm, speedKmh } = getSignals(t);
    return { t, rpm, speedKmh: Math.round(speedKmh), reportedSpeedKmh: Math.round(speedKmh) };
  });

  expect(samples.reduce(addGuidedSample, createGuidedState(Array(5).fill(null)))).toMatchObject({
    step: { kind: 'summary' },
    idleRpm: 825,
    ratios: [114, 64, 39, 26, 19].map((ratio) => expect.closeTo(ratio, 0)),
  });
});
