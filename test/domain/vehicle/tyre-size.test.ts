import { parseTyreCircumferenceMm } from '../../../src/domain/vehicle/tyre-size';

test.each([
  '205/45R17',
  '205 45 17',
  'p205/45zr17 88w',
  ' 205/45 R 17 ',
  '205-45-17',
  '205 / 45 ZR17 (88Y)',
  '2054517',
])('the size %j rolls 1880 mm', (text) => {
  expect(parseTyreCircumferenceMm(text)).toBe(1880);
});

test.each(['', '205/45', '205/45R1', '205/45R170', '999/45R17', '205/05R17', '1880'])(
  '%j is not a tyre size',
  (text) => {
    expect(parseTyreCircumferenceMm(text)).toBeNull();
  },
);
