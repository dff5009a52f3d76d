import { formatInteger, roundToStep } from '../format/format-number';
import type { LedRange } from '../led-bar/led-level';

const MIN_LED_START_RPM = 500;
const MAX_LED_FULL_RPM = 12_000;
const MIN_LED_SPAN_RPM = 1000;
export const LED_STEP_RPM = 100;
export const TOLERANCE_LIMITS_RPM = { min: 50, max: 800, step: 50 };
export const PEAK_HOLD_LIMITS_S = { min: 0.5, max: 5, step: 0.5 };

/** The first LED lights at about this share of the redline. */
const FITTED_LED_START_SHARE = 0.46;

/** Each of these returns the reason why a value is refused, or null if it is valid. */
export function findLedRangeError({ ledStartRpm, ledFullRpm }: LedRange): string | null {
  if (ledStartRpm < MIN_LED_START_RPM) {
    return `The start must be at least ${MIN_LED_START_RPM} rpm.`;
  }
  if (ledFullRpm > MAX_LED_FULL_RPM) {
    return `Full scale can be at most ${formatInteger(MAX_LED_FULL_RPM)} rpm.`;
  }
  if (ledFullRpm - ledStartRpm < MIN_LED_SPAN_RPM) {
    return `Full scale must be at least ${formatInteger(MIN_LED_SPAN_RPM)} rpm above the start.`;
  }
  return null;
}

export function findToleranceError(toleranceRpm: number): string | null {
  const { min, max } = TOLERANCE_LIMITS_RPM;
  if (toleranceRpm < min) return `±${min} rpm is the tightest tolerance.`;
  return toleranceRpm > max ? `±${max} rpm is the widest tolerance.` : null;
}

export function findPeakHoldError(peakHoldS: number): string | null {
  const { min, max } = PEAK_HOLD_LIMITS_S;
  if (peakHoldS < min) return `${min} s is the shortest hold.`;
  return peakHoldS > max ? `${max} s is the longest hold.` : null;
}

export function fitLedRange(redlineRpm: number): LedRange {
  return {
    ledStartRpm: roundToStep(redlineRpm * FITTED_LED_START_SHARE, LED_STEP_RPM),
    ledFullRpm: redlineRpm,
  };
}
