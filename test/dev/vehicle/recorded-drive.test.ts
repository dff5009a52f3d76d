import { parseRecordedDrive } from '../../../dev/vehicle/recorded-drive-csv';

const SPARSE_CSV = `time_ms,rpm,speed_kmh,reference_gear
0,1000,,
500,,20,2
1000,2000,30,0
4001,3000,40,3`;

test.each([
  ['interpolates between rows', 750, { rpm: 1750, speedKmh: 25, throttlePct: 0 }],
  ["uses a channel's first value before its time", 0, { rpm: 1000, speedKmh: 20, throttlePct: 0 }],
  ['has no data in a gap over 3 s', 2000, null],
  ['has data again at the end of the gap', 4001, { rpm: 3000, speedKmh: 40, throttlePct: 0 }],
])('the model %s', (_, timeMs, expectedSignals) => {
  expect(parseRecordedDrive(SPARSE_CSV).vehicleModel(timeMs)).toEqual(expectedSignals);
});

test('each row has a label, null where the cell is empty', () => {
  const { labels } = parseRecordedDrive(SPARSE_CSV);

  expect(labels.map(({ referenceGear }) => referenceGear)).toEqual([null, 2, 0, 3]);
});

test.each([
  ['a byte order mark and CRLF', '\ufefftime_ms,rpm,speed_kmh\r\n0,1500.5,20\r\n'],
  ['semicolons and decimal commas', 'time_ms;rpm;speed_kmh\n0;1500,5;20'],
  ['thousands commas', 'time_ms,rpm,speed_kmh\n0,"1,500.5",20'],
  ['tabs and reordered columns', 'Speed kmh\tRPM \tTime_ms\n20\t1500.5\t0'],
  [
    'a title, units and blank rows',
    'Drive 7\n\ntime_ms,rpm,speed_kmh\nms,rpm,km/h\n,,\n0,1500.5,20',
  ],
  ['NaN for a missing value', 'time_ms,rpm,speed_kmh\n0,NaN,20\n10,1500.5,20'],
])('a file with %s reads like a clean one', (_, csv) => {
  expect(parseRecordedDrive(csv).vehicleModel(0)).toMatchObject({ rpm: 1500.5, speedKmh: 20 });
});

test.each([
  ['time_ms,rpm\n0,900', 'missing column speed_kmh'],
  ['time_ms,rpm,speed_kmh\n0,,20', 'column rpm has no values'],
  ['time_ms,rpm,speed_kmh\n0,fast,20', 'line 2: rpm is not a number: "fast"'],
  ['time_ms,rpm,speed_kmh\n,900,20', 'line 2: time_ms is empty'],
  ['time_ms,rpm,speed_kmh\n50,900,20\n40,900,20', 'line 3: time_ms falls from 50 to 40'],
  ['time_ms,rpm,speed_kmh\n0,900,20\n86400001,900,20', 'time_ms spans more than 24 hours'],
])('%j is refused with "%s"', (csv, expectedMessage) => {
  expect(() => parseRecordedDrive(csv)).toThrow(expectedMessage);
});
