import type { LiveSample, ObdReading } from './live-sample';
import { createSpeedTracker } from './speed-tracker';

/** An older speed is stale: round-robin at the 1 s request timeout would have refreshed it. */
const MAX_SPEED_AGE_MS = 2000;

interface SampleAssembler {
  /** Returns a sample for each RPM reading, given a recent speed and any throttle value. */
  addReading(reading: ObdReading): LiveSample | null;
}

/** Combines readings of separate requests into samples. Create one for each connection. */
export function createSampleAssembler(): SampleAssembler {
  const speedTracker = createSpeedTracker();
  let reportedSpeed = { t: -Infinity, speedKmh: 0 };
  let throttlePct: number | undefined;

  return {
    addReading(reading) {
      const { t, rpm, latencyMs } = reading;
      throttlePct = reading.throttlePct ?? throttlePct;
      if (reading.speedKmh !== undefined) {
        reportedSpeed = { t, speedKmh: reading.speedKmh };
        speedTracker.addReading(reportedSpeed);
      }

      const speedKmh = speedTracker.getSpeedKmh(t);
      if (rpm === undefined || speedKmh === null || throttlePct === undefined) return null;
      if (t - reportedSpeed.t > MAX_SPEED_AGE_MS) return null;
      const reportedSpeedKmh = reportedSpeed.speedKmh;
      return { t, rpm, speedKmh, reportedSpeedKmh, throttlePct, accelG: 0, latencyMs };
    },
  };
}
