import { applyLearnedValues } from '../../../src/domain/learning/learned-values';
import { getRatioTable } from '../../../src/domain/learning/ratio-table';
import { createLearnedVehicle } from '../../support/vehicle-fixtures';

const LEARNED_AT = '2027-03-12T19:30:00.000Z';

function applyRatios(storedRatios, ratios) {
  const vehicle = createLearnedVehicle(storedRatios, { idleRpm: 750 });
  return applyLearnedValues(vehicle, { idleRpm: null, ratios }, LEARNED_AT);
}

test('only a new ratio is rounded and dated', () => {
  expect(applyRatios([135.123, null], [135.123, 79.2345]).gears).toMatchObject([
    { rpmPerKmh: 135.123, learnedAt: null },
    { rpmPerKmh: 79.23, learnedAt: '2027-03-12T19:30:00.000Z' },
  ]);
});

test('a gear that has not been learned again keeps its stored ratio', () => {
  expect(getRatioTable(applyRatios([130, 76], [135, null]))).toEqual([135, 76]);
});

test('a stored ratio that a learned one puts out of order is cleared', () => {
  expect(getRatioTable(applyRatios([200, 140, 76], [135, null, null]))).toEqual([135, null, 76]);
});

test('an unmeasured idle speed keeps its stored value', () => {
  expect(applyRatios([null], [135]).idleRpm).toBe(750);
});
