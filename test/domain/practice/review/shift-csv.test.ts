import { parse } from 'papaparse';

import { formatShiftsAsCsv } from '../../../../src/domain/practice/review/shift-csv';
import { createStoredShift } from '../../../support/practice-fixtures';

function exportRow(vehicleName: string, errorRpm: number | null = -310) {
  return parse(formatShiftsAsCsv(vehicleName, [createStoredShift(2, errorRpm)]), { header: true })
    .data[0];
}

test('a shift becomes one row, with a negative error left as a number', () => {
  expect(exportRow('MX-5')).toEqual({
    vehicle: 'MX-5',
    time: '2027-03-12T18:42:00.000Z',
    from_gear: '3',
    to_gear: '2',
    result: 'too-low',
    error_rpm: '-310',
    tolerance_rpm: '200',
    speed_kmh: '57',
    shift_time_ms: '700',
    braking_g: '0.25',
  });
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '=1+1\n2'])(
  'the vehicle name %j is escaped as text',
  (name) => {
    expect(exportRow(name).vehicle).toBe(`'${name}`);
  },
);

test('a vehicle name with a comma and quotes stays one cell', () => {
  expect(exportRow('Škoda "RS", blue').vehicle).toBe('Škoda "RS", blue');
});

test('an unmeasured shift has an empty error', () => {
  expect(exportRow('MX-5', null).error_rpm).toBe('');
});
