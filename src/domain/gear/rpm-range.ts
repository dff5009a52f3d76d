import type { LiveSample } from '../sampling/live-sample';

/** Idle control holds the engine up to this much above its stored idle while the car rolls. */
const IDLE_FACTOR = 1.15;
/** Below this multiple of idle, idle control slows a free engine's fall to that of a braking car. */
const NEAR_IDLE_FACTOR = 1.5;

/** A cold engine idles as fast as this. */
const MAX_IDLE_RPM = 1800;
/** An idling engine stays within this fraction of its speed for at least `MIN_IDLE_MS`. */
const IDLE_VARIATION = 0.05;
const MIN_IDLE_MS = 500;

export type RpmRange = 'idle' | 'near-idle' | 'driving';

interface RpmRangeDetector {
  addSample(sample: LiveSample, isInGearWindow: boolean): RpmRange;
}

/**
 * Compares RPM with idle. `idleRpm` is that of a warm engine, so a faster idle is recognised by
 * its behaviour: low, steady RPM that no gear explains.
 */
export function createRpmRangeDetector(idleRpm: number): RpmRangeDetector {
  let steadySince: LiveSample | null = null;
  let isFastIdle = false;

  return {
    addSample(sample, isInGearWindow) {
      const { t, rpm } = sample;
      if (!steadySince || Math.abs(rpm - steadySince.rpm) > IDLE_VARIATION * steadySince.rpm) {
        steadySince = sample;
        isFastIdle = false;
      }
      if (!isInGearWindow && rpm <= MAX_IDLE_RPM && t - steadySince.t >= MIN_IDLE_MS) {
        isFastIdle = true;
      }

      if (isFastIdle || rpm <= IDLE_FACTOR * idleRpm) return 'idle';
      return rpm <= NEAR_IDLE_FACTOR * idleRpm ? 'near-idle' : 'driving';
    },
  };
}
