import { runDrive } from '../../support/run-drive';

const THIRD_GEAR = { durationMs: 1500, speedKmh: 60, gear: 3 };

test('a closed throttle counts as present, so the gear is displayed', () => {
  expect(runDrive([{ ...THIRD_GEAR, throttlePct: 0 }]).lastDisplay.gear).toBe(3);
});

test.each([
  [150, '– 3'],
  [200, '– 3 – 3'],
])('wheelspin that leaves the window for %d ms displays "%s"', (durationMs, expectedSequence) => {
  const { gearSequence } = runDrive([
    THIRD_GEAR,
    { durationMs, speedKmh: 60, rpm: 3500 },
    THIRD_GEAR,
  ]);
  expect(gearSequence).toBe(expectedSequence);
});

test('on a slow link, one sample outside the window keeps the gear', () => {
  const { gearSequence } = runDrive(
    [THIRD_GEAR, { durationMs: 300, speedKmh: 60, rpm: 3500 }, THIRD_GEAR],
    { intervalMs: 300 },
  );
  expect(gearSequence).toBe('– 3');
});

test('a gear that leaves its window just after it appeared is dropped at once', () => {
  const { displays } = runDrive([
    { ...THIRD_GEAR, durationMs: 150 },
    { durationMs: 50, speedKmh: 60, rpm: 3500 },
  ]);
  expect(displays.map(({ gear }) => gear)).toEqual([null, null, 3, null]);
});

test('a gear without a stored ratio displays "–"', () => {
  const gearRatios = [{ gear: 2, rpmPerKmh: 79.2, windowPct: 6 }];
  expect(runDrive([THIRD_GEAR], { gearRatios }).gearSequence).toBe('–');
});
