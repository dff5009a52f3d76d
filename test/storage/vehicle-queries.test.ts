import { selectShifts } from '../../src/storage/practice-queries';
import {
  deleteVehicle,
  insertVehicle,
  selectVehicles,
  updateVehicle,
} from '../../src/storage/vehicle-queries';
import { createPracticeSeed, createShift } from '../support/practice-fixtures';
import { createTestDependencies } from '../support/test-dependencies';
import { createLearnedVehicle } from '../support/vehicle-fixtures';

test('lowering the gear count removes the higher gears', async () => {
  const { database, vehicleIds } = await createTestDependencies({
    vehicles: [createLearnedVehicle()],
  });

  updateVehicle(database, vehicleIds[0], createLearnedVehicle([130, 80]));

  expect(selectVehicles(database)[0].gears.map(({ rpmPerKmh }) => rpmPerKmh)).toEqual([130, 80]);
});

test('an insert that fails at a gear leaves no profile', async () => {
  const { database } = await createTestDependencies();
  const values = createLearnedVehicle();
  values.gears[5].windowPct = null;

  expect(() => insertVehicle(database, values)).toThrow('NOT NULL');
  expect(selectVehicles(database)).toEqual([]);
});

test('deleting a vehicle deletes its shifts', async () => {
  const { database, vehicleIds } = await createTestDependencies(
    createPracticeSeed([[createShift(3, 0)]]),
  );

  deleteVehicle(database, vehicleIds[0]);

  expect(selectShifts(database, 1)).toEqual([]);
});
