/** The values of one adapter response. A request may carry any subset of the three. */
export interface ObdReading {
  /** Estimated instant of measurement on the monotonic clock: the middle of the round trip, in ms. */
  t: number;
  rpm?: number;
  speedKmh?: number;
  throttlePct?: number;
  /** Round trip from request to prompt. */
  latencyMs: number;
}

/** A fresh RPM reading with road speed aligned to the same instant. */
export interface LiveSample {
  t: number;
  rpm: number;
  speedKmh: number;
  /** The latest speed as the vehicle reported it, before alignment. */
  reportedSpeedKmh: number;
  throttlePct: number;
  /** Longitudinal acceleration from the phone's sensor; 0 without a sensor. */
  accelG: number;
  latencyMs: number;
}

/** An adapter that takes one PID per request needs three: RPM, speed and throttle. */
const MAX_REQUESTS_PER_SAMPLE = 3;

/** Returns the longest time between two samples on a working link with this sample's latency. */
export function getMaxSampleIntervalMs(sample: LiveSample): number {
  return MAX_REQUESTS_PER_SAMPLE * sample.latencyMs;
}
