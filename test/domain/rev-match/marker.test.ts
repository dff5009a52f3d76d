import { isRevMatched } from '../../../src/domain/rev-match/marker';

test.each([
  [0, true],
  [200, true],
  [-200, true],
  [201, false],
  [-201, false],
])('with a tolerance of 200 rpm, a revDelta of %d is matched: %s', (revDelta, expected) => {
  expect(isRevMatched(revDelta, 200)).toBe(expected);
});
