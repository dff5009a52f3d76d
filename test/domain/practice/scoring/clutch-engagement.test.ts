import { detectDownshifts, holdGear, rampRpm } from './shift-segments';

function scoreThirdToSecond(...segments) {
  return detectDownshifts([holdGear(3), ...segments, holdGear(2)])[0];
}

describe('from above the target', () => {
  test('a high blip that friction brings down to the target is matched', () => {
    const downshift = scoreThirdToSecond(rampRpm(3078, 5352, 350, 70), rampRpm(5352, 4752, 500));

    expect(downshift.result).toBe('matched');
  });

  test('a fall that doubles its rate marks the bite of a soft clutch', () => {
    const downshift = scoreThirdToSecond(
      rampRpm(3078, 5452, 350, 70),
      rampRpm(5452, 5152, 300),
      rampRpm(5152, 4752, 200),
    );

    expect(downshift).toMatchObject({ result: 'too-high', errorRpm: 400 });
  });

  test('a peak with the throttle still open marks the bite', () => {
    const downshift = scoreThirdToSecond(
      rampRpm(3078, 5152, 350, 70),
      rampRpm(5152, 4752, 300, 60),
    );

    expect(downshift).toMatchObject({ result: 'too-high', errorRpm: 400 });
  });
});

describe('from below the target', () => {
  test('a rise that continues steadily after the blip has ended marks the bite', () => {
    const downshift = scoreThirdToSecond(rampRpm(3078, 4252, 200, 70), rampRpm(4252, 4752, 250));

    expect(downshift).toMatchObject({ result: 'too-low', errorRpm: -500 });
  });

  test('a blip that fades into the target after the throttle has closed is matched', () => {
    const downshift = scoreThirdToSecond(
      rampRpm(3078, 4302, 200, 70),
      rampRpm(4302, 4542, 50),
      rampRpm(4542, 4682, 50),
      rampRpm(4682, 4752, 50),
    );

    expect(downshift.result).toBe('matched');
  });

  test('a rebound past the target after the clutch has raised the engine stays no-blip', () => {
    const downshift = scoreThirdToSecond(
      rampRpm(3078, 2478, 600),
      rampRpm(2478, 4752, 500),
      rampRpm(4752, 5052, 50),
      rampRpm(5052, 4752, 50),
    );

    expect(downshift).toMatchObject({ timeMs: 2600, result: 'no-blip' });
  });

  test('a clutch that eases off near the target is no-blip', () => {
    const downshift = scoreThirdToSecond(
      rampRpm(3078, 2478, 600),
      rampRpm(2478, 4552, 700),
      rampRpm(4552, 4752, 800),
    );

    expect(downshift.result).toBe('no-blip');
  });
});

describe('with a throttle that stays open in the new gear', () => {
  const drivingOn = { ...holdGear(2), throttlePct: 35 };

  test('opening it while the clutch raises the engine is no-blip', () => {
    const segments = [
      holdGear(3),
      rampRpm(3078, 2478, 600),
      rampRpm(2478, 4752, 500, 35),
      drivingOn,
    ];

    expect(detectDownshifts(segments)).toMatchObject([{ result: 'no-blip' }]);
  });

  test('opening it after a blip has fallen away is late', () => {
    const downshifts = detectDownshifts([
      holdGear(3),
      rampRpm(3078, 4752, 300, 70),
      rampRpm(4752, 4152, 600),
      rampRpm(4152, 4052, 100, 35),
      rampRpm(4052, 4752, 150, 35),
      drivingOn,
    ]);

    expect(downshifts).toMatchObject([{ result: 'late', errorRpm: -700 }]);
  });

  test('holding it through the whole shift until the revs reach the target is matched', () => {
    const segments = [
      holdGear(3),
      { ...holdGear(3), throttlePct: 35 },
      rampRpm(3078, 4752, 700, 35),
      drivingOn,
    ];

    expect(detectDownshifts(segments)).toMatchObject([{ result: 'matched' }]);
  });
});

test('lifting off the throttle just after pressing the clutch is not a blip', () => {
  const downshifts = detectDownshifts([
    { ...holdGear(3), throttlePct: 35 },
    rampRpm(3078, 3228, 100, 35),
    rampRpm(3228, 2528, 700),
    rampRpm(2528, 4752, 500),
    holdGear(2),
  ]);

  expect(downshifts).toMatchObject([{ result: 'no-blip' }]);
});
