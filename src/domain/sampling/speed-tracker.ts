/** Tyre grip limits a car to about 0.85 g of acceleration and 1.4 g of braking. */
const MAX_ACCELERATION_KMH_PER_S = 30;
const MAX_BRAKING_KMH_PER_S = 50;
/** Rounding alone can separate two readings by this much, since some cars count in whole mph. */
const SPEED_NOISE_KMH = 2;
/** A sensor spike is shorter than this, so a jump that persists for this long is accepted. */
const MAX_SPIKE_MS = 200;

interface SpeedReading {
  t: number;
  speedKmh: number;
}

interface SpeedTracker {
  addReading(reading: SpeedReading): void;
  /** Returns the speed at `t`, which is at or shortly after the last reading; null before any. */
  getSpeedKmh(t: number): number | null;
}

function isPossibleChange(from: SpeedReading, to: SpeedReading): boolean {
  const changeKmh = to.speedKmh - from.speedKmh;
  const limitKmhPerS = changeKmh > 0 ? MAX_ACCELERATION_KMH_PER_S : MAX_BRAKING_KMH_PER_S;
  return Math.abs(changeKmh) <= SPEED_NOISE_KMH + (limitKmhPerS * (to.t - from.t)) / 1000;
}

/** Follows road speed between readings, and ignores changes that no car can make. */
export function createSpeedTracker(): SpeedTracker {
  let latest: SpeedReading | null = null;
  let accepted: SpeedReading | null = null;
  let slopeKmhPerMs = 0;
  let lastJumpMs = -Infinity;

  return {
    addReading(reading) {
      if (latest && !isPossibleChange(latest, reading)) lastJumpMs = reading.t;
      latest = reading;
      slopeKmhPerMs = 0;

      if (accepted && reading.t > accepted.t && isPossibleChange(accepted, reading)) {
        slopeKmhPerMs = (reading.speedKmh - accepted.speedKmh) / (reading.t - accepted.t);
        accepted = reading;
      } else if (reading.t - lastJumpMs >= MAX_SPIKE_MS) {
        accepted = reading;
      }
    },
    getSpeedKmh(t) {
      return accepted && Math.max(0, accepted.speedKmh + slopeKmhPerMs * (t - accepted.t));
    },
  };
}
