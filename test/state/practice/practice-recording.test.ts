import { createPracticeRecording } from '../../../src/state/practice/practice-recording';
import { selectShifts } from '../../../src/storage/practice-queries';
import { createPracticeSeed, createShift } from '../../support/practice-fixtures';
import { createTestDependencies } from '../../support/test-dependencies';

test('a shift whose write failed is stored with the next one, in order', async () => {
  const { database, vehicleIds } = await createTestDependencies(createPracticeSeed([]));
  const recording = createPracticeRecording(database, vehicleIds[0]);
  database.run('PRAGMA query_only = ON');
  recording.addShift(createShift(3, 0));
  database.run('PRAGMA query_only = OFF');

  recording.addShift(createShift(2, 0));

  expect(selectShifts(database, 1).map(({ toGear }) => toGear)).toEqual([3, 2]);
});

test('a recording that never started stores no drive', async () => {
  const { database, vehicleIds } = await createTestDependencies(createPracticeSeed([]));

  expect(createPracticeRecording(database, vehicleIds[0]).finish()).toEqual({
    driveId: null,
    unsavedShiftCount: 0,
  });
});
