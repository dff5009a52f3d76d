import { parseVehicleForm } from '../../../src/domain/vehicle/form/parse-vehicle-form';
import { createVehicleForm } from '../../../src/domain/vehicle/form/vehicle-form';
import { createLearnedVehicle } from '../../support/vehicle-fixtures';

function parseEnteredForm(transmissionRatios: string[], changes = {}) {
  const form = {
    ...createVehicleForm(undefined, [], 'kmh'),
    finalDrive: '4.3',
    tyreCircumferenceMm: '1900',
    ...changes,
  };
  transmissionRatios.forEach((text, index) => (form.gears[index].transmissionRatio = text));
  return parseVehicleForm(form);
}

test.each([
  ['1.36', '1900'],
  ['1,36', '1 900'],
  ['1.36:1', '1900 mm'],
  [' 1.36 : 1 ', ' 1,900mm '],
])(
  'a ratio of %j and a circumference of %j give 51.3 rpm per km/h',
  (ratio, tyreCircumferenceMm) => {
    const { values } = parseEnteredForm([ratio], { tyreCircumferenceMm });

    expect(values.gears[0].rpmPerKmh).toBeCloseTo(51.3, 1);
  },
);

test('blank gears are valid', () => {
  expect(parseEnteredForm(['', '', '1.36']).errors).toEqual({});
});

test.each([
  ['name', ' ', 'Give the vehicle a name'],
  ['name', 'x'.repeat(41), 'up to 40 characters'],
  ['gearCount', '', 'Enter the number of gears'],
  ['gearCount', '0', 'between 1 and 8'],
  ['gearCount', '5.5', 'like 6'],
  ['finalDrive', '', 'Enter the final drive'],
  ['finalDrive', '43', 'between 1.5 and 8'],
  ['tyreCircumferenceMm', '1.9', 'looks like metres'],
  ['tyreCircumferenceMm', '630', 'looks like the diameter'],
  ['tyreSize', '225/45', 'like 205/45R17'],
  ['idleRpm', '80', 'between 400 and 2,500'],
  ['redlineRpm', '', 'Enter the redline'],
])('%s = %j gives an error at that field containing %j', (field, text, expectedText) => {
  expect(parseEnteredForm(['3.58'], { [field]: text }).errors).toEqual({
    [field]: expect.stringContaining(expectedText),
  });
});

test('gears out of order give an error at the higher gear', () => {
  expect(parseEnteredForm(['2.1', '', '3.58']).errors).toEqual({
    'gears.2.transmissionRatio':
      'The gears are out of order: 3rd must have a lower ratio than 1st.',
  });
});

test('a second final drive applies from its gear', () => {
  const { values } = parseEnteredForm(['1', '1.1'], {
    gearCount: '2',
    secondFinalDrive: '3',
    secondFinalDriveFromGear: '2',
  });

  expect(values.gears.map(({ rpmPerKmh }) => rpmPerKmh)).toEqual([
    expect.closeTo(37.72),
    expect.closeTo(28.95),
  ]);
});

test('a second final drive needs its gear', () => {
  expect(parseEnteredForm(['1'], { secondFinalDrive: '3' }).errors).toEqual({
    secondFinalDriveFromGear: 'Enter the first gear that uses it, from 2 to 6.',
  });
});

test('invalid text in a hidden field does not block the Learned method', () => {
  expect(parseEnteredForm(['x'], { method: 'learned', finalDrive: 'x' }).errors).toEqual({});
});

test('an unedited learned ratio keeps its precision and date', () => {
  const stored = createLearnedVehicle([135.12345]);
  stored.gears[0].learnedAt = '2027-01-01T00:00:00.000Z';

  const { values } = parseVehicleForm(createVehicleForm(stored, [], 'kmh'), stored);

  expect(values.gears[0]).toMatchObject({
    rpmPerKmh: 135.12345,
    learnedAt: '2027-01-01T00:00:00.000Z',
  });
});

test('a learned ratio typed in rpm per mph is stored in rpm per km/h', () => {
  const form = createVehicleForm(createLearnedVehicle([null]), [], 'mph');
  form.gears[0].learnedRatio = '82.56';

  expect(parseVehicleForm(form).values.gears[0].rpmPerKmh).toBeCloseTo(51.3);
});

test('a new vehicle is prefilled with an unused name', () => {
  const existing = createLearnedVehicle(undefined, { name: 'My car' });

  expect(createVehicleForm(undefined, [existing], 'kmh').name).toBe('My car 2');
});
