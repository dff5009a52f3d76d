import { classifyShift } from '../../../../src/domain/practice/scoring/classify-shift';

test.each([
  [200, 'matched'],
  [-200, 'matched'],
  [201, 'too-high'],
  [-201, 'too-low'],
])('a prompt release at %i rpm with a tolerance of 200 is %s', (errorRpm, expectedResult) => {
  expect(classifyShift(errorRpm, { slipRpm: errorRpm, releaseDelayMs: 0 }, 200)).toBe(
    expectedResult,
  );
});

test('a low error without a blip is no-blip', () => {
  expect(classifyShift(-900, null, 200)).toBe('no-blip');
});

test('an error within the tolerance is matched even without a blip', () => {
  expect(classifyShift(-150, null, 200)).toBe('matched');
});

test.each([
  [250, 'too-low'],
  [251, 'late'],
])('a blip on target that falls away for %i ms is %s', (releaseDelayMs, expectedResult) => {
  expect(classifyShift(-400, { slipRpm: 0, releaseDelayMs }, 200)).toBe(expectedResult);
});

test.each([
  [-499, 'late'],
  [-500, 'too-low'],
])('a blip that peaks at %i rpm and falls to -1000 rpm is %s', (slipRpm, expectedResult) => {
  expect(classifyShift(-1000, { slipRpm, releaseDelayMs: 500 }, 200)).toBe(expectedResult);
});
