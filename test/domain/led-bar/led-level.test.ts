import { getLedLevel } from '../../../src/domain/led-bar/led-level';

test.each([
  [null, 0],
  [800, 0],
  [3166, 0],
  [3167, 1],
  [5000, 6],
  [6999, 12],
  [7000, 'flashing'],
  [9000, 'flashing'],
])('between 3000 and 7000, %s rpm gives level %s', (rpm, expectedLevel) => {
  expect(getLedLevel(rpm, { ledStartRpm: 3000, ledFullRpm: 7000 })).toBe(expectedLevel);
});
