import { createSpeedTracker } from '../../../src/domain/sampling/speed-tracker';

/** Returns the tracked speed after each of the readings, which are 100 ms apart. */
function trackSpeeds(speedsKmh) {
  const tracker = createSpeedTracker();
  return speedsKmh.map((speedKmh, index) => {
    tracker.addReading({ t: index * 100, speedKmh });
    return tracker.getSpeedKmh(index * 100);
  });
}

test('emergency braking is followed without delay', () => {
  expect(trackSpeeds([100, 96, 91, 87])).toEqual([100, 96, 91, 87]);
});

test.each([0, 120])('a spike to %d km/h is ignored', (spikeKmh) => {
  expect(trackSpeeds([60, spikeKmh, spikeKmh, 61])).toEqual([60, 60, 60, 61]);
});

test('a jump that persists for 200 ms is accepted', () => {
  expect(trackSpeeds([0, 60, 60, 60])).toEqual([0, 0, 0, 60]);
});

test('extrapolation past a stop does not go below 0', () => {
  const tracker = createSpeedTracker();
  tracker.addReading({ t: 0, speedKmh: 4 });
  tracker.addReading({ t: 300, speedKmh: 0 });
  expect(tracker.getSpeedKmh(450)).toBe(0);
});
