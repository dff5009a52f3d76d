import { applyCorrection } from '../../../../src/domain/learning/correction/apply-correction';
import { getRatioTable } from '../../../../src/domain/learning/ratio-table';
import { createEnteredVehicle, createLearnedVehicle } from '../../../support/vehicle-fixtures';

function correctThirdGear(vehicle, commonFactor = null) {
  const changes = [{ gear: 3, rpmPerKmh: 53.352, storedRpmPerKmh: 51.3 }];
  return applyCorrection(vehicle, { changes, commonFactor }, '2027-03-12T19:30:00.000Z');
}

test('a learned vehicle takes the measured ratio', () => {
  expect(getRatioTable(correctThirdGear(createLearnedVehicle()))).toEqual([
    135, 79.2, 53.35, 39, 31, 26,
  ]);
});

test('an entered vehicle takes a shared error into its tyre circumference', () => {
  const { tyreCircumferenceMm, gears } = correctThirdGear(createEnteredVehicle(), 1.04);
  expect({ tyreCircumferenceMm, ...gears[2] }).toMatchObject({
    tyreCircumferenceMm: 1827,
    transmissionRatio: 1.36,
    rpmPerKmh: expect.closeTo(53.35, 1),
  });
});

test('an entered vehicle takes the error of one gear into its transmission ratio', () => {
  const { tyreCircumferenceMm, gears } = correctThirdGear(createEnteredVehicle());
  expect({ tyreCircumferenceMm, ...gears[2] }).toMatchObject({
    tyreCircumferenceMm: 1900,
    transmissionRatio: 1.414,
    rpmPerKmh: expect.closeTo(53.35, 1),
  });
});

test('a circumference is not corrected to a value that Vehicle Setup would refuse', () => {
  const vehicle = createEnteredVehicle({ tyreCircumferenceMm: 1210 });
  expect(correctThirdGear(vehicle, 1.04).tyreCircumferenceMm).toBe(1210);
});
