import { createLatencyMeter } from '../../../src/domain/sampling/latency-meter';

test('the first latency is displayed at once, and then the mean of each second', () => {
  const meter = createLatencyMeter();
  const displayedMs = [60.4, 70, 80, 50, 60].map((latencyMs, index) =>
    meter.addSample({ t: index * 500, latencyMs }),
  );
  expect(displayedMs).toEqual([60, 60, 75, 75, 55]);
});
