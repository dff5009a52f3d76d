import {
  addGuidedSample,
  redoGear,
  skipGear,
} from '../../../../src/domain/learning/guided/guided-drive';
import {
  createGuidedState,
  getCountdown,
} from '../../../../src/domain/learning/guided/guided-state';
import { STANDSTILL } from '../../../support/learning-drives';
import { createSamples } from '../../../support/synthetic-drive';

const HOLD_FIRST = { durationMs: 10_100, speedKmh: 16, gear: 1 };
const HOLD_SECOND = { durationMs: 11_000, speedKmh: 30, gear: 2 };
const HALF_OF_SECOND = { durationMs: 6000, speedKmh: 30, gear: 2 };

/** Continues from `state` after a gap in the samples. */
function driveSegments(segments, state = createGuidedState([null, null, null])) {
  const startMs = (state.holdWindow.at(-1)?.t ?? 0) + 5000;
  return createSamples(segments)
    .map((sample) => ({ ...sample, t: startMs + sample.t }))
    .reduce(addGuidedSample, state);
}

describe('idle', () => {
  test('3 s of stable RPM at a standstill record idle and start 1st gear', () => {
    expect(driveSegments([STANDSTILL])).toMatchObject({
      idleRpm: 800,
      step: { kind: 'hold', gear: 1 },
    });
  });

  test.each([
    ['under 3 s', { durationMs: 2900, speedKmh: 0, rpm: 800 }],
    ['a rolling car', { durationMs: 5000, speedKmh: 1, rpm: 800 }],
    ['falling revs', { durationMs: 5000, speedKmh: 0, rpm: [1400, 800] }],
    ['a stopped engine', { durationMs: 5000, speedKmh: 0, rpm: 0 }],
  ])('%s records no idle', (_name, segment) => {
    expect(driveSegments([segment])).toMatchObject({ idleRpm: null, step: { kind: 'idle' } });
  });

  test('a stopped engine is pointed out', () => {
    expect(driveSegments([{ ...STANDSTILL, rpm: 0 }]).notice).toEqual({ kind: 'engine-off' });
  });

  test('the lower idle of the warm engine replaces a cold one', () => {
    expect(driveSegments([{ ...STANDSTILL, rpm: 1300 }, HOLD_FIRST, STANDSTILL]).idleRpm).toBe(800);
  });
});

