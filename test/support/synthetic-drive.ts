import type { DriveConfig } from '../../src/domain/drive/drive-display';
import type { LiveSample } from '../../src/domain/sampling/live-sample';

/** A six-speed gearbox whose 2nd and 3rd gears are those of acceptance check 6. */
const RPM_PER_KMH = [135, 79.2, 51.3, 39, 31, 26];

/** A constant, or a linear change over the segment. */
type Signal = number | [start: number, end: number];

/** With `gear` the clutch is up and RPM follows speed; with `rpm` the engine runs as given. */
export type DriveSegment = { durationMs: number; speedKmh: Signal; throttlePct?: Signal } & (
  { gear: number } | { rpm: Signal }
);

export function createDriveConfig(overrides: Partial<DriveConfig> = {}): DriveConfig {
  return {
    gearRatios: RPM_PER_KMH.map((rpmPerKmh, index) => ({
      gear: index + 1,
      rpmPerKmh,
      windowPct: 6,
    })),
    idleRpm: 800,
    maxTargetRpm: 6500,
    toleranceRpm: 200,
    ...overrides,
  };
}

function getSignalValue(signal: Signal, progress: number) {
  return typeof signal === 'number' ? signal : signal[0] + (signal[1] - signal[0]) * progress;
}

/**
 * Samples consecutive segments at `intervalMs`, `2 × intervalMs` and so on, with speed in whole
 * km/h as OBD reports it. A sample on a boundary belongs to the segment that ends there.
 */
export function createSamples(segments: DriveSegment[], intervalMs = 50): LiveSample[] {
  const samples: LiveSample[] = [];
  let startMs = 0;
  let t = intervalMs;
  for (const segment of segments) {
    for (; t <= startMs + segment.durationMs; t += intervalMs) {
      const progress = (t - startMs) / segment.durationMs;
      const trueSpeedKmh = getSignalValue(segment.speedKmh, progress);
      const speedKmh = Math.round(trueSpeedKmh);
      const rpm =
        'gear' in segment
          ? trueSpeedKmh * RPM_PER_KMH[segment.gear - 1]
          : getSignalValue(segment.rpm, progress);
      samples.push({
        t,
        rpm: Math.round(rpm),
        speedKmh,
        reportedSpeedKmh: speedKmh,
        throttlePct: getSignalValue(segment.throttlePct ?? 15, progress),
        accelG: 0,
        latencyMs: intervalMs,
      });
    }
    startMs += segment.durationMs;
  }
  return samples;
}
