import type { LiveSample, ObdReading } from './live-sample';

export interface SampleAssembler {
  /** Returns a sample for each RPM reading once speed and throttle have been received. */
  addReading(reading: ObdReading): LiveSample | null;
}

/** Combines readings of separate requests into samples. Create one for each connection. */
export function createSampleAssembler(): SampleAssembler {
  let speedKmh: number | undefined;
  let throttlePct: number | undefined;

  return {
    addReading(reading) {
      speedKmh = reading.speedKmh ?? speedKmh;
      throttlePct = reading.throttlePct ?? throttlePct;
      const { t, rpm, latencyMs } = reading;
      if (rpm === undefined || speedKmh === undefined || throttlePct === undefined) return null;
      return { t, rpm, speedKmh, reportedSpeedKmh: speedKmh, throttlePct, accelG: 0, latencyMs };
    },
  };
}