describe('hold', () => {
  test('10 steady seconds learn the ratio and ask for the next gear', () => {
    expect(driveSegments([STANDSTILL, HOLD_FIRST])).toMatchObject({
      ratios: [135, null, null],
      step: { kind: 'shift-up', gear: 2 },
    });
  });

  test('9.9 steady seconds learn nothing', () => {
    const state = driveSegments([STANDSTILL, { ...HOLD_FIRST, durationMs: 9900 }]);
    expect(state.ratios).toEqual([null, null, null]);
  });

  test.each([
    [{ speedKmh: 34, rpm: 2376 }, 'speed-varied'],
    [{ speedKmh: 26, rpm: 2376 }, 'speed-varied'],
    [{ speedKmh: 30, rpm: 2450 }, 'rpm-varied'],
    [{ speedKmh: 30, rpm: 2300 }, 'rpm-varied'],
  ])('%j after 30 km/h at 2376 rpm restarts the countdown: %s', (signals, kind) => {
    const state = driveSegments([
      STANDSTILL,
      HOLD_FIRST,
      HALF_OF_SECOND,
      { durationMs: 50, ...signals },
    ]);
    expect([getCountdown(state).elapsedMs, state.notice]).toEqual([0, { kind }]);
  });

  test.each([
    { speedKmh: 33, rpm: 2376 },
    { speedKmh: 27, rpm: 2376 },
    { speedKmh: 30, rpm: 2445 },
    { speedKmh: 30, rpm: 2310 },
  ])('%j after 30 km/h at 2376 rpm keeps the countdown running', (signals) => {
    const state = driveSegments([
      STANDSTILL,
      HOLD_FIRST,
      HALF_OF_SECOND,
      { durationMs: 50, ...signals },
    ]);
    expect(getCountdown(state).elapsedMs).toBe(5250);
  });

  test('accelerating towards the hold speed gives no notice', () => {
    const state = driveSegments([STANDSTILL, { durationMs: 5000, speedKmh: [6, 20], gear: 1 }]);
    expect(state.notice).toBeNull();
  });

  test('a gap in the samples restarts the countdown', () => {
    const beforeGap = driveSegments([STANDSTILL, HOLD_FIRST, HALF_OF_SECOND]);
    expect(getCountdown(driveSegments([HALF_OF_SECOND], beforeGap)).elapsedMs).toBe(5950);
  });

  test.each([
    ['9 km/h', { speedKmh: 9, gear: 1 }, 'too-slow'],
    ['coasting', { speedKmh: 30, rpm: 900 }, 'coasting'],
  ])('%s is rejected', (_name, signals, kind) => {
    const state = driveSegments([STANDSTILL, { durationMs: 15_000, ...signals }]);
    expect(state).toMatchObject({ ratios: [null, null, null], notice: { kind } });
  });

  test('a coefficient of variation above 3 % is rejected', () => {
    const state = driveSegments([
      STANDSTILL,
      { durationMs: 5000, speedKmh: 15, rpm: 2100 },
      { durationMs: 5100, speedKmh: 17, rpm: 2100 },
    ]);
    expect(state).toMatchObject({ ratios: [null, null, null], notice: { kind: 'scattered' } });
  });

  test('a ratio that does not decrease asks for the gear again', () => {
    expect(driveSegments([STANDSTILL, HOLD_FIRST, HALF_OF_SECOND, HOLD_FIRST])).toMatchObject({
      ratios: [135, null, null],
      step: { kind: 'hold', gear: 2 },
      notice: { kind: 'out-of-order', conflictingGear: 1 },
    });
  });

  test('a ratio that equals a stored higher gear asks for the gear again', () => {
    const holdThird = { durationMs: 10_100, speedKmh: 45, gear: 3 };
    const state = driveSegments([STANDSTILL, holdThird], createGuidedState([135, null, 51]));
    expect(state.notice).toEqual({ kind: 'out-of-order', gear: 2, conflictingGear: 3 });
  });
});

describe('shift up', () => {
  test.each([
    ['staying in the gear', { speedKmh: 20, gear: 1 }],
    ['coasting', { speedKmh: 16, rpm: 800 }],
  ])('%s does not start the next hold', (_name, signals) => {
    const state = driveSegments([STANDSTILL, HOLD_FIRST, { durationMs: 15_000, ...signals }]);
    expect(state.step.kind).toBe('shift-up');
  });

  test('a clearly lower ratio starts the next hold', () => {
    const state = driveSegments([STANDSTILL, HOLD_FIRST, { ...HOLD_SECOND, durationMs: 1000 }]);
    expect(state.step).toEqual({ kind: 'hold', gear: 2 });
  });
});

describe('order of gears', () => {
  test('only blank gears are asked for', () => {
    const state = driveSegments([STANDSTILL, HOLD_SECOND], createGuidedState([135, null, 51.3]));
    expect(state).toMatchObject({
      ratios: [135, expect.closeTo(79.2), 51.3],
      step: { kind: 'summary' },
    });
  });

  test('skipping a gear leaves it blank and asks for the next', () => {
    expect(skipGear(driveSegments([STANDSTILL, HOLD_FIRST]))).toMatchObject({
      ratios: [135, null, null],
      step: { kind: 'hold', gear: 3 },
    });
  });

  test('a redo replaces the ratio and returns to the interrupted gear', () => {
    const redoing = redoGear(driveSegments([STANDSTILL, HOLD_FIRST]), 1);
    expect(driveSegments([{ durationMs: 10_100, speedKmh: 16, rpm: 2080 }], redoing)).toMatchObject(
      {
        ratios: [130, null, null],
        step: { kind: 'shift-up', gear: 2 },
      },
    );
  });

  test('skipping a redo keeps the earlier ratio', () => {
    const state = skipGear(redoGear(driveSegments([STANDSTILL, HOLD_FIRST]), 1));
    expect(state.ratios).toEqual([135, null, null]);
  });
});
