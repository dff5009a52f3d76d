import type { LiveSample } from '../sampling/live-sample';
import { fitTrend } from '../sampling/trend';
import type { GearCandidate } from './gear-candidate';
import { isRatioWithin } from './gear-window';
import type { RpmRange } from './rpm-range';

const MIN_SAMPLE_COUNT = 3;

/** Speed comes in whole km/h, so its slope needs a longer window than that of RPM. */
const SPEED_TREND_MS = 500;
const RPM_TREND_MS = 150;

const MIN_ACCELERATION_KMH_PER_S = 1.5;
const MAX_RATIO_DRIFT_PER_S = 0.25;
const CENTRED_FIT_PCT = 2;
const OFF_CENTRE_DURATION_MS = 300;
const MIN_RPM_RISE = 0.03;
const LOW_RPM_DURATION_MS = 1200;
const MAX_CREEP_GEAR = 2;
const MAX_CREEP_SPEED_LOSS_KMH = 1;

/** Only the engine accelerates a car, and only through a gear. */
function isAccelerating(history: readonly LiveSample[]): boolean {
  return fitTrend(history, 'speedKmh', SPEED_TREND_MS).slopePerS >= MIN_ACCELERATION_KMH_PER_S;
}

/** In gear, RPM changes at the rate that road speed dictates. A free engine sweeps past. */
function isRatioSteady(candidate: GearCandidate, history: readonly LiveSample[]): boolean {
  const rpmPerS = fitTrend(history, 'rpm', RPM_TREND_MS).slopePerS;
  const expectedRpmPerS =
    fitTrend(history, 'speedKmh', SPEED_TREND_MS).slopePerS * candidate.ratio.rpmPerKmh;
  return Math.abs(rpmPerS - expectedRpmPerS) <= MAX_RATIO_DRIFT_PER_S * candidate.lastSample.rpm;
}

/** RPM is also steady at the peak of a blip, but only briefly and seldom on a gear's ratio. */
function isCentredOrLasting({ ratio, lastSample, durationMs }: GearCandidate): boolean {
  return (
    isRatioWithin(lastSample, ratio.rpmPerKmh, CENTRED_FIT_PCT) ||
    durationMs >= OFF_CENTRE_DURATION_MS
  );
}

/** A car that coasts downhill gains speed too, but its RPM does not rise with it. */
function isEnginePulling(candidate: GearCandidate, history: readonly LiveSample[]): boolean {
  return (
    isAccelerating(history) && candidate.lastSample.rpm >= (1 + MIN_RPM_RISE) * candidate.minRpm
  );
}

/** In a low gear an idling engine keeps the car's speed, whereas a coasting car slows. */
function isCreeping({ ratio, firstSample, lastSample, durationMs }: GearCandidate): boolean {
  return (
    ratio.gear <= MAX_CREEP_GEAR &&
    durationMs >= LOW_RPM_DURATION_MS &&
    firstSample.speedKmh - lastSample.speedKmh <= MAX_CREEP_SPEED_LOSS_KMH
  );
}

/**
 * Returns true if `candidate` is a gear to display, and not a free engine that passes through the
 * gear's window. `history` holds the recent samples, up to the candidate's last.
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
        isAccelerating(history) ||
        (isRatioSteady(candidate, history) && isCentredOrLasting(candidate))
      );
    case 'near-idle':
      return isEnginePulling(candidate, history) || candidate.durationMs >= LOW_RPM_DURATION_MS;
    case 'idle':
      return isEnginePulling(candidate, history) || isCreeping(candidate);
  }
}
