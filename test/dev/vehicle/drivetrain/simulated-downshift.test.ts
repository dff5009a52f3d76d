import { createSimulatedDownshift } from '../../../../dev/vehicle/drivetrain/simulated-downshift';
import { createDriveConfig } from '../../../support/synthetic-drive';

const config = createDriveConfig();

test.each([
  ['matched', -200, 200],
  ['too-high', 200, Infinity],
  ['too-low', -Infinity, -200],
  ['late', -Infinity, -200],
  ['no-blip', -Infinity, -200],
])('a %s shift has a true error between %d and %d rpm', (result, minRpm, maxRpm) => {
  const { errorRpm } = createSimulatedDownshift(config, result, 1);

  expect(errorRpm).toBeGreaterThan(minRpm);
  expect(errorRpm).toBeLessThan(maxRpm);
});

test('the same seed gives the same shift', () => {
  expect(createSimulatedDownshift(config, 'late', 7).plan).toEqual(
    createSimulatedDownshift(config, 'late', 7).plan,
  );
});

test('another seed gives another shift', () => {
  expect(createSimulatedDownshift(config, 'late', 7).plan).not.toEqual(
    createSimulatedDownshift(config, 'late', 8).plan,
  );
});

test('a gearbox with one ratio above 1st is refused', () => {
  const twoSpeed = createDriveConfig({ gearRatios: config.gearRatios.slice(0, 2) });

  expect(() => createSimulatedDownshift(twoSpeed, 'matched', 1)).toThrow(
    'A downshift needs two ratios above 1st gear: ratioCount=1',
  );
});
