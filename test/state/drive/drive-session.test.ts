import { createDriveSession } from '../../../src/state/drive/drive-session';
import { createDriveConfig, createSamples } from '../../support/synthetic-drive';

const THIRD_GEAR = { durationMs: 2000, speedKmh: 60, gear: 3 };
const MATCHED_REVS = { durationMs: 1000, speedKmh: 60, rpm: 4902 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startSession(samples, onDownshift = () => {}) {
  const session = createDriveSession(createDriveConfig(), onDownshift);
  session.setConnection('ready');
  for (const sample of samples) {
    jest.advanceTimersByTime(sample.latencyMs);
    session.addSample(sample);
  }
  return session;
}

test('the state holds the reported speed, not the aligned one', () => {
  const [sample] = createSamples([THIRD_GEAR]);
  const { state } = startSession([{ ...sample, speedKmh: 58.5 }]);
  expect(state).toMatchObject({ rpm: 3078, speedKmh: 60, latencyMs: 50 });
});

describe.each([
  { latencyMs: 50, timeoutMs: 450 },
  { latencyMs: 250, timeoutMs: 1050 },
])('at a latency of $latencyMs ms', ({ latencyMs, timeoutMs }) => {
  const samples = createSamples([THIRD_GEAR, MATCHED_REVS], latencyMs);

  test(`a silence shorter than ${timeoutMs} ms keeps the marker`, () => {
    const { state } = startSession(samples);
    jest.advanceTimersByTime(timeoutMs - 1);
    expect(state.revDelta).toBe(150);
  });

  test(`a silence of ${timeoutMs} ms blanks the green marker and every other value`, () => {
    const { state } = startSession(samples);
    jest.advanceTimersByTime(timeoutMs);
    expect(state).toMatchObject({ revDelta: null, gear: null, rpm: null, speedKmh: null });
  });
});

describe('with the clutch down after 3rd gear', () => {
  const samples = createSamples([THIRD_GEAR, MATCHED_REVS]);

  test('a short silence keeps the engaged gear, so the target returns', () => {
    const session = startSession(samples.slice(0, -10));
    jest.advanceTimersByTime(500);
    session.addSample(samples.at(-1));
    expect(session.state.revTargetGear).toBe(2);
  });

  test('a lost connection clears the engaged gear, so the target does not return', () => {
    const session = startSession(samples.slice(0, -10));
    session.setConnection('reconnecting');
    session.setConnection('ready');
    session.addSample(samples.at(-1));
    expect(session.state.revTargetGear).toBeNull();
  });
});

test('reconnecting displays "–" at once', () => {
  const session = startSession(createSamples([THIRD_GEAR]));
  session.setConnection('reconnecting');
  expect(session.state).toMatchObject({ connection: 'reconnecting', gear: null, isNeutral: false });
});

test('a downshift is reported once', () => {
  const onDownshift = jest.fn();
  const blip = { durationMs: 400, speedKmh: 60, rpm: [3078, 4752], throttlePct: 60 };
  startSession(createSamples([THIRD_GEAR, blip, { ...THIRD_GEAR, gear: 2 }]), onDownshift);
  expect(onDownshift.mock.calls).toMatchObject([[{ fromGear: 3, toGear: 2 }]]);
});

test('stop leaves no timer running', () => {
  startSession(createSamples([THIRD_GEAR])).stop();
  expect(jest.getTimerCount()).toBe(0);
});
