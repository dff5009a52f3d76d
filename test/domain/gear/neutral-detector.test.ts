import { runDrive } from '../../support/run-drive';

test.each([
  { condition: 'at idle', rpm: 800, idleRpm: 800 },
  { condition: 'at cold idle', rpm: 1500, idleRpm: 800 },
  { condition: 'with a stop-start engine off', rpm: 0, idleRpm: 800 },
  { condition: 'with no idleRpm stored', rpm: 1100, idleRpm: null },
])('a stopped car displays "N" $condition', ({ rpm, idleRpm }) => {
  expect(runDrive([{ durationMs: 1000, speedKmh: 0, rpm }], { idleRpm }).gearSequence).toBe('N');
});

test.each([800, 1500])('pulling away at %d rpm displays "–" under 5 km/h', (rpm) => {
  expect(runDrive([{ durationMs: 2000, speedKmh: [0, 4], rpm }]).gearSequence).toBe('N –');
});

test.each([
  [880, '– N'],
  [881, '–'],
])('with idle at 800 rpm, rolling to under 5 km/h at %d rpm displays "%s"', (rpm, expected) => {
  expect(runDrive([{ durationMs: 1000, speedKmh: [8, 2], rpm }]).gearSequence).toBe(expected);
});
