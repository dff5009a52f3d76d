import { range } from 'd3-array';

import { createDemoDrive } from '../../../src/domain/demo/demo-drive';
import { detectInSamples } from '../practice/scoring/shift-segments';

test.each([
  [6500, 200],
  [6500, 50],
  [4500, 800],
  [12000, 100],
])(
  'with ledFullRpm %i and toleranceRpm %i, Demo scores a matched, a low and a high blip',
  (ledFullRpm, toleranceRpm) => {
    const { config, getSample } = createDemoDrive({ ledFullRpm, toleranceRpm });
    const samples = range(0, 70_000, 50).map(getSample);

    expect(detectInSamples(samples, config)).toMatchObject([
      { fromGear: 5, toGear: 4, result: 'matched' },
      { fromGear: 4, toGear: 3, result: 'too-low' },
      { fromGear: 3, toGear: 2, result: 'too-high' },
    ]);
  },
);
