import {
  findLedRangeError,
  findPeakHoldError,
  findToleranceError,
} from '../../../src/domain/settings/settings-limits';

test.each([
  [500, 12000, null],
  [5000, 6000, null],
  [499, 7000, 'The start must be at least 500 rpm.'],
  [3000, 12001, 'Full scale can be at most 12,000 rpm.'],
  [5000, 5999, 'Full scale must be at least 1,000 rpm above the start.'],
])('an LED range from %i to %i gives %j', (ledStartRpm, ledFullRpm, expectedReason) => {
  expect(findLedRangeError({ ledStartRpm, ledFullRpm })).toBe(expectedReason);
});

test.each([
  [0, false],
  [50, true],
  [800, true],
  [850, false],
])('a tolerance of %i rpm is valid: %s', (toleranceRpm, isValid) => {
  expect(findToleranceError(toleranceRpm) === null).toBe(isValid);
});

test.each([
  [0, false],
  [0.5, true],
  [5, true],
  [5.5, false],
])('a peak hold of %d s is valid: %s', (peakHoldS, isValid) => {
  expect(findPeakHoldError(peakHoldS) === null).toBe(isValid);
});
