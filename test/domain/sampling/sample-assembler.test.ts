import { createSampleAssembler } from '../../../src/domain/sampling/sample-assembler';

/** Returns the result of the last reading. */
function assembleSample(readings) {
  const assembler = createSampleAssembler();
  return readings.map((reading) => assembler.addReading({ latencyMs: 100, ...reading })).at(-1);
}

const FULL_READING = { t: 0, rpm: 3000, speedKmh: 60, throttlePct: 20 };

test('a reading with all three values is a sample', () => {
  expect(assembleSample([FULL_READING])).toEqual({
    t: 0,
    rpm: 3000,
    speedKmh: 60,
    reportedSpeedKmh: 60,
    throttlePct: 20,
    accelG: 0,
    latencyMs: 100,
  });
});

test.each(['speedKmh', 'throttlePct'])('there is no sample until %s is received', (name) => {
  expect(assembleSample([{ ...FULL_READING, [name]: undefined }])).toBeNull();
});

test('an earlier throttle value of 0 counts as present', () => {
  const sample = assembleSample([
    { t: 0, throttlePct: 0 },
    { t: 100, rpm: 3000, speedKmh: 60 },
  ]);
  expect(sample.throttlePct).toBe(0);
});

test('a reading without fresh RPM is not a sample', () => {
  expect(assembleSample([FULL_READING, { t: 100, speedKmh: 61 }])).toBeNull();
});

test('speed from earlier requests is aligned to the instant of the RPM reading', () => {
  const sample = assembleSample([FULL_READING, { t: 300, speedKmh: 54 }, { t: 450, rpm: 2600 }]);
  expect(sample).toMatchObject({ t: 450, speedKmh: 51, reportedSpeedKmh: 54 });
});

test('RPM with a speed that is more than 2 s old is not a sample', () => {
  expect(assembleSample([FULL_READING, { t: 2001, rpm: 3000 }])).toBeNull();
});
