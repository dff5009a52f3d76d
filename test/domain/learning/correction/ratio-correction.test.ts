import { findCorrection } from '../../../../src/domain/learning/correction/ratio-correction';
import { listKnownRatios } from '../../../../src/domain/learning/ratio-table';

const STORED_RATIOS = [100, 60, 40, 30];

function findCorrectionFor(measuredRatios, dismissedRatios = [], storedRatios = STORED_RATIOS) {
  return findCorrection(storedRatios, {
    measuredRatios: listKnownRatios(measuredRatios).map((ratio) => ({
      ...ratio,
      storedRpmPerKmh: STORED_RATIOS[ratio.gear - 1],
    })),
    dismissedRatios: listKnownRatios(dismissedRatios),
  });
}

test.each([39.25, 40, 40.75])(
  '%d against a stored 40 is within 2 % and is not offered',
  (ratio) => {
    expect(findCorrectionFor([null, 60, ratio])).toBeNull();
  },
);

test.each([39.15, 40.85])('%d against a stored 40 is offered for that gear alone', (ratio) => {
  expect(findCorrectionFor([null, 60, ratio])).toEqual({
    changes: [{ gear: 3, rpmPerKmh: ratio, storedRpmPerKmh: 40 }],
    commonFactor: null,
  });
});

test('an error that the measured gears share is offered for every gear', () => {
  const { changes } = findCorrectionFor([null, 61.8, 41.2]);
  expect(changes.map(({ rpmPerKmh }) => rpmPerKmh.toFixed(1))).toEqual([
    '103.0',
    '61.8',
    '41.2',
    '30.9',
  ]);
});

test('3 % in 1st alone is within its measurement error', () => {
  expect(findCorrectionFor([103, 60, 40])).toBeNull();
});

test.each([null, 38])('a gear set to %s after its measurement is not corrected', (ratio) => {
  expect(findCorrectionFor([null, 60, 45], [], [100, 60, ratio, 30])).toBeNull();
});

test('a dismissed correction is not offered again for a similar measurement', () => {
  expect(findCorrectionFor([null, 60, 41.4], [null, null, 41.2])).toBeNull();
});

test('a dismissed correction is offered again once the measurement moves by over 2 %', () => {
  expect(findCorrectionFor([null, 60, 42.2], [null, null, 41.2])).not.toBeNull();
});

test('a correction that would put the gears out of order is not offered', () => {
  expect(findCorrectionFor([null, 39])).toBeNull();
});
