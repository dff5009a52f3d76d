import { selectAdvice } from '../../../../src/domain/practice/review/advice';
import { createStoredShift } from '../../../support/practice-fixtures';

function createShifts(toGear: number, errorsRpm: (number | null)[]) {
  return errorsRpm.map((errorRpm) => createStoredShift(toGear, errorRpm));
}

test('two faults give no advice', () => {
  expect(selectAdvice(createShifts(2, [-300, -400]))).toBeNull();
});

test('a fault in under a third of the shifts gives no advice', () => {
  expect(selectAdvice(createShifts(2, [-300, -300, -300, 0, 0, 0, 0, 0, 0, 0]))).toBeNull();
});

test('a fault concentrated in one gear names that gear', () => {
  const shifts = [...createShifts(2, [-300, -320, -500, 0]), ...createShifts(3, [0, 0, 0])];

  expect(selectAdvice(shifts)).toEqual({
    fault: 'too-low',
    toGear: 2,
    faultCount: 3,
    shiftCount: 4,
    typicalErrorRpm: 320,
  });
});

test('a fault spread over several gears names none', () => {
  const shifts = [...createShifts(2, [300, 300]), ...createShifts(3, [300, 300])];

  expect(selectAdvice(shifts)).toMatchObject({ fault: 'too-high', toGear: null });
});

test('the more frequent of two habits is chosen', () => {
  expect(selectAdvice(createShifts(2, [-300, -300, -300, 300, 300, 300, 300]))?.fault).toBe(
    'too-high',
  );
});

test('unmeasured shifts are not counted', () => {
  expect(selectAdvice(createShifts(2, [-300, -300, -300, null, null]))?.shiftCount).toBe(3);
});
