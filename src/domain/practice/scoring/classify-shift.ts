import { isRevMatched } from '../../rev-match/marker';
import type { ShiftResult } from '../downshift';

/** A clutch that bites within this time of the blip's peak was released promptly. */
const MAX_PROMPT_RELEASE_MS = 250;

export type MeasuredResult = Exclude<ShiftResult, 'unmeasured'>;

export interface BlipPeak {
  /** Engine speed minus target at the top of the blip. */
  slipRpm: number;
  /** Time from the top of the blip to the clutch's bite. */
  releaseDelayMs: number;
}

/** Returns the result for a bite at `errorRpm`; `blipPeak` is null without a blip. */
export function classifyShift(
  errorRpm: number,
  blipPeak: BlipPeak | null,
  toleranceRpm: number,
): MeasuredResult {
  if (isRevMatched(errorRpm, toleranceRpm)) return 'matched';
  if (errorRpm > 0) return 'too-high';
  if (blipPeak === null) return 'no-blip';

  // A low error has two parts, and the result names the larger one.
  const shortfallRpm = -blipPeak.slipRpm;
  const decayRpm = blipPeak.slipRpm - errorRpm;
  const isLate = blipPeak.releaseDelayMs > MAX_PROMPT_RELEASE_MS && decayRpm > shortfallRpm;
  return isLate ? 'late' : 'too-low';
}
