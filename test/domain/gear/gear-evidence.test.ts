import { runDrive } from '../../support/run-drive';

describe('above idle', () => {
  test.each([50, 400])('with samples %d ms apart, a gear appears at the third', (intervalMs) => {
    const { displays } = runDrive([{ durationMs: 3 * intervalMs, speedKmh: 60, gear: 3 }], {
      intervalMs,
    });
    expect(displays.map(({ gear }) => gear)).toEqual([null, null, 3]);
  });

  test('a sample outside the window restarts the count of three', () => {
    const { displays } = runDrive([
      { durationMs: 100, speedKmh: 60, gear: 3 },
      { durationMs: 50, speedKmh: 60, rpm: 3500 },
      { durationMs: 150, speedKmh: 60, gear: 3 },
    ]);
    expect(displays.map(({ gear }) => gear)).toEqual([null, null, null, null, null, 3]);
  });

  test('RPM that sweeps through 3rd and 4th in a shift from 2nd to 5th displays neither', () => {
    const { gearSequence } = runDrive([
      { durationMs: 1000, speedKmh: 60, gear: 2 },
      { durationMs: 2000, speedKmh: 60, rpm: [4752, 1860] },
      { durationMs: 1000, speedKmh: 60, gear: 5 },
    ]);
    expect(gearSequence).toBe('– 2 – 5');
  });

  test('a blip that peaks at the edge of the lower window does not display that gear', () => {
    const { gearSequence } = runDrive([
      { durationMs: 1000, speedKmh: 60, gear: 3 },
      { durationMs: 250, speedKmh: 60, rpm: [3078, 4520] },
      { durationMs: 200, speedKmh: 60, rpm: 4520 },
      { durationMs: 300, speedKmh: 60, rpm: [4520, 3800] },
    ]);
    expect(gearSequence).toBe('– 3 –');
  });

  test('a ratio that stays at the edge of its window is displayed after 300 ms', () => {
    const { getDisplayAt } = runDrive([{ durationMs: 350, speedKmh: 60, rpm: 4520 }]);
    expect([getDisplayAt(300).gear, getDisplayAt(350).gear]).toEqual([null, 2]);
  });

  test('while the car accelerates, a ratio that has not settled is displayed at the third sample', () => {
    const { lastDisplay } = runDrive([{ durationMs: 150, speedKmh: [59, 61], rpm: [3350, 3000] }]);
    expect(lastDisplay.gear).toBe(3);
  });

  test('RPM that falls quickly, but with the speed of a braking car, displays its gear', () => {
    const { lastDisplay } = runDrive([{ durationMs: 150, speedKmh: [53, 50], gear: 2 }]);
    expect(lastDisplay.gear).toBe(2);
  });
});

describe('near idle', () => {
  test('cruising at 1040 rpm displays the gear after 1.2 s', () => {
    const { getDisplayAt } = runDrive([{ durationMs: 1250, speedKmh: 40, gear: 6 }]);
    expect([getDisplayAt(1200).gear, getDisplayAt(1250).gear]).toEqual([null, 6]);
  });

  test('a free engine that approaches idle in step with a braking car displays no gear', () => {
    const { gearSequence } = runDrive([
      { durationMs: 1000, speedKmh: [30, 21], rpm: [1170, 820] },
      { durationMs: 500, speedKmh: [21, 17], rpm: 800 },
    ]);
    expect(gearSequence).toBe('–');
  });
});

describe('at idle', () => {
  test.each([
    { condition: 'the stored idle', idleRpm: 800, rpm: 800 },
    { condition: 'a cold idle', idleRpm: 800, rpm: 1400 },
    { condition: 'idle with no idleRpm stored', idleRpm: null, rpm: 1050 },
  ])('coasting at $condition displays "–", not 6, 5, 4, 3', ({ idleRpm, rpm }) => {
    const { gearSequence } = runDrive(
      [
        { durationMs: 1000, speedKmh: 70, gear: 4 },
        { durationMs: 1000, speedKmh: 70, rpm: [2730, rpm] },
        { durationMs: 65_000, speedKmh: [70, 5], rpm },
      ],
      { idleRpm },
    );
    expect(gearSequence).toBe('– 4 –');
  });

  test('coasting downhill with rising speed displays "–"', () => {
    const { gearSequence } = runDrive([{ durationMs: 10_000, speedKmh: [13, 40], rpm: 800 }]);
    expect(gearSequence).toBe('–');
  });

  test.each([
    { gear: 1, speedKmh: 6, expectedSequence: '– 1' },
    { gear: 2, speedKmh: 10, expectedSequence: '– 2' },
    { gear: 3, speedKmh: 15.6, expectedSequence: '– 3' },
  ])('slowing to a creep in gear $gear keeps the gear', ({ gear, speedKmh, expectedSequence }) => {
    const { gearSequence } = runDrive([
      { durationMs: 5000, speedKmh: [30, speedKmh], gear },
      { durationMs: 20_000, speedKmh, gear },
    ]);
    expect(gearSequence).toBe(expectedSequence);
  });

  test('a coast that ends in a steady creep displays 2nd', () => {
    const { gearSequence } = runDrive([
      { durationMs: 5000, speedKmh: [20, 10], rpm: 800 },
      { durationMs: 2000, speedKmh: 10, gear: 2 },
    ]);
    expect(gearSequence).toBe('– 2');
  });

  test('accelerating from idle in 3rd displays the gear within 500 ms', () => {
    const { lastDisplay } = runDrive([{ durationMs: 500, speedKmh: [15.6, 17.6], gear: 3 }]);
    expect(lastDisplay.gear).toBe(3);
  });
});
