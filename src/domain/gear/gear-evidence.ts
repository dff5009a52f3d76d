import type { LiveSample } from '../sampling/live-sample';
import { fitTrend } from '../sampling/trend';
import type { GearCandidate } from './gear-candidate';
import { isRatioWithin } from './gear-window';
import type { RpmRange } from './rpm-range';

const MIN_SAMPLE_COUNT = 3;

/** Speed comes in whole km/h, so its slope needs a longer window than that of RPM. */
const SPEED_TREND_MS = 400;
const RPM_TREND_MS = 100;

const MIN_ACCELERATION_KMH_PER_S = 1.5;
const MAX_RATIO_DRIFT_PCT_PER_S = 25;
const CENTRED_FIT_PCT = 2;
const MAX_BLIP_PEAK_MS = 300;
const MIN_RPM_RISE_PCT = 3;
const MAX_IDLE_APPROACH_MS = 1200;
const MAX_CREEP_GEAR = 2;
const MIN_CREEP_MS = 1500;

/**
 * Returns true if `candidate` is a gear to display, and not a free engine that passes through the
 * gear's window. `history` holds the recent samples, up to and including the candidate's last.
 */
export function hasGearEvidence(
  candidate: GearCandidate,
  history: readonly LiveSample[],
  rpmRange: RpmRange,
): boolean {
  if (candidate.sampleCount < MIN_SAMPLE_COUNT) return false;

  switch (rpmRange) {
    case 'driving':
      return (
        isAccelerating(history) || (isRatioSteady(candidate, history) && !mayBeBlipPeak(candidate))
      );
    case 'near-idle':
      return isEnginePulling(candidate, history) || isHeldAboveIdle(candidate);
    case 'idle':
      return isEnginePulling(candidate, history) || isCreeping(candidate);
  }
}

/** The engine can accelerate the car only through a gear. */
function isAccelerating(history: readonly LiveSample[]): boolean {
  return fitTrend(history, 'speedKmh', SPEED_TREND_MS).slopePerS >= MIN_ACCELERATION_KMH_PER_S;
}

/** In gear, RPM changes at the rate that road speed dictates. A free engine sweeps past. */
function isRatioSteady(
  { ratio, lastSample }: GearCandidate,
  history: readonly LiveSample[],
): boolean {
  const rpmPerS = fitTrend(history, 'rpm', RPM_TREND_MS).slopePerS;
  const expectedRpmPerS = fitTrend(history, 'speedKmh', SPEED_TREND_MS).slopePerS * ratio.rpmPerKmh;
  const driftPctPerS = (100 * Math.abs(rpmPerS - expectedRpmPerS)) / lastSample.rpm;
  return driftPctPerS <= MAX_RATIO_DRIFT_PCT_PER_S;
}

/** RPM is also steady at the peak of a blip, but briefly, and seldom in a window's centre. */
function mayBeBlipPeak({ ratio, lastSample, durationMs }: GearCandidate): boolean {
  return (
    durationMs < MAX_BLIP_PEAK_MS && !isRatioWithin(lastSample, ratio.rpmPerKmh, CENTRED_FIT_PCT)
  );
}

/** A car that coasts downhill accelerates too, but its RPM does not rise. */
function isEnginePulling(
  { lastSample, minRpm }: GearCandidate,
  history: readonly LiveSample[],
): boolean {
  return isAccelerating(history) && lastSample.rpm >= minRpm * (1 + MIN_RPM_RISE_PCT / 100);
}

/** A free engine on its way down to idle would have left the window by now. */
function isHeldAboveIdle({ durationMs }: GearCandidate): boolean {
  return durationMs >= MAX_IDLE_APPROACH_MS;
}

/** In a low gear an idling engine maintains the car's speed, whereas a coasting car slows. */
function isCreeping({ ratio, lastSample, slowestSample }: GearCandidate): boolean {
  return ratio.gear <= MAX_CREEP_GEAR && lastSample.t - slowestSample.t >= MIN_CREEP_MS;
}
