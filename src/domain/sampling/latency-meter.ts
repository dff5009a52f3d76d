import type { LiveSample } from './live-sample';

/** A figure that changes more often than this cannot be read. */
const UPDATE_INTERVAL_MS = 1000;

interface LatencyMeter {
  /** Returns the latency to display: the mean of the last complete second, in whole ms. */
  addSample(sample: LiveSample): number;
}

export function createLatencyMeter(): LatencyMeter {
  let meanMs = 0;
  let period = { startMs: -Infinity, totalMs: 0, sampleCount: 0 };

  return {
    addSample({ t, latencyMs }) {
      period.totalMs += latencyMs;
      period.sampleCount += 1;
      if (t - period.startMs >= UPDATE_INTERVAL_MS) {
        meanMs = Math.round(period.totalMs / period.sampleCount);
        period = { startMs: t, totalMs: 0, sampleCount: 0 };
      }
      return meanMs;
    },
  };
}
