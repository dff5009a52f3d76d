import { createSamples } from '../../../support/synthetic-drive';
import { detectDownshifts, detectInSamples, SHIFTS } from './shift-segments';

/** From 3rd to 2nd at 20 km/h per second, with a bite at 4510 rpm where 2nd needs 4910 rpm. */
const LOW_BLIP_UNDER_BRAKING = [
  { durationMs: 1500, speedKmh: [99, 69], gear: 3 },
  { durationMs: 250, speedKmh: [69, 64], rpm: [3540, 4660], throttlePct: 70 },
  { durationMs: 100, speedKmh: [64, 62], rpm: [4660, 4510] },
  { durationMs: 100, speedKmh: [62, 60], rpm: [4510, 4752] },
  { durationMs: 1000, speedKmh: [60, 40], gear: 2 },
];

test('a shift carries the time and speed of engagement, and the time since the old gear', () => {
  expect(detectDownshifts(SHIFTS['too-low'])).toMatchObject([
    { timeMs: 2100, speedKmh: 60, durationMs: 550 },
  ]);
});

test('the trace runs from 400 ms before the shift until scoring', () => {
  const [{ trace }] = detectDownshifts(SHIFTS['too-low']);

  expect([trace.at(0), trace.at(-1)]).toEqual([
    { offsetMs: -950, rpm: 3078, targetRpm: 4752, throttlePct: 15 },
    { offsetMs: 350, rpm: 4752, targetRpm: 4752, throttlePct: 15 },
  ]);
});

test('errorOffsetMs names the trace point at which the error was measured', () => {
  const [{ trace, errorOffsetMs }] = detectDownshifts(SHIFTS['too-low']);

  expect(trace.find(({ offsetMs }) => offsetMs === errorOffsetMs)).toEqual({
    offsetMs: -100,
    rpm: 4352,
    targetRpm: 4752,
    throttlePct: 15,
  });
});

test('braking at 20 km/h per second is recorded as 0.57 g', () => {
  expect(detectDownshifts(LOW_BLIP_UNDER_BRAKING)).toMatchObject([{ brakingG: 0.57 }]);
});

test('a quick shift under hard braking gets the same result as a slower one with the same error', () => {
  const downshifts = [LOW_BLIP_UNDER_BRAKING, SHIFTS['too-low']].flatMap((segments) =>
    detectDownshifts(segments),
  );

  expect(downshifts).toMatchObject([
    { result: 'too-low', errorRpm: -400 },
    { result: 'too-low', errorRpm: -400 },
  ]);
});

test.each([
  [150, 'too-high'],
  [200, 'unmeasured'],
])('a gap of %i ms in the samples of a high blip yields %s', (gapMs, result) => {
  const samples = createSamples(SHIFTS['too-high']).filter(
    ({ t }) => t <= 1700 || t >= 1700 + gapMs,
  );

  expect(detectInSamples(samples)).toMatchObject([{ result }]);
});

test('an RPM value that the ECU repeats is not taken for the end of a blip', () => {
  const samples = createSamples(SHIFTS['no-blip']);
  const index = samples.findIndex(({ t }) => t === 2350);
  samples[index].rpm = samples[index - 1].rpm;

  expect(detectInSamples(samples)).toMatchObject([{ result: 'no-blip', errorRpm: -2274 }]);
});
